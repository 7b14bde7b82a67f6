import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { renderScreen } from '../../test/renderScreen';
import { Photo } from './Photo';

const onImageRequest = jest.fn();

const CachedImage = jest.fn(function ImageWithRequestSpy() {
  useEffect(() => {
    onImageRequest();
  }, []);
  return null;
});

describe('Photo', () => {
  it('draws a pattern tile when there is no photo', async () => {
    await renderScreen(() => <Photo url={null} style={{ height: 52 }} />);

    expect(screen.getByTestId('pattern-tile', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('requests an image that failed offline again after a reconnection', async () => {
    await renderScreen(() => <Photo url="https://example.com/1.jpg" />, { services: { CachedImage } });
    const [{ onError }] = CachedImage.mock.lastCall;
    act(() => onlineManager.setOnline(false));
    act(onError);
    onImageRequest.mockClear();

    act(() => onlineManager.setOnline(true));

    expect(onImageRequest).toHaveBeenCalledTimes(1);
  });
});
