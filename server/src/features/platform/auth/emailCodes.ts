import type { DatabaseTransaction } from '../../../database/connection.ts';
import type { EmailCodePurpose } from '../../../database/tables.js';
import type { Dependencies } from '../../../dependencies.ts';
import { computeSha256 } from '../../../hashing.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext, RequestContext } from '../../../http/context.ts';
import { generateDigitCode } from '../../../input/digitCodes.ts';
import { MS_PER_MINUTE } from '../../../localTime.ts';
import { MAX_ATTEMPT_COUNT } from './codeAttempts.ts';

export const CODE_DIGIT_COUNTS: Record<EmailCodePurpose, number> = { verify: 6, reset: 8 };
export const CODE_LIFETIME_MINUTES = 15;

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

/**
 * Runs `applyChange` in the transaction that deletes the code, or throws `code_invalid`.
 * Call it through a limit of codeAttempts.ts.
 */
export function redeemEmailCode(
  { database, now }: RequestContext,
  { email, purpose, code }: CodeAttempt,
  applyChange: (transaction: DatabaseTransaction, userId: string) => Promise<unknown>,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const { userId } = await transaction
      .selectFrom('users')
      .innerJoin('emailCodes', 'emailCodes.userId', 'users.id')
      .select('userId')
      .where('users.email', '=', email)
      .where('emailCodes.email', '=', email)
      .where('purpose', '=', purpose)
      .where('codeHash', '=', computeSha256(code))
      .where('expiresAt', '>', now)
      .forUpdate()
      .executeTakeFirstOrThrow(() => new ApiError('code_invalid', 'code is wrong, used or expired'));

    await transaction
      .deleteFrom('emailCodes')
      .where(eb => eb.and({ userId, purpose }))
      .execute();
    await applyChange(transaction, userId);
  });
}
