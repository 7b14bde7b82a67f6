import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildStore } from '../../test/fixtures/stores';
import { pressControl } from '../../test/interactions';
import { advanceTime } from '../../test/launch';
import { receiveLink } from '../../test/links';
import { mockApi } from '../../test/mockApi';
import { getCurrentRouteName, renderApp } from '../../test/renderApp';
import { navigationRef } from './navigationRef';

const STORE_URL = 'qareeb://stores/store-1';
const SHARED_STORE_URL = 'https://api.example.com/share/stores/store-1';

describe('a link that starts the app', () => {
  it.each([
    [STORE_URL, 'StoreDetail', { storeId: 'store-1' }],
    ['qareeb://items/item-1', 'ItemDetail', { itemId: 'item-1' }],
    ['qareeb://offers/offer-1', 'OfferDetail', { offerId: 'offer-1' }],
    ['qareeb://landmarks/landmark-1', 'LandmarkDetail', { landmarkId: 'landmark-1' }],
    ['qareeb://news/post-1', 'NewsPost', { postId: 'post-1' }],
    [SHARED_STORE_URL, 'StoreDetail', { storeId: 'store-1' }],
    ['https://api.example.com/share/offers/offer-1?lang=en', 'OfferDetail', { offerId: 'offer-1' }],
  ])('%s opens %s above the tabs', async (url, name, params) => {
    Linking.getInitialURL.mockResolvedValueOnce(url);

    await renderApp();

    expect(navigationRef.getRootState().routes).toMatchObject([{ name: 'Tabs' }, { name, params }]);
  });

  it('opens when the platform takes a second to report it', async () => {
    Linking.getInitialURL.mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 1000, STORE_URL)));
    await renderApp();

    await advanceTime(1000);

    expect(getCurrentRouteName()).toBe('StoreDetail');
  });

  it.each([STORE_URL, SHARED_STORE_URL])('%s opens after the tutorial', async url => {
    Linking.getInitialURL.mockResolvedValueOnce(url);
    await renderApp({ preferences: { tutorialSeen: false } });

    await pressControl('Skip');

    expect(getCurrentRouteName()).toBe('StoreDetail');
  });

  it('is not opened again by the retry after its screen has crashed', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(STORE_URL);
    mockApi.onGet('/stores/store-1').reply(200, buildStore({ photos: null }));
    // React logs each error that a boundary catches.
    console.error.mockImplementationOnce(() => console.error.mockClear());
    await renderApp();
    await screen.findByText('This did not load');

    await pressControl('Try again');

    expect(Linking.getInitialURL).toHaveBeenCalledTimes(1);
    expect(getCurrentRouteName()).toBe('Home');
  });

  it('opens Home when its path is unknown', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('qareeb://unknown/path');

    await renderApp();

    expect(getCurrentRouteName()).toBe('Home');
  });
});

describe('a link that reaches the running app', () => {
  it('opens its subject', async () => {
    await renderApp();

    await receiveLink(STORE_URL);

    expect(getCurrentRouteName()).toBe('StoreDetail');
  });

  it.each([STORE_URL, SHARED_STORE_URL])('%s opens after the tutorial that it interrupted', async url => {
    await renderApp({ preferences: { tutorialSeen: false } });
    await receiveLink(url);

    await pressControl('Skip');

    expect(getCurrentRouteName()).toBe('StoreDetail');
  });
});
