import { fireEvent, screen } from '@testing-library/react-native';

import { buildCancelledClaim, buildClaim, buildOffer, buildRedeemedClaim } from '../../../../test/fixtures/offers';
import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import { createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { RedeemScreen } from './RedeemScreen';

const REDEMPTIONS_URL = '/stores/store-1/redemptions';
const LOOKUP_URL = '/stores/store-1/claims/lookup';

async function typeCode(code = '482913') {
  await renderScreen(RedeemScreen, { params: { storeId: 'store-1' }, user: buildUser({ id: 'owner-1' }) });
  await fillFields({ 'Voucher code': code });
}

async function typeCodeOf(claim) {
  mockApi.onPost(LOOKUP_URL).reply(200, claim);
  await typeCode();
}

async function confirmValidCode() {
  await typeCodeOf(buildClaim());
  await pressControl('Redeem voucher');
}

function listRedemptionKeys() {
  const requests = mockApi.history.post.filter(request => request.url === REDEMPTIONS_URL);
  return requests.map(request => request.headers['idempotency-key']);
}

describe('a typed code', () => {
  it('shows its offer, conditions and last day', async () => {
    await typeCodeOf(buildClaim({ offer: buildOffer({ conditions: 'Dine-in only' }) }));

    expect(screen.getByText('Breakfast for two')).toBeOnTheScreen();
    expect(screen.getByText('Dine-in only')).toBeOnTheScreen();
    expect(screen.getByText('15 February 2027')).toBeOnTheScreen();
  });

  it('is not redeemed before the confirmation', async () => {
    await typeCodeOf(buildClaim());

    expect(listRequestBodies('post', REDEMPTIONS_URL)).toEqual([]);
  });

  it('says when it was redeemed', async () => {
    await typeCodeOf(buildRedeemedClaim());

    expect(screen.getByText('11 February 2027 at 18:30')).toBeOnTheScreen();
  });

  it.each([
    ['Already redeemed', buildRedeemedClaim()],
    ['Voucher expired', buildClaim({ status: 'expired' })],
    ['Voucher cancelled', buildCancelledClaim()],
    ['Not valid yet', buildClaim({ offer: buildOffer({ state: 'scheduled', startsAt: '2099-01-01T00:00:00.000Z' }) })],
  ])('says "%s" in place of the confirmation', async (expectedTitle, claim) => {
    await typeCodeOf(claim);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Redeem voucher' })).toBeNull();
  });

  it('is kept for correction if it is unknown', async () => {
    mockApi.onPost(LOOKUP_URL).reply(...createProblemReply(404, 'claim_unknown'));

    await typeCode('111111');

    expect(screen.getByText('This store has no voucher with this code.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Voucher code')).toHaveDisplayValue('111111');
  });

  it('is not sent while it is incomplete', async () => {
    await typeCode('48291');

    expect(mockApi.history.post).toEqual([]);
  });

  it('can be checked again after a failed request', async () => {
    mockApi.onPost(LOOKUP_URL).replyOnce(...createProblemReply(500, 'internal_error'));
    await typeCodeOf(buildClaim());

    await pressControl('Check code');

    expect(screen.getByText('Ready to redeem')).toBeOnTheScreen();
  });
});

describe('the confirmation', () => {
  it('says what an accepted code is for', async () => {
    mockApi.onPost(REDEMPTIONS_URL).reply(201, buildRedeemedClaim());

    await confirmValidCode();

    expect(screen.getByText('Voucher accepted')).toBeOnTheScreen();
    expect(screen.getByText('Breakfast for two')).toBeOnTheScreen();
  });

  it('says that another cashier was first', async () => {
    await typeCodeOf(buildClaim());
    mockApi.onPost(REDEMPTIONS_URL).reply(...createProblemReply(409, 'claim_already_redeemed'));
    mockApi.onPost(LOOKUP_URL).reply(200, buildRedeemedClaim());

    await pressControl('Redeem voucher');

    expect(screen.getByText('Already redeemed')).toBeOnTheScreen();
  });

  it('hides the claim from a cashier who was removed meanwhile', async () => {
    mockApi.onPost(REDEMPTIONS_URL).reply(...createProblemReply(403, 'forbidden'));

    await confirmValidCode();

    expect(screen.getByText('For the store’s staff only')).toBeOnTheScreen();
    expect(screen.queryByText('Breakfast for two')).toBeNull();
  });

  it('retries a request that got no response with the same idempotency key', async () => {
    mockApi.onPost(REDEMPTIONS_URL).networkError();
    await confirmValidCode();

    await pressControl('Redeem voucher');

    const [firstKey] = listRedemptionKeys();
    expect(listRedemptionKeys()).toEqual([expect.any(String), firstKey]);
  });

  it('uses one idempotency key for a double tap', async () => {
    mockApi.onPost(REDEMPTIONS_URL).reply(201, buildRedeemedClaim());
    await typeCodeOf(buildClaim());

    fireEvent.press(screen.getByRole('button', { name: 'Redeem voucher' }));
    await pressControl('Redeem voucher');

    expect(new Set(listRedemptionKeys()).size).toBe(1);
  });

  it('is not repeated for a code that is entered a second time', async () => {
    mockApi.onPost(REDEMPTIONS_URL).reply(201, buildRedeemedClaim());
    await confirmValidCode();
    await pressControl('Enter another code');
    mockApi.onPost(LOOKUP_URL).reply(200, buildRedeemedClaim());

    await fillFields({ 'Voucher code': '482913' });

    expect(screen.getByText('Already redeemed')).toBeOnTheScreen();
  });

  it('is followed by an empty code', async () => {
    mockApi.onPost(REDEMPTIONS_URL).reply(201, buildRedeemedClaim());
    await confirmValidCode();

    await pressControl('Enter another code');

    expect(screen.getByLabelText('Voucher code')).toHaveDisplayValue('');
  });
});
