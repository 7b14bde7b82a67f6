import type { DatabaseTransaction } from '../../../database/connection.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { incrementCounterInTransaction, type RateLimit } from '../../../http/rateLimits.ts';
import { SECONDS_PER_DAY } from '../../../localTime.ts';
import { buildPendingCondition, type InvitationRow } from './invitationRows.ts';

/** Staff members and pending invitations together. */
export const MAX_STAFF_PER_STORE = 20;

export const OWNER_MAIL_LIMIT: RateLimit = { name: 'staffMailsByOwner', maxCount: 40, windowSeconds: SECONDS_PER_DAY };
export const RECIPIENT_MAIL_LIMIT: RateLimit = { name: 'staffMailsTo', maxCount: 10, windowSeconds: SECONDS_PER_DAY };

/** Lower than RECIPIENT_MAIL_LIMIT, so that one store cannot use up what other stores may send to an address. */
export const STORE_MAILS_PER_RECIPIENT = 3;

/** Call it with the store locked, after the invitation is written. */
export async function assertWithinStaffLimit(
  transaction: DatabaseTransaction,
  storeId: string,
  now: Date,
): Promise<void> {
  const invitations = transaction.selectFrom('staffInvitations').select('id').where('storeId', '=', storeId);
  const entries = await transaction
    .selectFrom('staffMembers')
    .select('id')
    .where('storeId', '=', storeId)
    .unionAll(invitations.where(buildPendingCondition(now)))
    .execute();
  if (entries.length > MAX_STAFF_PER_STORE) {
    throw new ApiError(
      'staff_limit_reached',
      `Store ${storeId} has ${MAX_STAFF_PER_STORE} staff members and pending invitations`,
    );
  }
}

/** The counters do not depend on the invitation's row, so revoking it and inviting again does not reset them. */
export async function consumeMailLimits(
  transaction: DatabaseTransaction,
  { user, now }: MemberContext,
  { storeId, email }: InvitationRow,
): Promise<void> {
  const storeLimit = {
    name: `staffMailsFrom.${storeId}`,
    maxCount: STORE_MAILS_PER_RECIPIENT,
    windowSeconds: SECONDS_PER_DAY,
  };
  const counters = [
    { rateLimit: OWNER_MAIL_LIMIT, key: user.id },
    { rateLimit: storeLimit, key: email },
    { rateLimit: RECIPIENT_MAIL_LIMIT, key: email },
  ];
  for (const { rateLimit, key } of counters) {
    if ((await incrementCounterInTransaction(transaction, rateLimit, key, now)) > rateLimit.maxCount) {
      // One error for all limits, because the recipient's counter tells how often other stores have invited them.
      throw new ApiError('invitation_limit_reached', 'A daily limit on staff invitations is reached');
    }
  }
}
