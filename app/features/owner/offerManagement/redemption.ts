import type { ApiClient } from '../../../services/api/apiClient';
import { type ApiErrorCode, hasErrorCode } from '../../../services/api/apiError';
import type { Schemas } from '../../../services/api/apiTypes';
import { findRecentAttemptKey } from './redemptionAttempt';

export interface Redemption {
  /** 'valid' awaits the confirmation, 'accepted' follows it, and 'redeemed' means that another request came first. */
  state: 'valid' | 'accepted' | 'redeemed' | 'expired' | 'cancelled' | 'scheduled';
  claim: Schemas['Claim'];
}

const REFUSAL_CODES: ApiErrorCode[] = ['claim_already_redeemed', 'claim_expired', 'claim_cancelled'];

function getClaimState({ status, offer }: Schemas['Claim']): Redemption['state'] {
  if (status !== 'active') {
    return status;
  }
  return offer.state === 'scheduled' && Date.now() < Date.parse(offer.startsAt) ? 'scheduled' : 'valid';
}

async function lookUpClaim(api: ApiClient, storeId: string, code: string): Promise<Redemption> {
  const claim = await api.post('/stores/{id}/claims/lookup', { path: { id: storeId }, body: { code } });
  return { state: getClaimState(claim), claim };
}

/** Also resolves for a claim that was used, has expired or was cancelled since it was checked. */
export async function redeemClaim(
  api: ApiClient,
  claim: Schemas['Claim'],
  idempotencyKey: string,
): Promise<Redemption> {
  const { code, offer } = claim;
  const header = { 'idempotency-key': idempotencyKey };
  try {
    const path = { id: offer.storeId };
    return { state: 'accepted', claim: await api.post('/stores/{id}/redemptions', { path, header, body: { code } }) };
  } catch (error) {
    if (!REFUSAL_CODES.some(errorCode => hasErrorCode(error, errorCode))) {
      throw error;
    }
    return lookUpClaim(api, offer.storeId, code);
  }
}

/** Redeems nothing: it repeats a confirmation only for a claim that is already redeemed, to learn by whom. */
export async function checkCode(api: ApiClient, userId: string, storeId: string, code: string): Promise<Redemption> {
  const redemption = await lookUpClaim(api, storeId, code);
  const attemptKey = redemption.state === 'redeemed' && (await findRecentAttemptKey(userId, redemption.claim.id));
  return attemptKey ? redeemClaim(api, redemption.claim, attemptKey) : redemption;
}

/** An unpublished store does not exist for a member who has no role in it. */
export function isAccessDenied(error: unknown): boolean {
  return hasErrorCode(error, 'forbidden') || hasErrorCode(error, 'not_found');
}
