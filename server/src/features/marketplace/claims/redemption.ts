import { runInTransaction } from '../../../database/transactions.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { limitFailedAttempts, type RateLimit } from '../../../http/rateLimits.ts';
import { incrementDailyCount } from '../stores/dailyCounts.ts';
import { getStoreForAction } from '../stores/storeRows.ts';
import type { ClaimRow } from './claimedOffer.ts';
import { getClaimResponse, selectClaims } from './claimResponse.ts';
import type { Claim } from './schemas.ts';

const UNKNOWN_CODE_LIMIT: RateLimit = { name: 'unknownClaimCodes', maxCount: 20, windowSeconds: 15 * 60 };

const ERROR_CODES_BY_STATUS = {
  redeemed: 'claim_already_redeemed',
  expired: 'claim_expired',
  cancelled: 'claim_cancelled',
} as const;

/** Staff can hold a claim from before they joined, which only a colleague may redeem. */
async function getClaimRow(context: MemberContext, storeId: string, code: string): Promise<ClaimRow> {
  const claim = await selectClaims(context)
    .where('claims.storeId', '=', storeId)
    .where('claims.code', '=', code)
    .executeTakeFirstOrThrow(() => new ApiError('claim_unknown', `Store ${storeId} has no claim with this code`));
  if (claim.userId === context.user.id) {
    throw new ApiError('own_claim', `Claim ${claim.id} belongs to the caller`);
  }
  return claim;
}

/** Lookups and redemptions share one limit on unknown codes, so neither is a cheaper way to guess one. */
function getClaimRowWithinLimit(context: MemberContext, storeId: string, code: string): Promise<ClaimRow> {
  return limitFailedAttempts(context, UNKNOWN_CODE_LIMIT, context.user.id, () => getClaimRow(context, storeId, code));
}

function assertRedeemable({ id, status, startsAt }: ClaimRow, now: Date): void {
  if (status !== 'active') {
    throw new ApiError(ERROR_CODES_BY_STATUS[status], `Claim ${id} has the status ${status}`);
  }
  if (now < startsAt) {
    throw new ApiError('claim_not_started', `Claim ${id} starts at ${startsAt.toISOString()}`);
  }
}

export async function lookUpClaim(context: MemberContext, storeId: string, code: string): Promise<Claim> {
  await getStoreForAction(context.database, storeId, context.actor, 'redeem');
  return getClaimResponse(context, await getClaimRowWithinLimit(context, storeId, code));
}

export async function redeemClaim(
  context: MemberContext,
  storeId: string,
  code: string,
  idempotencyKey?: string,
): Promise<Claim> {
  const { database, actor, now } = context;
  const store = await getStoreForAction(database, storeId, actor, 'redeem');
  const { id: claimId } = await getClaimRowWithinLimit(context, storeId, code);

  await runInTransaction(database, async transaction => {
    // The store comes first, as in cancelOpenClaims, because counting the redemption locks it too.
    await transaction.selectFrom('stores').select('id').where('id', '=', storeId).forKeyShare().execute();
    await transaction.selectFrom('claims').select('id').where('id', '=', claimId).forNoKeyUpdate().execute();

    const claim = await getClaimRow({ ...context, database: transaction }, storeId, code);
    const isRetry = claim.redemptionKey === idempotencyKey;
    if (!isRetry) {
      assertRedeemable(claim, now);
      await transaction
        .updateTable('claims')
        .set({ redeemedAt: now, redemptionKey: idempotencyKey })
        .where('id', '=', claim.id)
        .execute();
      await incrementDailyCount(transaction, store, 'redemptions', now);
    }
  });
  return getClaimResponse(context, await getClaimRow(context, storeId, code));
}
