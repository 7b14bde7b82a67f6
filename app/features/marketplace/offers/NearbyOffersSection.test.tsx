import { screen } from '@testing-library/react-native';

import { buildOffer } from '../../../../test/fixtures/offers';
import { pressControl } from '../../../../test/interactions';
import { createPage, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { NearbyOffersSection } from './NearbyOffersSection';

describe('NearbyOffersSection', () => {
  it('opens a nearby offer', async () => {
    mockApi.onGet('/offers').reply(200, createPage([buildOffer({ distanceKm: 0.4 })]));
    const { onNavigate } = await renderScreen(NearbyOffersSection);

    await pressControl(/Breakfast for two/);

    expect(onNavigate).toHaveBeenCalledWith('OfferDetail', { offerId: 'offer-1' });
  });

  it('is absent when there is no offer', async () => {
    mockApi.onGet('/offers').reply(200, createPage([]));

    await renderScreen(NearbyOffersSection);

    expect(screen.queryByText('Offers near you')).not.toBeOnTheScreen();
  });
});
