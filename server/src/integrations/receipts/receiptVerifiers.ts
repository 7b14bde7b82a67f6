/** What a store confirms about a receipt. */
export interface Payment {
  /** Identifies the store's transaction. It cannot be used as a receipt. */
  paymentRef: string;
  state: 'paid' | 'pending' | 'revoked';
  productId: string;
  quantity: number;
  /** The user id that the app attached to the purchase. */
  buyerId: string | null;
  /** Set by the App Store only, where a purchase that was made in the app can still lack `buyerId`. */
  purchasedAt?: Date;
  /** True for a test or promotional purchase. */
  isUnpaid: boolean;
  /** True for a test purchase, which a tester can repeat without limit. */
  isSandbox: boolean;
}

export interface RefundDecision {
  paymentRef: string;
  /** The total share of the payment that is refunded: 1 for all of it, 0 after a reversal. */
  refundedFraction: number;
  decidedAt: Date;
}

interface ReceiptVerifier {
  /** Throws `receipt_invalid` if the store refuses `receipt`, and `service_unavailable` if it gives no answer. */
  verifyReceipt: (receipt: string) => Promise<Payment>;
}

export interface AppStoreVerifier extends ReceiptVerifier {
  /** Resolves to `null` for a valid notification that does not concern a refund. */
  verifyNotification: (signedPayload: string) => Promise<RefundDecision | null>;
}

export interface GooglePlayVerifier extends ReceiptVerifier {
  /** Does nothing for a purchase that is already consumed or refunded. */
  consumePurchase: (receipt: string) => Promise<void>;
  /** Lists the refunds of the last 30 days. */
  listRefunds: () => Promise<RefundDecision[]>;
}

/** A platform that is not configured has no verifier. */
export interface ReceiptVerifiers {
  ios?: AppStoreVerifier;
  android?: GooglePlayVerifier;
}
