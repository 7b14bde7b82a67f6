import type { PackPrice, PurchaseResult } from '../../app/services/device/billing/billing';

export type PaymentStatus = Exclude<PurchaseResult['status'], 'unavailable'>;

export interface PaymentRequest {
  price: PackPrice;
  resolve: (status: PaymentStatus) => void;
}

let requestListener: ((request: PaymentRequest) => void) | undefined;

export function setPaymentRequestListener(listener: (request: PaymentRequest) => void): void {
  requestListener = listener;
}

/** Resolves to the outcome that the user selects on the payment sheet. */
export function requestPayment(price: PackPrice): Promise<PaymentStatus> {
  return new Promise(resolve => requestListener?.({ price, resolve }));
}
