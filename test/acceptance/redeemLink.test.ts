import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildRedeemUrl } from '../../app/features/marketplace/claims/redeemLink';
import { buildClaim, buildOffer, buildRedeemedClaim } from '../fixtures/offers';
import { buildUser } from '../fixtures/users';
import { fillFields, pressControl } from '../interactions';
import { advanceTime } from '../launch';
import { receiveLink } from '../links';
import { createProblemReply, listRequestBodies, mockApi } from '../mockApi';
import { getCurrentRouteName, renderApp } from '../renderApp';

const REDEMPTIONS_URL = '/stores/store-1/redemptions';
const LOOKUP_URL = '/stores/store-1/claims/lookup';
const REDEEM_URL = buildRedeemUrl('https://api.example.com', { storeId: 'store-1', code: '482913' });

async function startFromLink(url = REDEEM_URL, user = buildUser()) {
  Linking.getInitialURL.mockResolvedValueOnce(url);
  await renderApp({ user });
  await advanceTime();
}

beforeEach(() => {
  mockApi.onPost(LOOKUP_URL).reply(200, buildClaim());
});

describe("a claim's link that starts the app", () => {
  it.each([REDEEM_URL, 'qareeb://redeem#store=store-1&code=482913'])('%s shows the offer', async url => {
    await startFromLink(url);

    expect(listRequestBodies('post', LOOKUP_URL)).toEqual([{ code: '482913' }]);
    expect(screen.getByText('Breakfast for two')).toBeOnTheScreen();
  });

  it('redeems nothing', async () => {
    await startFromLink();

    expect(listRequestBodies('post', REDEMPTIONS_URL)).toEqual([]);
  });

  it('tells a stranger who may redeem', async () => {
    mockApi.onPost(LOOKUP_URL).reply(...createProblemReply(403, 'forbidden'));

    await startFromLink();

    expect(screen.getByText('For the store’s staff only')).toBeOnTheScreen();
  });

  it('shows the offer after a sign-in', async () => {
    mockApi.onPost('/auth/login').reply(200, { token: 'new-token', user: buildUser() });
    await startFromLink(REDEEM_URL, null);
    await pressControl('Sign in');

    await fillFields({ 'E-mail': 'cashier@example.com', Password: 'long-enough-password' });
    await pressControl('Sign in');
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Redeem voucher' })).toBeOnTheScreen();
  });

  it('opens Home if it has lost its fragment', async () => {
    await startFromLink('https://api.example.com/redeem');

    expect(getCurrentRouteName()).toBe('Home');
  });
});

describe('a second scan while Redeem is open', () => {
  it("shows the new code's offer", async () => {
    await startFromLink();
    mockApi.onPost(LOOKUP_URL).reply(200, buildClaim({ id: 'claim-2', offer: buildOffer({ title: 'Mint tea' }) }));

    await receiveLink(REDEEM_URL.replace('482913', '111111'));

    expect(screen.getByText('Mint tea')).toBeOnTheScreen();
  });

  it('refuses the code that was just accepted', async () => {
    mockApi.onPost(REDEMPTIONS_URL).reply(201, buildRedeemedClaim());
    await startFromLink();
    await pressControl('Redeem voucher');
    mockApi.onPost(LOOKUP_URL).reply(200, buildRedeemedClaim());

    await receiveLink(REDEEM_URL);

    expect(screen.getByText('Already redeemed')).toBeOnTheScreen();
  });

  it.each([
    [9, 'Voucher accepted'],
    [11, 'Already redeemed'],
  ])('%i minutes after a lost confirmation says "%s"', async (minuteCount, expectedTitle) => {
    mockApi.onPost(REDEMPTIONS_URL).replyOnce(...createProblemReply(503, 'service_unavailable'));
    await startFromLink();
    await pressControl('Redeem voucher');
    mockApi.onPost(LOOKUP_URL).reply(200, buildRedeemedClaim());
    mockApi.onPost(REDEMPTIONS_URL).reply(201, buildRedeemedClaim());
    jest.setSystemTime(Date.now() + minuteCount * 60_000);

    await receiveLink(REDEEM_URL);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
