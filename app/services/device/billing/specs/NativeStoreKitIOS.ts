// The contract of ios/Qareeb/Billing. Codegen reads this file, and omits a module named *IOS from Android's build.
import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

interface StoreKitProduct {
  id: string;
  /** A decimal number, as text so that no conversion rounds it. */
  price: string;
  currencyCode: string;
}

/** Reported whether or not StoreKit could verify it on the device, because the server verifies `jws`. */
export interface StoreKitTransaction {
  id: string;
  /** A UUID in upper case. */
  appAccountToken?: string;
  isRevoked: boolean;
  jws: string;
}

export interface StoreKitPurchaseResult {
  /** `success`, `pending`, `userCancelled` or `unknown`. */
  status: string;
  /** Present for `success`. */
  transaction?: StoreKitTransaction;
}

/** A rejection's `code` is `userCancelled`, `purchaseNotAllowed`, `productUnavailable` or `unknown`. */
export interface Spec extends TurboModule {
  canMakePayments: () => Promise<boolean>;
  listProducts: (productIds: string[]) => Promise<StoreKitProduct[]>;
  purchaseProduct: (productId: string, appAccountToken: string) => Promise<StoreKitPurchaseResult>;
  listUnfinishedTransactions: () => Promise<StoreKitTransaction[]>;
  /** Also resolves for a transaction that is already finished. */
  finishTransaction: (transactionId: string) => Promise<void>;
  /** `onTransactionUpdate` is emitted only after this call. */
  observeTransactions: () => void;
  readonly onTransactionUpdate: CodegenTypes.EventEmitter<void>;
}

/** `null` on Android. */
export const storeKitModule = TurboModuleRegistry.get<Spec>('NativeStoreKitIOS');
