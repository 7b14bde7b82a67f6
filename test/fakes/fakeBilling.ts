const DOLLAR_PRICES = { coins_100: 5.49, coins_500: 21.99, coins_1200: 43.99 };

/** Every payment succeeds unless `overrides` replaces `purchasePack`. */
export function createFakeBilling(overrides = {}) {
  return {
    platform: 'ios',
    canMakePayments: async () => true,
    listPacks: async packIds => packIds.map(packId => ({ packId, amount: DOLLAR_PRICES[packId], currency: 'USD' })),
    purchasePack: jest.fn(async (_packId, buyerId) => ({
      status: 'paid',
      transactionId: 'transaction-1',
      receipt: 'receipt-1',
      buyerId,
    })),
    finishPurchase: jest.fn(async () => {}),
    listUnfinishedPurchases: async () => [],
    onPurchaseUpdate: () => () => {},
    ...overrides,
  };
}
