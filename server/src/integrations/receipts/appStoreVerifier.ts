import {
  Environment,
  type JWSTransactionDecodedPayload,
  NotificationTypeV2,
  SignedDataVerifier,
  Type,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';

import { ApiError } from '../../http/apiError.ts';
import type { AppStoreVerifier, Payment, RefundDecision } from './receiptVerifiers.ts';

/** `revocationPercentage` is in thousandths of a percent. */
const FULL_REVOCATION = 100_000;

/** A Sandbox notification can lack `appAppleId`, which a Production verifier checks before the environment. */
const SANDBOX_CANDIDATE_STATUSES = [VerificationStatus.INVALID_ENVIRONMENT, VerificationStatus.INVALID_APP_IDENTIFIER];

interface AppStoreOptions {
  /** In PEM format. */
  rootCertificate: string;
  enablesOcsp: boolean;
  bundleId: string;
  appAppleId: number;
}

function throwAsApiError(error: unknown): never {
  if (!(error instanceof VerificationException)) {
    throw error;
  }
  if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
    throw new ApiError('service_unavailable', "Apple's OCSP responder is unreachable", { cause: error.cause });
  }
  throw new ApiError('receipt_invalid', `App Store verification failed with ${VerificationStatus[error.status]}`);
}

function getPaymentRef({ environment, transactionId }: JWSTransactionDecodedPayload): string {
  return `ios:${environment}:${transactionId}`;
}

export function createAppStoreVerifier(options: AppStoreOptions): AppStoreVerifier {
  const { enablesOcsp, bundleId, appAppleId } = options;
  const roots = [Buffer.from(options.rootCertificate)];
  // App Review buys in the Sandbox. The other two environments have no verifier, because theirs would skip signatures.
  const productionVerifier = new SignedDataVerifier(roots, enablesOcsp, Environment.PRODUCTION, bundleId, appAppleId);
  const sandboxVerifier = new SignedDataVerifier(roots, enablesOcsp, Environment.SANDBOX, bundleId);

  function decodeSignedData<Payload>(decodeWith: (verifier: SignedDataVerifier) => Promise<Payload>): Promise<Payload> {
    return decodeWith(productionVerifier)
      .catch((error: unknown) => {
        if (error instanceof VerificationException && SANDBOX_CANDIDATE_STATUSES.includes(error.status)) {
          return decodeWith(sandboxVerifier);
        }
        throw error;
      })
      .catch(throwAsApiError);
  }

  function decodeTransaction(signedTransaction: string): Promise<JWSTransactionDecodedPayload> {
    return decodeSignedData(verifier => verifier.verifyAndDecodeTransaction(signedTransaction));
  }

  async function verifyReceipt(receipt: string): Promise<Payment> {
    const transaction = await decodeTransaction(receipt);
    if (transaction.type !== Type.CONSUMABLE || !transaction.productId || !transaction.transactionId) {
      throw new ApiError('receipt_invalid', 'The receipt is not the transaction of a consumable product');
    }
    return {
      paymentRef: getPaymentRef(transaction),
      state: transaction.revocationDate === undefined ? 'paid' : 'revoked',
      productId: transaction.productId,
      quantity: transaction.quantity ?? 1,
      buyerId: transaction.appAccountToken?.toLowerCase() ?? null,
      purchasedAt: transaction.purchaseDate === undefined ? undefined : new Date(transaction.purchaseDate),
      isUnpaid: transaction.environment === Environment.SANDBOX,
      isSandbox: transaction.environment === Environment.SANDBOX,
    };
  }

  async function verifyNotification(signedPayload: string): Promise<RefundDecision | null> {
    const { notificationType, signedDate, data } = await decodeSignedData(verifier =>
      verifier.verifyAndDecodeNotification(signedPayload),
    );
    const isRefund = notificationType === NotificationTypeV2.REFUND;
    const isReversal = notificationType === NotificationTypeV2.REFUND_REVERSED;
    if (!isRefund && !isReversal) {
      return null;
    }
    if (!data?.signedTransactionInfo || signedDate === undefined) {
      throw new ApiError('receipt_invalid', 'The notification lacks signedTransactionInfo or signedDate');
    }

    const transaction = await decodeTransaction(data.signedTransactionInfo);
    return {
      paymentRef: getPaymentRef(transaction),
      refundedFraction: isRefund ? (transaction.revocationPercentage ?? FULL_REVOCATION) / FULL_REVOCATION : 0,
      decidedAt: new Date(signedDate),
    };
  }

  return { verifyReceipt, verifyNotification };
}
