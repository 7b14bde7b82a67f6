import type { Schemas } from '../../api/apiTypes';

export type PackId = Schemas['CoinPackId'];

/** What the store charges this user for a pack. */
export interface PackPrice {
  packId: PackId;
  amount: number;
  /** An ISO 4217 code. */
  currency: string;
}

export interface StorePurchase {
  /** The same each time the store reports the purchase, which `receipt` need not be. */
  transactionId: string;
  /** `null` if the store reports none. The server then infers the buyer from their order. */
  buyerId: string | null;
  receipt: string;
  /** The store has refunded it, so it will never be credited. */
  isRefunded?: boolean;
}

/**
 * `paid` can be an earlier unfinished purchase of the same pack, even another buyer's. `pending` awaits approval or a
 * cash payment, and arrives later through `listUnfinishedPurchases`. `unavailable` was refused before any payment.
 */
export type PurchaseResult =
  ({ status: 'paid' } & StorePurchase) | { status: 'pending' | 'cancelled' | 'declined' | 'unavailable' };

/** The app store's billing. docs/billing.md states what an adapter must do. */
export interface Billing {
  platform: Schemas['BillingPlatform'];
  /** `false` where parental controls or device management forbid purchases. */
  canMakePayments: () => Promise<boolean>;
  /** Omits a pack that the store does not sell. */
  listPacks: (packIds: PackId[]) => Promise<PackPrice[]>;
  /** Shows the payment sheet. A rejection means that the outcome is unknown. */
  purchasePack: (packId: PackId, buyerId: string) => Promise<PurchaseResult>;
  /** Called only after the server has credited or finally refused the purchase, and possibly more than once. */
  finishPurchase: (transactionId: string) => Promise<void>;
  listUnfinishedPurchases: () => Promise<StorePurchase[]>;
  /** Calls `listener` when `listUnfinishedPurchases` may have changed. Returns the function that unsubscribes. */
  onPurchaseUpdate: (listener: () => void) => () => void;
}
