import { fireEvent, screen } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';

import { pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { ZoomablePhoto } from './ZoomablePhoto';

const PHOTO_URL = 'https://example.com/1.jpg';

function renderPhoto() {
  return renderScreen(() => (
    <ZoomablePhoto
      url={PHOTO_URL}
      label="Photo 1 of 1"
      size={{ width: 390, height: 844 }}
      isZoomed={false}
      onZoomChange={jest.fn()}
    />
  ));
}

describe('ZoomablePhoto', () => {
  it('shows a spinner until the photo has loaded', async () => {
    await renderPhoto();
    expect(screen.UNSAFE_queryByType(ActivityIndicator)).not.toBeNull();

    fireEvent(screen.getByTestId(PHOTO_URL), 'load');

    expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();
  });

  it('loads a failed photo again on request', async () => {
    await renderPhoto();
    fireEvent(screen.getByTestId(PHOTO_URL), 'error');

    await pressControl('Try again');

    expect(screen.getByTestId(PHOTO_URL)).toBeOnTheScreen();
  });
});
