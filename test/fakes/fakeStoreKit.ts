const PRICES = { coins_100: '59', coins_500: '229', coins_1200: '449.5' };

export function buildStoreKitTransaction(overrides = {}) {
  return { id: '2000000001', appAccountToken: 'USER-1', isRevoked: false, jws: 'signed-transaction', ...overrides };
}

export function createStoreKitError(code) {
  return Object.assign(new Error(`StoreKit failed with ${code}`), { code });
}

/** Follows the contract in NativeStoreKitIOS.ts. Like StoreKit, it keeps a transaction until it is finished. */
export function createFakeStoreKit(initialTransactions = []) {
  let unfinishedTransactions = initialTransactions;
  let isObserving = false;
  const listeners = new Set();

  return {
    canMakePayments: jest.fn(async () => true),
    listProducts: jest.fn(async productIds => productIds.map(id => ({ id, price: PRICES[id], currencyCode: 'SEK' }))),
    purchaseProduct: jest.fn(async (_productId, appAccountToken) => {
      const transaction = buildStoreKitTransaction({ appAccountToken: appAccountToken.toUpperCase() });
      unfinishedTransactions = [...unfinishedTransactions, transaction];
      return { status: 'success', transaction };
    }),
    listUnfinishedTransactions: async () => unfinishedTransactions,
    async finishTransaction(transactionId) {
      unfinishedTransactions = unfinishedTransactions.filter(({ id }) => id !== transactionId);
    },
    observeTransactions() {
      isObserving = true;
    },
    onTransactionUpdate(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    /** Not part of the contract: delivers a transaction that was made outside the app, such as an approved one. */
    deliverTransaction(transaction) {
      unfinishedTransactions = [...unfinishedTransactions, transaction];
      if (isObserving) {
        listeners.forEach(listener => listener());
      }
    },
  };
}
