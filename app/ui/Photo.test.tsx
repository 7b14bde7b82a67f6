import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { renderScreen } from '../../test/renderScreen';
import { Photo } from './Photo';
import { StarTile } from './StarTile';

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

  it('sizes the pattern tile by minHeight when the style has no height', async () => {
    await renderScreen(() => <Photo url={null} style={{ minHeight: 80 }} />);

    expect(screen.UNSAFE_getByType(StarTile.type).props.size).toBe(80);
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
