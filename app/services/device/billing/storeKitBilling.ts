import type { Billing, PackId, PackPrice, PurchaseResult, StorePurchase } from './billing';
import type { Spec, StoreKitPurchaseResult, StoreKitTransaction } from './specs/NativeStoreKitIOS';

function toStorePurchase({ id, appAccountToken, isRevoked, jws }: StoreKitTransaction): StorePurchase {
  return { transactionId: id, buyerId: appAccountToken?.toLowerCase() ?? null, receipt: jws, isRefunded: isRevoked };
}

function toPurchaseResult({ status, transaction }: StoreKitPurchaseResult): PurchaseResult {
  if (transaction) {
    return { status: 'paid', ...toStorePurchase(transaction) };
  }
  switch (status) {
    case 'pending':
      return { status: 'pending' };
    case 'userCancelled':
      return { status: 'cancelled' };
    default:
      throw new Error(`StoreKit returned the purchase status "${status}"`);
  }
}

/** Rethrows an error after which the user may have been charged. */
function toUnpaidResult(error: { code?: string }): PurchaseResult {
  switch (error.code) {
    case 'userCancelled':
      return { status: 'cancelled' };
    case 'purchaseNotAllowed':
    case 'productUnavailable':
      return { status: 'unavailable' };
    default:
      throw error;
  }
}

export function createStoreKitBilling(storeKit: Spec): Billing {
  async function listPacks(packIds: PackId[]): Promise<PackPrice[]> {
    const products = await storeKit.listProducts(packIds);
    // On iOS 15, StoreKit can return a placeholder for the price format, and an invalid currency cannot be formatted.
    if (products.some(({ currencyCode }) => !/^[A-Z]{3}$/.test(currencyCode))) {
      throw new Error('StoreKit returned a product whose currencyCode is not an ISO 4217 code');
    }
    return packIds.flatMap(packId => {
      const product = products.find(({ id }) => id === packId);
      return product ? { packId, amount: Number(product.price), currency: product.currencyCode } : [];
    });
  }

  // Apple requires an app to observe transactions from its launch.
  storeKit.observeTransactions();

  return {
    platform: 'ios',
    canMakePayments: () => storeKit.canMakePayments(),
    listPacks,
    purchasePack: (packId, buyerId) => storeKit.purchaseProduct(packId, buyerId).then(toPurchaseResult, toUnpaidResult),
    finishPurchase: transactionId => storeKit.finishTransaction(transactionId),
    listUnfinishedPurchases: async () => (await storeKit.listUnfinishedTransactions()).map(toStorePurchase),
    onPurchaseUpdate(listener) {
      const subscription = storeKit.onTransactionUpdate(listener);
      return () => subscription.remove();
    },
  };
}
