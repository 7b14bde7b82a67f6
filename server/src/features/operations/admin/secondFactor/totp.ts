import { TOTP } from 'otpauth';

import type { DatabaseConnection } from '../../../../database/connection.ts';
import { ConfigurationError } from '../../../../environment.ts';
import { assertAccess } from '../../../../http/access.ts';
import { ApiError } from '../../../../http/apiError.ts';
import type { MemberContext } from '../../../../http/context.ts';
import { clearRateLimit, limitFailedAttempts, type RateLimit } from '../../../../http/rateLimits.ts';
import { normalizeEmail } from '../../../../input/emails.ts';
import { SECONDS_PER_DAY } from '../../../../localTime.ts';
import type { SecondFactorChallenge } from './schemas.ts';
import { decryptSecret, encryptSecret } from './secretEncryption.ts';

const SESSION_VALIDITY_MS = 12 * 60 * 60 * 1000;
const WRONG_CODE_LIMIT: RateLimit = { name: 'wrongTotpCodes', maxCount: 5, windowSeconds: 15 * 60 };
const DAILY_WRONG_CODE_LIMIT: RateLimit = { name: 'dailyWrongTotpCodes', maxCount: 20, windowSeconds: SECONDS_PER_DAY };

/** The rule that the production entry point hands in. */
export function isSecondFactorSatisfied(passedAt: Date | null, now: Date): boolean {
  return passedAt !== null && now.getTime() - passedAt.getTime() < SESSION_VALIDITY_MS;
}

export async function createChallenge(context: MemberContext): Promise<SecondFactorChallenge> {
  const { database, settings, user, now } = context;
  assertAccess('admin', user);
  if (context.isSecondFactorSatisfied(user.secondFactorPassedAt, now)) {
    return { isCodeRequired: false, enrollment: null };
  }

  const totp = new TOTP({ issuer: 'Qareeb', label: user.email });
  const secret = totp.secret.base32;
  const storedSecret = await encryptSecret(secret, settings.totpEncryptionKey);
  // An unconfirmed key is replaced, so that no earlier session knows the key that is finally enrolled.
  const pendingFactor = await database
    .insertInto('secondFactors')
    .values({ userId: user.id, secret: storedSecret })
    .onConflict(conflict =>
      conflict.column('userId').doUpdateSet({ secret: storedSecret }).where('secondFactors.lastUsedStep', 'is', null),
    )
    .returning('userId')
    .executeTakeFirst();
  return { isCodeRequired: true, enrollment: pendingFactor ? { secret, uri: totp.toString() } : null };
}

function createCodeError(): ApiError {
  return new ApiError('code_invalid', 'code is wrong, expired or already used');
}

function redeemCode({ database, settings, user, now }: MemberContext, code: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    const { storedSecret, lastUsedStep } = await transaction
      .selectFrom('secondFactors')
      .select(['secret as storedSecret', 'lastUsedStep'])
      .where('userId', '=', user.id)
      .forUpdate()
      .executeTakeFirstOrThrow(() => createCodeError());

    const secret = await decryptSecret(storedSecret, settings.totpEncryptionKey);
    const totp = new TOTP({ secret });
    const timestamp = now.getTime();
    const stepOffset = totp.validate({ token: code, timestamp, window: 1 });
    if (stepOffset === null) {
      throw createCodeError();
    }
    const step = totp.counter({ timestamp }) + stepOffset;
    if (lastUsedStep !== null && step <= lastUsedStep) {
      throw createCodeError();
    }

    // The secret is written again, which encrypts one that was stored before totpEncryptionKey was set.
    await transaction
      .updateTable('secondFactors')
      .set({ lastUsedStep: step, secret: await encryptSecret(secret, settings.totpEncryptionKey) })
      .where('userId', '=', user.id)
      .execute();
    await transaction
      .updateTable('authTokens')
      .set({ secondFactorPassedAt: now })
      .where('id', '=', user.tokenId)
      .execute();
  });
}

export async function verifyCode(context: MemberContext, code: string): Promise<void> {
  assertAccess('admin', context.user);
  await limitFailedAttempts(context, WRONG_CODE_LIMIT, context.user.id, () =>
    limitFailedAttempts(context, DAILY_WRONG_CODE_LIMIT, context.user.id, () => redeemCode(context, code)),
  );
}

export async function resetSecondFactor(connection: DatabaseConnection, typedEmail: string): Promise<void> {
  const { id: userId } = await connection.database
    .selectFrom('users')
    .select('id')
    .where(eb => eb.and({ email: normalizeEmail(typedEmail), role: 'admin' }))
    .executeTakeFirstOrThrow(() => new ConfigurationError(`No administrator has the address ${typedEmail}.`));

  await connection.database.transaction().execute(async transaction => {
    await transaction.deleteFrom('secondFactors').where('userId', '=', userId).execute();
    // The token on a lost phone could otherwise enroll a new key.
    await transaction.deleteFrom('authTokens').where('userId', '=', userId).execute();
  });
  await clearRateLimit(connection, WRONG_CODE_LIMIT, userId);
  await clearRateLimit(connection, DAILY_WRONG_CODE_LIMIT, userId);
}
