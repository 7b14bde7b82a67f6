import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { buildStoreKitTransaction, createFakeStoreKit, createStoreKitError } from '../../../../test/fakes/fakeStoreKit';
import { buildUser } from '../../../../test/fixtures/users';
import { buildTransaction, mockWalletApi } from '../../../../test/fixtures/wallet';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { createStoreKitBilling } from '../../../services/device/billing/storeKitBilling';
import { useReceiptQueueSync } from './useReceiptQueueSync';
import { WalletScreen } from './WalletScreen';

const BUY_LABEL = /^Buy 500 coins/;
const CREDITED_MESSAGE = '500 coins added to your balance';

function SyncedWallet(props) {
  useReceiptQueueSync();
  return <WalletScreen {...props} />;
}

function launchWallet(storeKit, user = buildUser()) {
  return renderScreen(SyncedWallet, { user, services: { billing: createStoreKitBilling(storeKit) } });
}

function refuseReceipts(status, code) {
  mockApi.onPost('/wallet/purchases').reply(...createProblemReply(status, code));
}

function listCancellations() {
  return listRequestBodies('post', '/wallet/orders/order-1/cancel');
}

beforeEach(() => {
  mockWalletApi();
  mockApi.onPost('/wallet/purchases').reply(200, buildTransaction());
});

