import type { ApiClient } from '../../../services/api/apiClient';
import { hasErrorCode } from '../../../services/api/apiError';
import type { ApiInput, Schemas } from '../../../services/api/apiTypes';

export interface Redemption {
  /** 'redeemed' means that an earlier request redeemed the code. */
  outcome: 'accepted' | 'redeemed' | 'expired';
  claim: Schemas['Claim'];
}

/** Resolves for a used or an expired code too, so that the owner sees what it was for. */
export async function redeemCode(
  api: ApiClient,
  { path, body, header }: ApiInput<'post', '/stores/{id}/redemptions'>,
): Promise<Redemption> {
  try {
    return { outcome: 'accepted', claim: await api.post('/stores/{id}/redemptions', { path, body, header }) };
  } catch (error) {
    const isExpired = hasErrorCode(error, 'claim_expired');
    if (!isExpired && !hasErrorCode(error, 'claim_already_redeemed')) {
      throw error;
    }
    return {
      outcome: isExpired ? 'expired' : 'redeemed',
      claim: await api.post('/stores/{id}/claims/lookup', { path, body }),
    };
  }
}
