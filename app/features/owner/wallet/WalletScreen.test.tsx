import { screen, within } from '@testing-library/react-native';

import { createFakeBilling } from '../../../../test/fakes/fakeBilling';
import { buildUser } from '../../../../test/fixtures/users';
import { buildTransaction, mockWalletApi } from '../../../../test/fixtures/wallet';
import { pressControl } from '../../../../test/interactions';
import { createPendingReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { WalletScreen } from './WalletScreen';

const BUY_LABEL = 'Buy 500 coins for $21.99';

function renderWallet({ user, billing = createFakeBilling() } = {}) {
  return renderScreen(WalletScreen, { user: buildUser(user), services: { billing } });
}

beforeEach(() => mockWalletApi());

describe('balance', () => {
  it('is reloaded when the Wallet opens', async () => {
    mockApi.onGet('/me').reply(200, buildUser({ coinBalance: 160 }));

    await renderWallet({ user: { coinBalance: 10 } });

    expect(screen.getByLabelText('Your balance: 160 coins')).toBeOnTheScreen();
  });

  it('is explained when it is negative', async () => {
    await renderWallet({ user: { coinBalance: -60 } });

    expect(screen.getByText(/below zero/)).toBeOnTheScreen();
  });
});

describe('packs', () => {
  it("have the store's prices", async () => {
    await renderWallet();

    expect(screen.getByRole('radio', { name: '100 coins for $5.49' })).toBeOnTheScreen();
  });

  it('mark the lowest price for a coin as the best value', async () => {
    await renderWallet();

    expect(within(screen.getByRole('radio', { name: /^1200 coins/ })).getByText('Best value')).toBeOnTheScreen();
  });

  it('omit those that the store does not sell', async () => {
    const listPacks = async () => [{ packId: 'coins_100', amount: 5, currency: 'USD' }];

    await renderWallet({ billing: createFakeBilling({ listPacks }) });

    expect(screen.getByRole('radio')).toHaveAccessibleName('100 coins for $5.00');
  });

  it("are unavailable when the server cannot verify this platform's receipts", async () => {
    mockWalletApi({ platforms: ['android'] });

    await renderWallet();

    expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
  });

  it('load on a retry after the store has failed', async () => {
    const listPacks = jest.fn(createFakeBilling().listPacks).mockRejectedValueOnce(new Error('Store unreachable'));
    await renderWallet({ billing: createFakeBilling({ listPacks }) });

    await pressControl('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });
});

describe('without Billing', () => {
  it('says that coins cannot be bought, and offers no top-up', async () => {
    await renderWallet({ billing: null });

    expect(screen.getByText('Coins cannot be bought on this phone')).toBeOnTheScreen();
    expect(screen.queryByText('Top up')).not.toBeOnTheScreen();
  });

  it('links to the stores on which the balance can be spent', async () => {
    const { onNavigate } = await renderWallet({ billing: null });

    await pressControl('Go to my stores');

    expect(onNavigate).toHaveBeenCalledWith('MyStores', undefined);
  });
});

describe('buying', () => {
  it("orders the selected pack at the store's price", async () => {
    await renderWallet();

    await pressControl('100 coins for $5.49', 'radio');
    await pressControl('Buy 100 coins for $5.49');

    expect(listRequestBodies('post', '/wallet/orders')).toEqual([
      { packId: 'coins_100', platform: 'ios', price: { amount: 5.49, currency: 'USD' } },
    ]);
  });

  it('shows the new balance once the server has credited the coins', async () => {
    await renderWallet();
    mockApi.onPost('/wallet/purchases').reply(200, buildTransaction());
    mockApi.onGet('/me').reply(200, buildUser({ coinBalance: 500 }));

    await pressControl(BUY_LABEL);

    expect(screen.getByLabelText('Your balance: 500 coins')).toBeOnTheScreen();
  });

  it('opens the verify notice instead of the payment for an unverified user', async () => {
    const { services, onNavigate } = await renderWallet({ user: { emailVerified: false } });

    await pressControl(BUY_LABEL);

    expect(onNavigate).toHaveBeenCalledWith('VerifyEmail', undefined);
    expect(services.billing.purchasePack).not.toHaveBeenCalled();
  });

  it('starts no payment while the server is unreachable', async () => {
    mockApi.onPost('/wallet/orders').networkError();
    const { services } = await renderWallet();

    await pressControl(BUY_LABEL);

    expect(screen.getByText(/Check your connection and try again/)).toBeOnTheScreen();
    expect(services.billing.purchasePack).not.toHaveBeenCalled();
  });

  it('ignores a second press while the payment sheet is open', async () => {
    const { services } = await renderWallet({
      billing: createFakeBilling({ purchasePack: jest.fn(createPendingReply) }),
    });

    await pressControl(BUY_LABEL);
    await pressControl(BUY_LABEL);

    expect(services.billing.purchasePack).toHaveBeenCalledTimes(1);
  });

  it.each(['cancelled', 'declined'])('reports a %s payment to the server', async status => {
    await renderWallet({ billing: createFakeBilling({ purchasePack: async () => ({ status }) }) });

    await pressControl(BUY_LABEL);

    expect(listRequestBodies('post', '/wallet/orders/order-1/cancel')).toEqual([{ reason: status }]);
  });

  it.each([
    ['awaits approval', async () => ({ status: 'pending' }), /once the payment is approved/],
    ['has an unknown outcome', () => Promise.reject(new Error('Store disconnected')), /was interrupted/],
  ])('leaves the order pending when the payment %s', async (_description, purchasePack, expectedMessage) => {
    await renderWallet({ billing: createFakeBilling({ purchasePack }) });

    await pressControl(BUY_LABEL);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listRequestBodies('post', '/wallet/orders/order-1/cancel')).toEqual([]);
  });
});

describe('history', () => {
  it.each([
    [{ priceAmount: 19.99, currency: 'EUR' }, ['Purchase of 500 coins', '€19.99', /\+500/]],
    [{ status: 'pending' }, ['Pending']],
    [{ status: 'failed', failureReason: 'declined' }, ['Failed', 'Payment declined']],
    [{ type: 'adjustment', coins: 500, reason: 'Missing purchase' }, ['Adjustment by Qareeb', /Missing purchase/]],
    [{ type: 'spend', coins: -50, promotionPlan: 'day7', promotionTargetName: 'Sham' }, ['7-day promotion', /Sham/]],
    [{ type: 'refund', coins: -500 }, ['Purchase refunded', /−500/]],
    [{ type: 'refund', coins: 500 }, ['Refund reversed']],
    [{ createdAt: '2026-12-28T12:00:00.000Z' }, ['28 December 2026']],
  ])('describes %j', async (fields, expectedTexts) => {
    mockWalletApi({ transactions: [buildTransaction(fields)] });

    await renderWallet();

    expectedTexts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  it('loads the list of the selected tab', async () => {
    await renderWallet();

    await pressControl('Promotions', 'tab');

    expect(mockApi.history.get.at(-1).params).toMatchObject({ filter: 'promotions' });
    expect(screen.getByText('No promotions yet')).toBeOnTheScreen();
  });

  it('shows a skeleton while it loads', async () => {
    mockApi.onGet('/wallet/transactions').reply(createPendingReply);

    await renderWallet();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('offers a retry when it fails to load', async () => {
    mockApi.onGet('/wallet/transactions').networkError();

    await renderWallet();

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
