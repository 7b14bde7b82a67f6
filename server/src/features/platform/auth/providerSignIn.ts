import type { DatabaseTransaction } from '../../../database/connection.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { RequestContext } from '../../../http/context.ts';
import { cleanText } from '../../../input/text.ts';
import type { Identity } from '../../../integrations/identity/idTokens.ts';
import { displayNameSchema, type Language, MAX_DISPLAY_NAME_LENGTH } from '../users/schemas.ts';
import { assertEmailNotSuspended } from '../users/suspension.ts';
import { enqueueCodeMail } from './codeMailJob.ts';
import { createEmailTakenError } from './emailVerification.ts';
import type { InitialProfile, Session } from './schemas.ts';
import { createSession } from './sessions.ts';
import { transferUnverifiedAccount } from './unverifiedAccounts.ts';

/** A name is public, so none is derived from the address. */
const DEFAULT_DISPLAY_NAMES: Record<Language, string> = { ar: 'عضو في قريب', en: 'Qareeb member' };

/** Truncates a long name, because the person has no form in which to correct it. */
function parseDisplayName({ displayName = '' }: Identity): string | undefined {
  return displayNameSchema.safeParse([...cleanText(displayName)].slice(0, MAX_DISPLAY_NAME_LENGTH).join('')).data;
}

async function findLinkedUserId(
  transaction: DatabaseTransaction,
  { provider, subject }: Identity,
): Promise<string | undefined> {
  const link = await transaction
    .selectFrom('identities')
    .select('userId')
    .where(eb => eb.and({ provider, subject }))
    .forUpdate()
    .executeTakeFirst();
  return link?.userId;
}

/** Returns the id of the account that has the address of `identity`, which it creates if there is none. */
async function findOrCreateUser(
  transaction: DatabaseTransaction,
  identity: Identity,
  { language, profileCity }: InitialProfile,
  now: Date,
): Promise<string> {
  const { provider: authProvider, email, isEmailVerified } = identity;
  const displayName = parseDisplayName(identity);
  if (!email) {
    throw new ApiError('identity_token_invalid', 'idToken has no email claim, which a first sign-in requires');
  }

  const newUser = await transaction
    .insertInto('users')
    .values({
      email,
      emailVerified: isEmailVerified,
      displayName: displayName ?? DEFAULT_DISPLAY_NAMES[language],
      authProvider,
      language,
      ...profileCity,
      createdAt: now,
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (newUser) {
    await assertEmailNotSuspended(transaction, email);
    if (!isEmailVerified) {
      await enqueueCodeMail(transaction, newUser.id, 'verify');
    }
    return newUser.id;
  }

  if (!isEmailVerified) {
    throw createEmailTakenError();
  }
  const existingUser = await transaction
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  await transferUnverifiedAccount(transaction, existingUser.id, { authProvider, displayName });
  return existingUser.id;
}

export async function signInWithProvider<Credential>(
  { database, now }: RequestContext,
  verifier: { verifyCredential: (credential: Credential) => Promise<Identity> } | undefined,
  input: NoInfer<Credential> & InitialProfile,
): Promise<Session> {
  if (!verifier) {
    throw new ApiError('service_unavailable', 'The identity provider is not configured on this server');
  }
  const identity = await verifier.verifyCredential(input);
  const { provider, subject, appleRefreshToken = null, appleClientId = null } = identity;

  return database.transaction().execute(async transaction => {
    const userId =
      (await findLinkedUserId(transaction, identity)) ?? (await findOrCreateUser(transaction, identity, input, now));
    await transaction
      .insertInto('identities')
      .values({ provider, subject, userId, appleRefreshToken, appleClientId })
      .onConflict(conflict =>
        conflict.columns(['provider', 'subject']).doUpdateSet({ appleRefreshToken, appleClientId }),
      )
      .execute();
    return createSession(transaction, userId, now);
  });
}
