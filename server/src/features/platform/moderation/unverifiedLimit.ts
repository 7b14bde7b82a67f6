import type { DatabaseTransaction } from '../../../database/connection.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { incrementCounterInTransaction, type RateLimit } from '../../../http/rateLimits.ts';
import { SECONDS_PER_DAY } from '../../../localTime.ts';

const UNVERIFIED_LIMIT: RateLimit = { name: 'unverifiedWrites', maxCount: 5, windowSeconds: SECONDS_PER_DAY };

/** Counts an unverified member's new rating or claim. `subjectId` is the id of the listing or the offer. */
export async function consumeUnverifiedLimit(
  transaction: DatabaseTransaction,
  { user, clientIp, now }: MemberContext,
  subjectId: string,
): Promise<void> {
  if (user.emailVerified) {
    return;
  }
  const count = await incrementCounterInTransaction(transaction, UNVERIFIED_LIMIT, `${subjectId} ${clientIp}`, now);
  if (count > UNVERIFIED_LIMIT.maxCount) {
    throw new ApiError(
      'email_unverified',
      `Unverified accounts at this IP address have reached the daily limit for ${subjectId}`,
    );
  }
}
