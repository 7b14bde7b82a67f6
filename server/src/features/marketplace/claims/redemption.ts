import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { getOfferResponse } from '../offers/offerResponses.ts';
import { getStoreForAction } from '../stores/storeRows.ts';
import { selectClaims, toClaimResponse } from './claimResponse.ts';
import type { Claim } from './schemas.ts';

export async function lookUpClaim(context: MemberContext, storeId: string, code: string): Promise<Claim> {
  await getStoreForAction(context.database, storeId, context.actor, 'redeem');
  const claim = await selectClaims(context)
    .where('claims.storeId', '=', storeId)
    .where('claims.code', '=', code)
    .executeTakeFirstOrThrow(() => new ApiError('claim_unknown', `Store ${storeId} has no claim with this code`));
  return toClaimResponse(claim, await getOfferResponse(context, claim.offerId));
}

export async function redeemClaim(
  context: MemberContext,
  storeId: string,
  code: string,
  idempotencyKey: string | null = null,
): Promise<Claim> {
  const claim = await lookUpClaim(context, storeId, code);
  if (claim.status === 'expired') {
    throw new ApiError('claim_expired', `Claim ${claim.id} expired at ${claim.offer.endsAt.toISOString()}`);
  }

  // Of several concurrent redemptions, only the first still finds redeemedAt unset. A null key equals no stored key.
  const { redeemedAt } = await context.database
    .updateTable('claims')
    .set(eb => ({ redeemedAt: eb.fn.coalesce('redeemedAt', eb.val(context.now)), redemptionKey: idempotencyKey }))
    .where('id', '=', claim.id)
    .where(eb => eb('redeemedAt', 'is', null).or('redemptionKey', '=', idempotencyKey))
    .returning('redeemedAt')
    .executeTakeFirstOrThrow(
      () => new ApiError('claim_already_redeemed', `Claim ${claim.id} has already been redeemed`),
    );
  return toClaimResponse({ ...claim, status: 'redeemed', redeemedAt }, claim.offer);
}
