import { ApiError } from '../../../http/apiError.ts';
import type { ReceiptVerifiers } from '../../../integrations/receipts/receiptVerifiers.ts';
import { type BillingPlatform, billingPlatformSchema } from './schemas.ts';

export function listConfiguredPlatforms(verifiers: ReceiptVerifiers): BillingPlatform[] {
  return billingPlatformSchema.options.filter(platform => verifiers[platform]);
}

export function getVerifier<Platform extends BillingPlatform>(
  verifiers: ReceiptVerifiers,
  platform: Platform,
): NonNullable<ReceiptVerifiers[Platform]> {
  const verifier = verifiers[platform];
  if (!verifier) {
    throw new ApiError('purchases_unavailable', `The server has no store credentials for platform ${platform}`);
  }
  return verifier;
}

/** Without `platform`, any configured platform is enough. */
export function assertPurchasesAvailable(verifiers: ReceiptVerifiers, platform?: BillingPlatform): void {
  if (platform) {
    getVerifier(verifiers, platform);
  } else if (listConfiguredPlatforms(verifiers).length === 0) {
    throw new ApiError('purchases_unavailable', 'The server has no store credentials for any platform');
  }
}
