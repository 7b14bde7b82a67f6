import { screen } from '@testing-library/react-native';

import { buildLandmark } from '../../../../test/fixtures/content';
import { buildClaim, buildOffer } from '../../../../test/fixtures/offers';
import { buildNearbyStore, buildStore } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPage, mockApi } from '../../../../test/mockApi';
import { navigateTo, relaunchApp, renderApp } from '../../../../test/renderApp';

async function relaunchOffline(services) {
  await advanceTime();
  mockApi.reset();
  mockApi.onAny().networkError();
  await relaunchApp(services);
}

describe('a traveller who has lost the connection', () => {
  it('finds a guide that they have read in Explore', async () => {
    mockApi.onGet('/landmarks/landmark-1').reply(200, buildLandmark());
    const { services } = await renderApp();
    await navigateTo('LandmarkDetail', { landmarkId: 'landmark-1' });
    await relaunchOffline(services);

    await navigateTo('Tabs', { screen: 'Explore' });
    await pressControl(/Brandenburg Gate/);

    expect(screen.getByText('Completed in 1791.')).toBeOnTheScreen();
  });

  it('finds a new claim in My Claims without having opened it online', async () => {
    mockApi.onGet('/offers/offer-1').reply(200, buildOffer());
    mockApi.onPost('/offers/offer-1/claim').reply(201, buildClaim());
    mockApi.onGet('/me/claims').reply(200, createPage([]));
    const { services } = await renderApp({ user: buildUser() });
    await navigateTo('OfferDetail', { offerId: 'offer-1' });
    mockApi.onGet('/me/claims').reply(200, createPage([buildClaim()]));
    await screen.findByText('Claim');
    await pressControl('Claim');
    await relaunchOffline(services);

    await navigateTo('MyClaims');

    expect(screen.getByText('482913')).toBeOnTheScreen();
  });

  it('finds a new favourite in Favourites without having opened it online', async () => {
    mockApi.onGet('/stores/store-1').reply(200, buildStore());
    mockApi.onPut('/stores/store-1/favorite').reply(204);
    mockApi.onGet('/me/favorites').reply(200, createPage([]));
    const { services } = await renderApp({ user: buildUser() });
    await navigateTo('StoreDetail', { storeId: 'store-1' });
    mockApi.onGet('/me/favorites').reply(200, createPage([buildNearbyStore()]));
    await screen.findByLabelText('Add to favourites');
    await pressControl('Add to favourites');
    await relaunchOffline(services);

    await navigateTo('Favorites');

    expect(screen.getByRole('button', { name: /Jasmine House/ })).toBeOnTheScreen();
  });
});
