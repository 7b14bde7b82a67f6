import { fireEvent, screen } from '@testing-library/react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { launchRoot } from '../../../../test/launch';
import { AppProviders } from '../../../providers/AppProviders';
import { PhotoViewer } from './PhotoViewer';

const PHOTO_URLS = ['https://example.com/1.jpg', 'https://example.com/2.jpg'];

function createViewer(services, width) {
  jest.mocked(useSafeAreaFrame).mockReturnValue({ x: 0, y: 0, width, height: 844 });
  return (
    <AppProviders services={services}>
      <PhotoViewer isVisible photoUrls={PHOTO_URLS} initialIndex={0} onClose={jest.fn()} />
    </AppProviders>
  );
}

async function renderZoomedViewer() {
  const { services } = await launchRoot(fakeServices => createViewer(fakeServices, 390));
  fireEvent(screen.getByRole('img', { name: 'Photo 1 of 2' }), 'zoomChange', true);
  return services;
}

describe('PhotoViewer', () => {
  it('has no arrows while a photo is zoomed', async () => {
    await renderZoomedViewer();

    expect(screen.queryByRole('button', { name: 'Next photo' })).not.toBeOnTheScreen();
  });

  it('ends the zoom when the window changes its width', async () => {
    const services = await renderZoomedViewer();

    screen.rerender(createViewer(services, 700));

    expect(screen.getByRole('button', { name: 'Next photo' })).toBeOnTheScreen();
  });
});
