import type { ApiClient } from '../../../services/api/apiClient';
import { hasErrorCode } from '../../../services/api/apiError';
import type { ApiInput, Schemas } from '../../../services/api/apiTypes';

export interface Redemption {
  /** 'redeemed' means that an earlier request redeemed the code. */
  outcome: 'accepted' | 'redeemed' | 'expired' | 'cancelled';
  claim: Schemas['Claim'];
}

const REFUSALS = [
  { errorCode: 'claim_already_redeemed', outcome: 'redeemed' },
  { errorCode: 'claim_expired', outcome: 'expired' },
  { errorCode: 'claim_cancelled', outcome: 'cancelled' },
] as const;

/** Resolves for a used, expired or cancelled code too, so that the owner sees what it was for. */
export async function redeemCode(
  api: ApiClient,
  { path, body, header }: ApiInput<'post', '/stores/{id}/redemptions'>,
): Promise<Redemption> {
  try {
    return { outcome: 'accepted', claim: await api.post('/stores/{id}/redemptions', { path, body, header }) };
  } catch (error) {
    const refusal = REFUSALS.find(({ errorCode }) => hasErrorCode(error, errorCode));
    if (!refusal) {
      throw error;
    }
    return {
      outcome: refusal.outcome,
      claim: await api.post('/stores/{id}/claims/lookup', { path, body }),
    };
  }
}
