import { buildStoreKitTransaction, createFakeStoreKit, createStoreKitError } from '../../../../test/fakes/fakeStoreKit';
import { createStoreKitBilling } from './storeKitBilling';

function purchaseWithStub(purchaseProduct) {
  return createStoreKitBilling({ ...createFakeStoreKit(), purchaseProduct }).purchasePack('coins_100', 'user-1');
}

describe('listPacks', () => {
  it('omits a pack that the App Store does not return', async () => {
    const storeKit = createFakeStoreKit();
    storeKit.listProducts.mockResolvedValue([{ id: 'coins_500', price: '19.99', currencyCode: 'EUR' }]);

    const prices = await createStoreKitBilling(storeKit).listPacks(['coins_100', 'coins_500']);

    expect(prices).toEqual([{ packId: 'coins_500', amount: 19.99, currency: 'EUR' }]);
  });

  it('rejects when a product has no currency', async () => {
    const storeKit = createFakeStoreKit();
    storeKit.listProducts.mockResolvedValue([{ id: 'coins_500', price: '19.99', currencyCode: '' }]);

    await expect(createStoreKitBilling(storeKit).listPacks(['coins_500'])).rejects.toThrow('currencyCode');
  });
});

describe('purchasePack', () => {
  it('returns the signed transaction, with its buyer id in lower case', async () => {
    const result = await createStoreKitBilling(createFakeStoreKit()).purchasePack('coins_100', 'user-1');

    expect(result).toEqual({
      status: 'paid',
      transactionId: '2000000001',
      buyerId: 'user-1',
      receipt: 'signed-transaction',
      isRefunded: false,
    });
  });

  it.each([
    ['userCancelled', 'cancelled'],
    ['purchaseNotAllowed', 'unavailable'],
    ['productUnavailable', 'unavailable'],
  ])('reports the error %s as %s', async (code, expectedStatus) => {
    expect(await purchaseWithStub(() => Promise.reject(createStoreKitError(code)))).toEqual({ status: expectedStatus });
  });

  it('rejects for an unknown error', async () => {
    await expect(purchaseWithStub(() => Promise.reject(createStoreKitError('unknown')))).rejects.toThrow('unknown');
  });

  it('rejects for an unknown status', async () => {
    await expect(purchaseWithStub(async () => ({ status: 'unknown' }))).rejects.toThrow('status "unknown"');
  });
});

describe('listUnfinishedPurchases', () => {
  it('reports a transaction without appAccountToken as having no buyer', async () => {
    const storeKit = createFakeStoreKit([buildStoreKitTransaction({ appAccountToken: undefined })]);

    expect(await createStoreKitBilling(storeKit).listUnfinishedPurchases()).toMatchObject([{ buyerId: null }]);
  });
});

describe('onPurchaseUpdate', () => {
  it('calls the listener until it unsubscribes', () => {
    const storeKit = createFakeStoreKit();
    const listener = jest.fn();
    const unsubscribe = createStoreKitBilling(storeKit).onPurchaseUpdate(listener);

    storeKit.deliverTransaction(buildStoreKitTransaction({ id: '1' }));
    unsubscribe();
    storeKit.deliverTransaction(buildStoreKitTransaction({ id: '2' }));

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
