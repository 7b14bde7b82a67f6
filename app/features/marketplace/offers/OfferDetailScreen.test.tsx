import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { buildOffer } from '../../../../test/fixtures/offers';
import { OWNER_ACTIONS } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPendingReply, createProblemReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { OfferDetailScreen } from './OfferDetailScreen';

const OPTIONS = { params: { offerId: 'offer-1' }, user: buildUser() };

function renderOffer(offer, user = buildUser()) {
  mockApi.onGet('/offers/offer-1').reply(200, offer);
  return renderScreen(OfferDetailScreen, { ...OPTIONS, user });
}

describe('OfferDetailScreen', () => {
  it('shows a skeleton while it loads', async () => {
    mockApi.onGet('/offers/offer-1').reply(createPendingReply);

    await renderScreen(OfferDetailScreen, OPTIONS);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says that a deleted offer is gone', async () => {
    mockApi.onGet('/offers/offer-1').reply(...createProblemReply(404, 'not_found'));

    await renderScreen(OfferDetailScreen, OPTIONS);

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  it("shows an item's price after and before the discount", async () => {
    await renderOffer(buildOffer({ item: buildItem({ price: 7.5, discountedPrice: 6 }) }));

    expect(screen.getByText('€6.00')).toBeOnTheScreen();
    expect(screen.getByText('instead of €7.50')).toBeOnTheScreen();
  });

  it('shares the link of a public offer', async () => {
    const { services } = await renderOffer(buildOffer());

    await pressControl('Share');

    expect(services.sharing.shareLink).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a scheduled offer', { state: 'scheduled' }],
    ["a draft store's offer", { store: { ...buildOffer().store, status: 'draft' } }],
  ])('has no share button for %s', async (_description, overrides) => {
    await renderOffer(buildOffer(overrides));

    expect(screen.queryByRole('button', { name: 'Share' })).not.toBeOnTheScreen();
  });

  it('opens the claim of an offer that the member has claimed', async () => {
    const { onNavigate } = await renderOffer(buildOffer({ claimId: 'claim-1', state: 'ended' }));

    await pressControl('Show code');

    expect(onNavigate).toHaveBeenCalledWith('Claim', { claimId: 'claim-1' });
  });

  it("lets the store's owner edit the offer", async () => {
    const { onNavigate } = await renderOffer(
      buildOffer({ allowedActions: OWNER_ACTIONS }),
      buildUser({ id: 'owner-1' }),
    );

    await pressControl('Edit');

    expect(onNavigate).toHaveBeenCalledWith('OfferForm', { storeId: 'store-1', offerId: 'offer-1' });
  });

  it("does not offer Claim to the store's cashier", async () => {
    await renderOffer(buildOffer({ allowedActions: ['redeem'] }), buildUser());

    expect(screen.queryByRole('button', { name: 'Claim' })).toBeNull();
  });

  it("does not tell the store's cashier that an active offer is unavailable", async () => {
    await renderOffer(buildOffer({ allowedActions: ['redeem'] }));

    expect(screen.queryByText('This offer is no longer available.')).toBeNull();
  });

  it('says that an ended offer is unavailable', async () => {
    await renderOffer(buildOffer({ state: 'ended' }));

    expect(screen.getByText('This offer is no longer available.')).toBeOnTheScreen();
  });

  it('removes Claim when the offer ends while it is shown', async () => {
    await renderOffer(buildOffer({ endsAt: '2027-02-12T12:00:05Z' }));
    expect(screen.getByText('Claim')).toBeOnTheScreen();

    await advanceTime(6000);

    expect(screen.queryByText('Claim')).not.toBeOnTheScreen();
  });

  it('shows that the last claim went to someone else', async () => {
    mockApi.onPost('/offers/offer-1/claim').reply(...createProblemReply(409, 'offer_inactive'));
    await renderOffer(buildOffer({ maxClaims: 1 }));
    mockApi.onGet('/offers/offer-1').reply(200, buildOffer({ maxClaims: 1, claimCount: 1, state: 'ended' }));

    await pressControl('Claim');

    expect(screen.getByText('Fully claimed')).toBeOnTheScreen();
  });
});
