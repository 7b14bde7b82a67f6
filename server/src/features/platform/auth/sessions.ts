import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';

import type { Database } from '../../../database/connection.ts';
import { ApiError } from '../../../http/apiError.ts';
import { issueBearerToken } from '../../../http/authentication.ts';
import type { MemberContext, RequestContext } from '../../../http/context.ts';
import { clearRateLimit, consumeRateLimit, limitFailedAttempts, type RateLimit } from '../../../http/rateLimits.ts';
import { getUser } from '../users/profile.ts';
import { buildClientEmailKey } from './codeAttempts.ts';
import { CODE_MAIL_LIMIT, enqueueCodeMail } from './codeMailJob.ts';
import { assertEmailAvailable, createEmailTakenError } from './emailVerification.ts';
import type { Session, SignInInput, SignUpInput } from './schemas.ts';

const SIGN_UP_LIMIT: RateLimit = { name: 'signUps', maxCount: 100, windowSeconds: 60 * 60 };
const FAILED_SIGN_IN_LIMIT: RateLimit = { name: 'failedSignIns', maxCount: 10, windowSeconds: 15 * 60 };
const IP_FAILED_SIGN_IN_LIMIT: RateLimit = { name: 'ipFailedSignIns', maxCount: 100, windowSeconds: 15 * 60 };

export async function createSession(database: Database, userId: string, now: Date): Promise<Session> {
  return { token: await issueBearerToken(database, userId, now), user: await getUser(database, userId) };
}

export async function signUp(
  context: RequestContext,
  { password, profileCity, ...profile }: SignUpInput,
): Promise<Session> {
  await consumeRateLimit(context, SIGN_UP_LIMIT, context.clientIp);
  await assertEmailAvailable(context.database, profile.email);
  await consumeRateLimit(context, CODE_MAIL_LIMIT, profile.email);
  const passwordHash = await hashPassword(password);

  return context.database.transaction().execute(async transaction => {
    const { id: userId } = await transaction
      .insertInto('users')
      .values({ ...profile, ...profileCity, passwordHash, createdAt: context.now })
      .onConflict(conflict => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => createEmailTakenError());

    await enqueueCodeMail(transaction, userId, 'verify');
    return createSession(transaction, userId, context.now);
  });
}

function createCredentialsError(): ApiError {
  return new ApiError('credentials_invalid', 'email and password match no account');
}

/** Returns the stored hash that `password` matches. */
async function verifyCredentials(database: Database, { email, password }: SignInInput): Promise<string> {
  const user = await database.selectFrom('users').select('passwordHash').where('email', '=', email).executeTakeFirst();

  if (!user?.passwordHash) {
    // Hashing takes as long as verifying, so the response time does not reveal whether the account exists.
    await hashPassword(password);
  } else if (await verifyPassword(user.passwordHash, password)) {
    return user.passwordHash;
  }
  throw createCredentialsError();
}

export function clearFailedSignIns(context: RequestContext, email: string): Promise<void> {
  return clearRateLimit(context, FAILED_SIGN_IN_LIMIT, buildClientEmailKey(context, email));
}

export async function signIn(context: RequestContext, credentials: SignInInput): Promise<Session> {
  const { email } = credentials;
  const passwordHash = await limitFailedAttempts(context, IP_FAILED_SIGN_IN_LIMIT, context.clientIp, () =>
    limitFailedAttempts(context, FAILED_SIGN_IN_LIMIT, buildClientEmailKey(context, email), () =>
      verifyCredentials(context.database, credentials),
    ),
  );

  return context.database.transaction().execute(async transaction => {
    // Read again under a lock, so that no token for the old password survives a concurrent reset.
    const { id: userId } = await transaction
      .selectFrom('users')
      .select('id')
      .where(eb => eb.and({ email, passwordHash }))
      .forShare()
      .executeTakeFirstOrThrow(() => createCredentialsError());
    return createSession(transaction, userId, context.now);
  });
}

export async function signOut({ database, user }: MemberContext): Promise<void> {
  await database.deleteFrom('authTokens').where('id', '=', user.tokenId).execute();
}
