import { screen } from '@testing-library/react-native';

import { buildOffer } from '../../../../test/fixtures/offers';
import { pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { NearbyOffersSection } from './NearbyOffersSection';

describe('NearbyOffersSection', () => {
  it('opens a nearby offer', async () => {
    const { onNavigate } = await renderScreen(() => <NearbyOffersSection offers={[buildOffer({ distanceKm: 0.4 })]} />);

    await pressControl(/Breakfast for two/);

    expect(onNavigate).toHaveBeenCalledWith('OfferDetail', { offerId: 'offer-1' });
  });

  it('is absent when there is no offer', async () => {
    await renderScreen(() => <NearbyOffersSection offers={[]} />);

    expect(screen.queryByText('Offers near you')).not.toBeOnTheScreen();
  });
});
