import { androidpublisher, type androidpublisher_v3, type auth } from '@googleapis/androidpublisher';
import { z } from 'zod';

import { computeSha256 } from '../../hashing.ts';
import { ApiError } from '../../http/apiError.ts';
import type { GooglePlayVerifier, Payment, RefundDecision } from './receiptVerifiers.ts';

/** Shorter than the app's own timeout. The receipt queue and the job runner do the retrying. */
const TIMEOUT_MS = 10_000;

const PAYMENT_STATES: Record<number, Payment['state']> = { 0: 'paid', 1: 'revoked', 2: 'pending' };
const CONSUMED_STATE = 1;
const TEST_PURCHASE_TYPE = 0;

/** The token is another app's or product's, is unknown, or has expired. */
const REFUSED_TOKEN_STATUSES = [400, 404, 410];

const pathSegmentSchema = z.string().regex(/^[\w-][\w.-]*$/);
const receiptSchema = z.object({ productId: pathSegmentSchema, purchaseToken: pathSegmentSchema });

interface GooglePlayOptions {
  rootUrl: string;
  packageName: string;
  authClient: InstanceType<typeof auth.OAuth2>;
}

interface PurchaseKey {
  productId: string;
  token: string;
}

function parseReceipt(receipt: string): PurchaseKey {
  try {
    const { productId, purchaseToken } = receiptSchema.parse(JSON.parse(receipt));
    return { productId, token: purchaseToken };
  } catch {
    throw new ApiError('receipt_invalid', 'An android receipt must be JSON with productId and purchaseToken');
  }
}

function getPaymentRef(token: string): string {
  return `android:${computeSha256(token)}`;
}

function getPaymentState({ purchaseState }: androidpublisher_v3.Schema$ProductPurchase): Payment['state'] {
  return PAYMENT_STATES[purchaseState ?? -1] ?? 'pending';
}

/** Returns 0 for a request that received no response. */
function getHttpStatus(error: unknown): number {
  return error instanceof Error && 'status' in error && typeof error.status === 'number' ? error.status : 0;
}

/** `error` is not attached as the cause, because its message can quote a URL that contains the purchase token. */
function throwOutageError(error: unknown): never {
  throw new ApiError('service_unavailable', `A Google Play request failed with HTTP status ${getHttpStatus(error)}`);
}

export function createGooglePlayVerifier({ rootUrl, packageName, authClient }: GooglePlayOptions): GooglePlayVerifier {
  const { purchases } = androidpublisher({
    version: 'v3',
    rootUrl,
    auth: authClient,
    timeout: TIMEOUT_MS,
    retry: false,
  });

  async function fetchPurchase(key: PurchaseKey): Promise<androidpublisher_v3.Schema$ProductPurchase> {
    // Google answers a revoked key with 400 too, and that must not be taken for an invalid receipt.
    await authClient.getAccessToken().catch((cause: unknown) => {
      throw new ApiError('service_unavailable', 'The Google Play service account cannot authenticate', { cause });
    });

    try {
      const { data: purchase } = await purchases.products.get({ packageName, ...key });
      return purchase;
    } catch (error) {
      const status = getHttpStatus(error);
      if (REFUSED_TOKEN_STATUSES.includes(status)) {
        throw new ApiError('receipt_invalid', `Google Play refused purchaseToken with HTTP status ${status}`);
      }
      return throwOutageError(error);
    }
  }

  async function verifyReceipt(receipt: string): Promise<Payment> {
    const key = parseReceipt(receipt);
    const purchase = await fetchPurchase(key);
    return {
      paymentRef: getPaymentRef(key.token),
      state: getPaymentState(purchase),
      productId: purchase.productId ?? key.productId,
      quantity: purchase.quantity ?? 1,
      buyerId: purchase.obfuscatedExternalAccountId ?? null,
      isUnpaid: typeof purchase.purchaseType === 'number',
      isSandbox: purchase.purchaseType === TEST_PURCHASE_TYPE,
    };
  }

  async function consumePurchase(receipt: string): Promise<void> {
    const key = parseReceipt(receipt);
    const purchase = await fetchPurchase(key);
    if (getPaymentState(purchase) === 'paid' && purchase.consumptionState !== CONSUMED_STATE) {
      await purchases.products.consume({ packageName, ...key }).catch(throwOutageError);
    }
  }

  async function listRefunds(): Promise<RefundDecision[]> {
    const refunds: RefundDecision[] = [];
    let pageToken: string | undefined;
    do {
      const { data: page } = await purchases.voidedpurchases.list({ packageName, token: pageToken });
      for (const { purchaseToken, voidedTimeMillis } of page.voidedPurchases ?? []) {
        if (purchaseToken) {
          const decidedAt = new Date(Number(voidedTimeMillis));
          refunds.push({ paymentRef: getPaymentRef(purchaseToken), refundedFraction: 1, decidedAt });
        }
      }
      pageToken = page.tokenPagination?.nextPageToken ?? undefined;
    } while (pageToken);
    return refunds;
  }

  return { verifyReceipt, consumePurchase, listRefunds };
}
