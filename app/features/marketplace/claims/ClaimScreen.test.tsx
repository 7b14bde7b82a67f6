import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildCancelledClaim, buildClaim, buildOffer, buildRedeemedClaim } from '../../../../test/fixtures/offers';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { countGetRequests, createPage, createPendingReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ClaimScreen } from './ClaimScreen';

const CLAIM_URL = '/me/claims/claim-1';
const OPTIONS = { params: { claimId: 'claim-1' }, user: buildUser() };

function renderClaim(claim) {
  mockApi.onGet(CLAIM_URL).reply(200, claim);
  return renderScreen(ClaimScreen, OPTIONS);
}

describe('ClaimScreen', () => {
  it('shows a skeleton while it loads', async () => {
    mockApi.onGet(CLAIM_URL).reply(createPendingReply);

    await renderScreen(ClaimScreen, OPTIONS);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on a retry after an error', async () => {
    mockApi.onGet(CLAIM_URL).networkErrorOnce();
    await renderClaim(buildClaim());

    await pressControl('Try again');

    expect(screen.getByLabelText('Voucher code: 4 8 2 9 1 3')).toBeOnTheScreen();
  });

  it.each([
    ['shows a', 'active', 1],
    ['shows no', 'expired', 0],
  ])('%s QR code for a claim that is %s', async (_verb, status, expectedCount) => {
    await renderClaim(buildClaim({ status }));

    expect(screen.queryAllByLabelText('QR code for the cashier to scan')).toHaveLength(expectedCount);
  });

  it('shows the conditions', async () => {
    await renderClaim(buildClaim({ offer: buildOffer({ conditions: 'Dine-in only' }) }));

    expect(screen.getByText('Dine-in only')).toBeOnTheScreen();
  });

  it('copies the code', async () => {
    const { services } = await renderClaim(buildClaim());

    await pressControl('Copy code');

    expect(services.clipboard.copyText).toHaveBeenCalledWith('482913');
  });

  it('opens directions to the store', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderClaim(buildClaim());

    await pressControl('Directions to the store');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('52.4865,13.4394'));
  });

  it('leads to the page of a service-area store instead of directions', async () => {
    const claim = buildClaim();
    claim.offer.store.serviceRadiusKm = 15;
    const { onNavigate } = await renderClaim(claim);

    await pressControl('Contact the store');

    expect(onNavigate).toHaveBeenCalledWith('StoreDetail', { storeId: 'store-1' });
  });

  it("shows the store's local time once the store redeems the code", async () => {
    await renderClaim(buildClaim());
    mockApi.onGet(CLAIM_URL).reply(200, buildRedeemedClaim());

    await advanceTime(6000);

    expect(screen.getByText('11 February 2027 at 18:30')).toBeOnTheScreen();
  });

  it('does not poll a redeemed claim', async () => {
    await renderClaim(buildRedeemedClaim());

    await advanceTime(6000);

    expect(countGetRequests(CLAIM_URL)).toBe(1);
  });

  it('reloads the active claims once the store redeems the code', async () => {
    mockApi.onGet('/me/claims').reply(200, createPage([buildClaim()]));
    await renderClaim(buildClaim());
    mockApi.onGet(CLAIM_URL).reply(200, buildRedeemedClaim());

    await advanceTime(6000);
    await advanceTime();

    expect(countGetRequests('/me/claims')).toBe(2);
  });

  it('falls back to the list of active claims when the claim request fails', async () => {
    mockApi.onGet('/me/claims').reply(200, createPage([buildClaim()]));
    mockApi.onGet(CLAIM_URL).networkError();

    await renderScreen(ClaimScreen, OPTIONS);

    expect(screen.getByLabelText('Voucher code: 4 8 2 9 1 3')).toBeOnTheScreen();
  });

  it('expires without a connection when the offer ends', async () => {
    await renderClaim(buildClaim({ offer: buildOffer({ endsAt: '2027-02-12T12:00:05Z' }) }));
    mockApi.onGet(CLAIM_URL).networkError();

    await advanceTime(6000);

    expect(screen.getByText('Voucher expired')).toBeOnTheScreen();
  });

  it("counts directions in the store's analytics", async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderClaim(buildClaim());

    await pressControl('Directions to the store');

    expect(listRequestBodies('post', '/stores/store-1/visit')).toMatchObject([{ kind: 'directions' }]);
  });

  it('shows a cancellation that happens while the code is on screen', async () => {
    await renderClaim(buildClaim());
    mockApi.onGet(CLAIM_URL).reply(200, buildCancelledClaim());

    await advanceTime(6000);

    expect(screen.getByText('Voucher cancelled')).toBeOnTheScreen();
  });

  it('says that the store is unavailable, without directions', async () => {
    await renderClaim(buildClaim({ isStoreAvailable: false }));

    expect(screen.getByText('Store unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('Directions to the store')).not.toBeOnTheScreen();
  });

  it('does not ask for a rating of an unavailable store', async () => {
    await renderClaim({ ...buildRedeemedClaim(), isStoreAvailable: false });

    expect(screen.getByText('Voucher redeemed')).toBeOnTheScreen();
    expect(screen.queryByText('Rate the store')).not.toBeOnTheScreen();
  });

  it('labels a store whose name was erased', async () => {
    await renderClaim(buildClaim({ offer: buildOffer({ store: { ...buildOffer().store, name: '' } }) }));

    expect(screen.getByText('Deleted store')).toBeOnTheScreen();
  });

  it('gives the first day of a claim that has not started', async () => {
    const offer = buildOffer({ state: 'scheduled', startsAt: '2027-02-13T23:00:00Z', startDate: '2027-02-14' });

    await renderClaim(buildClaim({ offer }));

    expect(screen.getByText('Not valid yet')).toBeOnTheScreen();
    expect(screen.getByText('14 February 2027')).toBeOnTheScreen();
  });
});
