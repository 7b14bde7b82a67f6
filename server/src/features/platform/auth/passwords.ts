import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';

import { createFieldError } from '../../../http/apiError.ts';
import type { MemberContext, RequestContext } from '../../../http/context.ts';
import { consumeRateLimit, type RateLimit } from '../../../http/rateLimits.ts';
import { buildClientEmailKey, limitResetAttempts, restartResetAttempts } from './codeAttempts.ts';
import { CODE_MAIL_LIMIT, enqueueCodeMail } from './codeMailJob.ts';
import { redeemEmailCode } from './emailCodes.ts';
import type { ChangePasswordInput, ResetPasswordInput } from './schemas.ts';
import { clearFailedSignIns } from './sessions.ts';
import { transferUnverifiedAccount } from './unverifiedAccounts.ts';

// A recipient has a limit for each IP address's first request and another for the rest, so that repeated requests from
// elsewhere cannot use up the owner's first mail. Both are needed, because each mail allows more guesses.
const FIRST_RESET_MAIL_LIMIT: RateLimit = { ...CODE_MAIL_LIMIT, name: 'firstResetMails', maxCount: 10 };
const REPEATED_RESET_MAIL_LIMIT: RateLimit = { ...CODE_MAIL_LIMIT, name: 'repeatedResetMails' };

/** Responds, and counts towards the limits, in the same way whether or not `email` has an account. */
export async function requestPasswordReset(context: RequestContext, email: string): Promise<void> {
  const requestCount = await consumeRateLimit(context, CODE_MAIL_LIMIT, buildClientEmailKey(context, email));
  await consumeRateLimit(context, requestCount === 1 ? FIRST_RESET_MAIL_LIMIT : REPEATED_RESET_MAIL_LIMIT, email);
  await restartResetAttempts(context, email);

  const user = await context.database.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  if (user) {
    await enqueueCodeMail(context.database, user.id, 'reset');
  }
}

export async function resetPassword(
  context: RequestContext,
  { email, code, password }: ResetPasswordInput,
): Promise<void> {
  await limitResetAttempts(context, email, () =>
    redeemEmailCode(context, { email, purpose: 'reset', code }, async (transaction, userId) => {
      const passwordHash = await hashPassword(password);
      await transferUnverifiedAccount(transaction, userId);
      await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
      await transaction.deleteFrom('authTokens').where('userId', '=', userId).execute();
    }),
  );
  await clearFailedSignIns(context, email);
}

export function changePassword(
  { database, user }: MemberContext,
  { currentPassword, newPassword }: ChangePasswordInput,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    // The row lock stops this change from overwriting a concurrent reset.
    const { passwordHash: currentHash } = await transaction
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', user.id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (!currentHash || !(await verifyPassword(currentHash, currentPassword))) {
      throw createFieldError('currentPassword', 'password_incorrect', 'currentPassword does not match the account');
    }

    const passwordHash = await hashPassword(newPassword);
    await transaction.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    await transaction.deleteFrom('authTokens').where('userId', '=', user.id).where('id', '!=', user.tokenId).execute();
  });
}
