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
  buyerId: string;
  receipt: string;
}

/** `pending` awaits approval or a cash payment; the purchase arrives later through `listUnfinishedPurchases`. */
export type PurchaseResult = ({ status: 'paid' } & StorePurchase) | { status: 'pending' | 'cancelled' | 'declined' };

/** The app store's billing. docs/billing.md states what an adapter must do. */
export interface Billing {
  platform: Schemas['BillingPlatform'];
  /** Omits a pack that the store does not sell. */
  listPacks: (packIds: PackId[]) => Promise<PackPrice[]>;
  /** Shows the payment sheet. A rejection means that the outcome is unknown. */
  purchase: (packId: PackId, buyerId: string) => Promise<PurchaseResult>;
  /** Called only after the server has credited the purchase, and possibly more than once. */
  finishPurchase: (transactionId: string) => Promise<void>;
  listUnfinishedPurchases: () => Promise<StorePurchase[]>;
}
