import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { getOfferResponse } from '../offers/offerResponses.ts';
import { incrementDailyCount } from '../stores/dailyCounts.ts';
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

  const redeemedAt = await context.database.transaction().execute(async transaction => {
    // Of several concurrent redemptions, only the first still finds redeemedAt unset. A null key equals no stored key.
    const lockedClaim = await transaction
      .updateTable('claims')
      .set({ redemptionKey: idempotencyKey })
      .where('id', '=', claim.id)
      .where(eb => eb('redeemedAt', 'is', null).or('redemptionKey', '=', idempotencyKey))
      .returning('redeemedAt')
      .executeTakeFirstOrThrow(
        () => new ApiError('claim_already_redeemed', `Claim ${claim.id} has already been redeemed`),
      );
    if (lockedClaim.redeemedAt === null) {
      await transaction.updateTable('claims').set({ redeemedAt: context.now }).where('id', '=', claim.id).execute();
      await incrementDailyCount(transaction, claim.offer.store, 'redemptions', context.now);
    }
    return lockedClaim.redeemedAt ?? context.now;
  });
  return toClaimResponse({ ...claim, status: 'redeemed', redeemedAt }, claim.offer);
}
