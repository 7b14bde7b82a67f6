import { screen } from '@testing-library/react-native';

import { buildCancelledClaim, buildClaim, buildRedeemedClaim } from '../../../../test/fixtures/offers';
import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import { createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { RedeemScreen } from './RedeemScreen';

const REDEMPTIONS_URL = '/stores/store-1/redemptions';
const LOOKUP_URL = '/stores/store-1/claims/lookup';

async function submitCode(code = '482913') {
  await renderScreen(RedeemScreen, { params: { storeId: 'store-1' }, user: buildUser({ id: 'owner-1' }) });
  await fillFields({ 'Voucher code': code });
  await pressControl('Redeem voucher');
}

function listIdempotencyKeys() {
  return mockApi.history.post.map(request => request.headers['idempotency-key']);
}

describe('RedeemScreen', () => {
  it('says what an accepted code is for', async () => {
    mockApi.onPost(REDEMPTIONS_URL).reply(201, buildRedeemedClaim());

    await submitCode();

    expect(screen.getByText('Voucher accepted')).toBeOnTheScreen();
    expect(screen.getByText('Breakfast for two')).toBeOnTheScreen();
  });

  it('says when a used code was redeemed', async () => {
    mockApi.onPost(REDEMPTIONS_URL).reply(...createProblemReply(409, 'claim_already_redeemed'));
    mockApi.onPost(LOOKUP_URL).reply(200, buildRedeemedClaim());

    await submitCode();

    expect(screen.getByText('Already redeemed')).toBeOnTheScreen();
    expect(screen.getByText('11 February 2027 at 18:30')).toBeOnTheScreen();
  });

  it('says that a code has expired', async () => {
    mockApi.onPost(REDEMPTIONS_URL).reply(...createProblemReply(409, 'claim_expired'));
    mockApi.onPost(LOOKUP_URL).reply(200, buildClaim({ status: 'expired' }));

    await submitCode();

    expect(screen.getByText('Voucher expired')).toBeOnTheScreen();
  });

  it('says that a code was cancelled', async () => {
    mockApi.onPost(REDEMPTIONS_URL).reply(...createProblemReply(409, 'claim_cancelled'));
    mockApi.onPost(LOOKUP_URL).reply(200, buildCancelledClaim());

    await submitCode();

    expect(screen.getByText('Voucher cancelled')).toBeOnTheScreen();
  });

  it('keeps an unknown code for correction', async () => {
    mockApi.onPost(REDEMPTIONS_URL).reply(...createProblemReply(404, 'claim_unknown'));

    await submitCode('111111');

    expect(screen.getByText('This store has no voucher with this code.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Voucher code')).toHaveDisplayValue('111111');
  });

  it('does not send an incomplete code', async () => {
    await submitCode('48291');

    expect(listRequestBodies('post', REDEMPTIONS_URL)).toEqual([]);
  });

  it('retries a request that got no response with the same idempotency key', async () => {
    mockApi.onPost(REDEMPTIONS_URL).networkError();
    await submitCode();

    await pressControl('Redeem voucher');

    const [firstKey] = listIdempotencyKeys();
    expect(listIdempotencyKeys()).toEqual([expect.any(String), firstKey]);
  });

  it('sends a code that is entered a second time with a new idempotency key', async () => {
    mockApi.onPost(REDEMPTIONS_URL).reply(201, buildRedeemedClaim());
    await submitCode();
    await pressControl('Enter another code');

    await fillFields({ 'Voucher code': '482913' });
    await pressControl('Redeem voucher');

    expect(new Set(listIdempotencyKeys()).size).toBe(2);
  });

  it('starts the next redemption with an empty code', async () => {
    mockApi.onPost(REDEMPTIONS_URL).reply(201, buildRedeemedClaim());
    await submitCode();

    await pressControl('Enter another code');

    expect(screen.getByLabelText('Voucher code')).toHaveDisplayValue('');
  });
});
