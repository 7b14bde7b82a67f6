import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, Text } from 'react-native';

import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { renderScreen } from '../../../../test/renderScreen';
import { navigationRef } from '../../../navigation/navigationRef';
import { GalleryScreen } from './GalleryScreen';

const PHOTO_URLS = ['https://example.com/1.jpg', 'https://example.com/2.jpg'];

function renderGallery(photoUrls = PHOTO_URLS) {
  return renderScreen(() => (
    <GalleryScreen photoUrls={photoUrls} heading={<Text>Restaurant</Text>} title="Jasmine House" />
  ));
}

async function scrollPastHeading() {
  fireEvent.scroll(screen.UNSAFE_getByType(FlatList), { nativeEvent: { contentOffset: { y: 600 } } });
  await advanceTime();
}

function getStatusBarStyle() {
  return navigationRef.getCurrentOptions().statusBarStyle;
}

describe('GalleryScreen', () => {
  it('shows the title in the top bar only after the heading has scrolled away', async () => {
    await renderGallery();
    expect(screen.queryByText('Jasmine House')).not.toBeOnTheScreen();

    await scrollPastHeading();

    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
  });

  it('removes the title from the top bar when the heading grows back into view', async () => {
    await renderGallery();
    await scrollPastHeading();

    fireEvent(screen.getByText('Restaurant'), 'layout', { nativeEvent: { layout: { height: 800 } } });

    expect(screen.queryByText('Jasmine House')).not.toBeOnTheScreen();
  });

  it('has a light status bar only while a photo is under it', async () => {
    await renderGallery();
    expect(getStatusBarStyle()).toBe('light');

    await scrollPastHeading();

    expect(getStatusBarStyle()).toBe('dark');
  });

  it("keeps the theme's status bar without photos", async () => {
    await renderGallery([]);

    expect(getStatusBarStyle()).toBe('dark');
  });

  it('steps through the photos in the full-screen viewer', async () => {
    await renderGallery();
    await pressControl('Photo 1 of 2');

    await pressControl('Next photo');

    expect(screen.getByText(/2 \/ 2/, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
