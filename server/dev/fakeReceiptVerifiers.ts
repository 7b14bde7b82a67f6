import { computeSha256 } from '../src/hashing.ts';
import { ApiError } from '../src/http/apiError.ts';
import type { Payment, ReceiptVerifiers } from '../src/integrations/receipts/receiptVerifiers.ts';

async function verifyReceipt(receipt: string): Promise<Payment> {
  const [, productId, buyerId, transactionId] = /^dev:(\w+):([\w-]+):([\w-]+)$/.exec(receipt) ?? [];
  if (!productId || !buyerId || !transactionId) {
    throw new ApiError(
      'receipt_invalid',
      'The development server accepts only a receipt of dev:<packId>:<userId>:<id>',
    );
  }
  const paymentRef = `fake:${computeSha256(transactionId)}`;
  return { paymentRef, state: 'paid', productId, quantity: 1, buyerId, isUnpaid: true, isSandbox: false };
}

/** They accept the receipts that the app's fake Billing makes. */
export const fakeReceiptVerifiers: ReceiptVerifiers = {
  ios: { verifyReceipt, verifyNotification: () => Promise.resolve(null) },
  android: { verifyReceipt, consumePurchase: () => Promise.resolve(), listRefunds: () => Promise.resolve([]) },
};