describe('the packs', () => {
  it("have the storefront's price and currency", async () => {
    await launchWallet(createFakeStoreKit());

    expect(screen.getByRole('radio', { name: /^1200 coins for SEK\s449\.50$/ })).toBeOnTheScreen();
  });

  it('offer a retry when the products fail to load', async () => {
    const storeKit = createFakeStoreKit();
    storeKit.listProducts.mockRejectedValue(createStoreKitError('unknown'));

    await launchWallet(storeKit);

    expect(screen.getByText('The prices did not load')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('are replaced by an explanation while the phone forbids payments', async () => {
    const storeKit = createFakeStoreKit();
    storeKit.canMakePayments.mockResolvedValue(false);

    await launchWallet(storeKit);

    expect(screen.getByText('Purchases are turned off')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  it('appear when the user returns after allowing payments', async () => {
    const storeKit = createFakeStoreKit();
    storeKit.canMakePayments.mockResolvedValueOnce(false);
    await launchWallet(storeKit);

    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));
    await advanceTime();

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });
});

describe('a purchase', () => {
  it('is credited and finished when it is paid', async () => {
    const storeKit = createFakeStoreKit();
    await launchWallet(storeKit);

    await pressControl(BUY_LABEL);

    expect(listRequestBodies('post', '/wallet/purchases')).toEqual([
      { platform: 'ios', receipt: 'signed-transaction', orderId: 'order-1' },
    ]);
    expect(await storeKit.listUnfinishedTransactions()).toEqual([]);
  });

  it('is credited when it is approved while the app stays open', async () => {
    const storeKit = createFakeStoreKit();
    storeKit.purchaseProduct.mockResolvedValue({ status: 'pending' });
    await launchWallet(storeKit);
    await pressControl(BUY_LABEL);

    storeKit.deliverTransaction(buildStoreKitTransaction());
    await advanceTime();

    expect(screen.getByText(CREDITED_MESSAGE)).toBeOnTheScreen();
  });

  it('fails its order when it is cancelled', async () => {
    const storeKit = createFakeStoreKit();
    storeKit.purchaseProduct.mockResolvedValue({ status: 'userCancelled' });
    await launchWallet(storeKit);

    await pressControl(BUY_LABEL);

    expect(listCancellations()).toEqual([{ reason: 'cancelled' }]);
  });

  it('fails its order with a message when the App Store no longer sells the pack', async () => {
    const storeKit = createFakeStoreKit();
    storeKit.purchaseProduct.mockRejectedValue(createStoreKitError('productUnavailable'));
    await launchWallet(storeKit);

    await pressControl(BUY_LABEL);

    expect(screen.getByText(/cannot be bought right now/)).toBeOnTheScreen();
    expect(listCancellations()).toEqual([{ reason: 'declined' }]);
  });

  it('is credited at the next launch when the app was killed before the credit', async () => {
    const storeKit = createFakeStoreKit();
    await storeKit.purchaseProduct('coins_500', 'user-1');

    await launchWallet(storeKit);

    expect(screen.getByText(CREDITED_MESSAGE)).toBeOnTheScreen();
    expect(await storeKit.listUnfinishedTransactions()).toEqual([]);
  });
});

describe('an unfinished transaction', () => {
  it.each([
    ['was refunded', { isRevoked: true }, 422, 'receipt_invalid'],
    ['is a refunded one of another account', { isRevoked: true, appAccountToken: 'USER-2' }, 422, 'receipt_invalid'],
    ['is a refunded one without a buyer', { isRevoked: true, appAccountToken: undefined }, 422, 'receipt_invalid'],
    ['belongs to a deleted account', { appAccountToken: 'USER-2' }, 409, 'receipt_buyer_deleted'],
  ])('is finished when it %s', async (_description, fields, status, code) => {
    const storeKit = createFakeStoreKit([buildStoreKitTransaction(fields)]);
    refuseReceipts(status, code);

    await launchWallet(storeKit);

    expect(await storeKit.listUnfinishedTransactions()).toEqual([]);
  });

  it.each([
    ['the server cannot verify it', {}, 422, 'receipt_invalid'],
    ['it was refunded and the server is down', { isRevoked: true }, 503, 'service_unavailable'],
    ['it has no buyer and follows no order', { appAccountToken: undefined }, 409, 'receipt_buyer_mismatch'],
    ['it belongs to another account', { appAccountToken: 'USER-2' }, 409, 'receipt_buyer_mismatch'],
  ])('stays unfinished when %s', async (_description, fields, status, code) => {
    const storeKit = createFakeStoreKit([buildStoreKitTransaction(fields)]);
    refuseReceipts(status, code);

    await launchWallet(storeKit);

    expect(await storeKit.listUnfinishedTransactions()).toHaveLength(1);
  });
});

describe("another account's transaction", () => {
  const transaction = buildStoreKitTransaction({ appAccountToken: 'USER-2' });

  beforeEach(() => refuseReceipts(409, 'receipt_buyer_mismatch'));

  it('is credited when its buyer signs in', async () => {
    const storeKit = createFakeStoreKit([transaction]);
    await launchWallet(storeKit);
    screen.unmount();
    mockApi.onPost('/wallet/purchases').reply(200, buildTransaction());

    await launchWallet(storeKit, buildUser({ id: 'user-2' }));

    expect(screen.getByText(CREDITED_MESSAGE)).toBeOnTheScreen();
  });

  it('fails the order when StoreKit returns it instead of a new purchase', async () => {
    const storeKit = createFakeStoreKit([transaction]);
    storeKit.purchaseProduct.mockResolvedValue({ status: 'success', transaction });
    await launchWallet(storeKit);

    await pressControl(BUY_LABEL);

    expect(screen.getByText(/Another account on this phone/)).toBeOnTheScreen();
    expect(listCancellations()).toEqual([{ reason: 'declined' }]);
  });
});

describe('a transaction without appAccountToken', () => {
  const transaction = buildStoreKitTransaction({ appAccountToken: undefined });

  async function buyPack() {
    const storeKit = createFakeStoreKit();
    storeKit.purchaseProduct.mockResolvedValue({ status: 'success', transaction });
    await launchWallet(storeKit);
    jest.spyOn(storeKit, 'listUnfinishedTransactions').mockResolvedValue([transaction]);
    await pressControl(BUY_LABEL);
  }

  it('is finished once the server has credited it', async () => {
    const storeKit = createFakeStoreKit([transaction]);

    await launchWallet(storeKit);

    expect(await storeKit.listUnfinishedTransactions()).toEqual([]);
  });

  it('is sent when the payment sheet returns it', async () => {
    await buyPack();

    expect(listRequestBodies('post', '/wallet/purchases')).toEqual([
      { platform: 'ios', receipt: 'signed-transaction' },
    ]);
  });

  it('fails the order when the payment sheet returns a refunded one', async () => {
    const storeKit = createFakeStoreKit();
    storeKit.purchaseProduct.mockResolvedValue({ status: 'success', transaction: { ...transaction, isRevoked: true } });
    await launchWallet(storeKit);

    await pressControl(BUY_LABEL);

    expect(listCancellations()).toEqual([{ reason: 'declined' }]);
  });

  it('tells the buyer that the coins will follow when the server is down', async () => {
    refuseReceipts(503, 'service_unavailable');

    await buyPack();

    expect(screen.getByText(/If you were charged/)).toBeOnTheScreen();
  });
});
