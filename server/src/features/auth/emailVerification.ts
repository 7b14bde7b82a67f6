import { ApiError } from '../../http/apiError.ts';
import type { MemberContext } from '../../http/context.ts';
import { consumeRateLimit } from '../../http/rateLimits.ts';
import { getUser } from '../users/profile.ts';
import type { User } from '../users/schemas.ts';
import { CODE_MAIL_LIMIT, enqueueCodeMail } from './codeMailJob.ts';
import { redeemEmailCode } from './emailCodes.ts';

export async function verifyEmail(context: MemberContext, code: string): Promise<User> {
  await redeemEmailCode(context, { email: context.user.email, purpose: 'verify', code }, (transaction, userId) =>
    transaction.updateTable('users').set({ emailVerified: true }).where('id', '=', userId).execute(),
  );
  return getUser(context.database, context.user.id);
}

export async function resendVerificationCode(context: MemberContext): Promise<void> {
  const { database, user } = context;
  if (user.emailVerified) {
    throw new ApiError('email_already_verified', 'emailVerified is already true');
  }
  await consumeRateLimit(context, CODE_MAIL_LIMIT, user.email);
  await enqueueCodeMail(database, user.id, 'verify');
}
