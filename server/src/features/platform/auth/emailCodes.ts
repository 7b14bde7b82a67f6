import type { DatabaseTransaction } from '../../../database/connection.ts';
import type { EmailCodePurpose } from '../../../database/tables.js';
import type { Dependencies } from '../../../dependencies.ts';
import { computeSha256 } from '../../../hashing.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext, RequestContext } from '../../../http/context.ts';
import { limitFailedAttempts, type RateLimit } from '../../../http/rateLimits.ts';
import { generateDigitCode } from '../../../input/digitCodes.ts';
import { MS_PER_MINUTE } from '../../../localTime.ts';

export const CODE_DIGIT_COUNTS: Record<EmailCodePurpose, number> = { verify: 6, reset: 8 };
export const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;

const ACCOUNT_WRONG_CODE_LIMIT: RateLimit = { name: 'accountWrongCodes', maxCount: 10, windowSeconds: 24 * 60 * 60 };
const IP_WRONG_CODE_LIMIT: RateLimit = { name: 'ipWrongCodes', maxCount: 50, windowSeconds: 24 * 60 * 60 };

interface CodeAttempt {
  email: string;
  purpose: EmailCodePurpose;
  code: string;
}

function computeExpiry(issuedAt: Date): Date {
  return new Date(issuedAt.getTime() + CODE_LIFETIME_MINUTES * MS_PER_MINUTE);
}

/** Returns a new code for `recipient`, which replaces the previous one of the same `purpose`. */
export async function issueEmailCode(
  { database, getCurrentTime }: Dependencies,
  recipient: { id: string; email: string },
  purpose: EmailCodePurpose,
): Promise<string> {
  const code = generateDigitCode(CODE_DIGIT_COUNTS[purpose]);
  const columns = {
    email: recipient.email,
    codeHash: computeSha256(code),
    attemptCount: 0,
    expiresAt: computeExpiry(getCurrentTime()),
  };

  await database
    .insertInto('emailCodes')
    .values({ userId: recipient.id, purpose, ...columns })
    .onConflict(conflict => conflict.columns(['userId', 'purpose']).doUpdateSet(columns))
    .execute();
  return code;
}

/** Counts the code of a recent sign-up as valid, because its job may not have issued it yet. */
export async function hasValidVerificationCode({ database, user, now }: MemberContext): Promise<boolean> {
  const { createdAt, expiresAt, attemptCount } = await database
    .selectFrom('users')
    .leftJoin('emailCodes', join => join.onRef('userId', '=', 'users.id').on('purpose', '=', 'verify'))
    .select(['createdAt', 'expiresAt', 'attemptCount'])
    .where('users.id', '=', user.id)
    .executeTakeFirstOrThrow();

  return (expiresAt ?? computeExpiry(createdAt)) > now && (attemptCount ?? 0) < MAX_ATTEMPT_COUNT;
}

/** Deletes the code and returns its user's id if `attempt` matches it; otherwise counts the attempt and returns `null`. */
async function consumeCode(transaction: DatabaseTransaction, attempt: CodeAttempt, now: Date): Promise<string | null> {
  const storedCode = await transaction
    .selectFrom('users')
    .innerJoin('emailCodes', 'emailCodes.userId', 'users.id')
    .select(['userId', 'codeHash'])
    .where('users.email', '=', attempt.email)
    .where('emailCodes.email', '=', attempt.email)
    .where('purpose', '=', attempt.purpose)
    .where('expiresAt', '>', now)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .forUpdate()
    .executeTakeFirst();
  if (!storedCode) {
    return null;
  }

  const primaryKey = { userId: storedCode.userId, purpose: attempt.purpose };
  if (storedCode.codeHash !== computeSha256(attempt.code)) {
    await transaction
      .updateTable('emailCodes')
      .set(eb => ({ attemptCount: eb('attemptCount', '+', 1) }))
      .where(eb => eb.and(primaryKey))
      .execute();
    return null;
  }

  await transaction
    .deleteFrom('emailCodes')
    .where(eb => eb.and(primaryKey))
    .execute();
  return storedCode.userId;
}

/** Runs `applyChange` in the transaction that consumes the code, or throws `code_invalid`. */
export async function redeemEmailCode(
  context: RequestContext,
  attempt: CodeAttempt,
  applyChange: (transaction: DatabaseTransaction, userId: string) => Promise<unknown>,
): Promise<void> {
  async function checkCode(): Promise<void> {
    const isAccepted = await context.database.transaction().execute(async transaction => {
      const userId = await consumeCode(transaction, attempt, context.now);
      if (userId) {
        await applyChange(transaction, userId);
      }
      return userId !== null;
    });

    // Thrown after the commit, so that the incremented attemptCount is not rolled back.
    if (!isAccepted) {
      throw new ApiError('code_invalid', `code is wrong, used, expired or past its ${MAX_ATTEMPT_COUNT} attempts`);
    }
  }

  await limitFailedAttempts(context, IP_WRONG_CODE_LIMIT, context.clientIp, () =>
    limitFailedAttempts(context, ACCOUNT_WRONG_CODE_LIMIT, attempt.email, checkCode),
  );
}
