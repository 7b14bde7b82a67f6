import { screen } from '@testing-library/react-native';

import { buildOffer } from '../../../../test/fixtures/offers';
import { buildStore } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { createPage, createPendingReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ManageOffersScreen } from './ManageOffersScreen';

const OFFERS_URL = '/stores/store-1/offers';
const OPTIONS = { params: { storeId: 'store-1' }, user: buildUser({ id: 'owner-1' }) };

function renderOffers(offers, { store = buildStore(), openClaimCount = 0 } = {}) {
  mockApi.onGet('/stores/store-1').reply(200, store);
  mockApi.onGet('/stores/store-1/claims/open-count').reply(200, { openClaimCount });
  mockApi
    .onGet(OFFERS_URL)
    .reply(({ params }) => [200, createPage(offers.filter(offer => offer.state === params.state))]);
  return renderScreen(ManageOffersScreen, OPTIONS);
}

describe('ManageOffersScreen', () => {
  it('shows a skeleton while it loads', async () => {
    mockApi.onGet(OFFERS_URL).reply(createPendingReply);

    await renderScreen(ManageOffersScreen, OPTIONS);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on a retry after an error', async () => {
    mockApi.onGet(OFFERS_URL).networkErrorOnce();
    await renderOffers([]);

    await pressControl('Try again');

    expect(screen.getByText('No active offers')).toBeOnTheScreen();
  });

  it('lists scheduled offers with their first day', async () => {
    await renderOffers([buildOffer({ state: 'scheduled', startDate: '2027-02-14' })]);

    await pressControl('Scheduled', 'radio');

    expect(screen.getByText('Starts 14 Feb')).toBeOnTheScreen();
  });

  it("says that a draft store's offers are not public", async () => {
    await renderOffers([], { store: buildStore({ status: 'draft' }) });

    expect(screen.getByText(/only while the store is published/)).toBeOnTheScreen();
  });

  it('deletes an offer after a confirmation', async () => {
    mockApi.onDelete('/offers/offer-1').reply(204);
    await renderOffers([buildOffer()]);
    await pressControl('More actions');
    await pressControl('Delete');

    await pressControl('Delete');

    expect(mockApi.history.delete).toMatchObject([{ url: '/offers/offer-1' }]);
  });

  it('says what ending an offer does to its claims', async () => {
    await renderOffers([buildOffer()], { openClaimCount: 3 });
    await pressControl('More actions');

    await pressControl('End offer now');

    expect(screen.getByText(/3 vouchers, which will stop working/)).toBeOnTheScreen();
  });

  it('ends an offer with open claims in place of deleting it', async () => {
    mockApi.onPost('/offers/offer-1/end').reply(200, buildOffer({ state: 'ended' }));
    await renderOffers([buildOffer()], { openClaimCount: 3 });
    await pressControl('More actions');
    await pressControl('Delete');

    await pressControl('End offer now');

    expect(mockApi.history.post).toMatchObject([{ url: '/offers/offer-1/end' }]);
  });
});
