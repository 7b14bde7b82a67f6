import { sql } from 'kysely';

import type { Database } from '../../../../database/connection.ts';
import { computeSha256 } from '../../../../hashing.ts';
import type { MemberContext } from '../../../../http/context.ts';
import type { Language } from '../../../platform/users/schemas.ts';
import type { PushTokenInput } from '../schemas.ts';
import { sendBroadcast } from './broadcasts.ts';

interface PushSession {
  authTokenId: string;
  userId: string;
  language: Language | null;
}

/** Replaces the push token of the caller's session, and removes `pushToken` from an earlier session of the device. */
export function savePushToken({ database, user }: MemberContext, { token, language }: PushTokenInput): Promise<void> {
  const pushTokenHash = computeSha256(token);

  return database.transaction().execute(async transaction => {
    // Concurrent registrations of one token would otherwise violate its unique constraint.
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${pushTokenHash}, 0))`.execute(transaction);
    const previousSession = await transaction
      .updateTable('authTokens')
      .set({ pushTokenHash: null })
      .where('pushTokenHash', '=', pushTokenHash)
      .where('id', '!=', user.tokenId)
      .returning('id')
      .executeTakeFirst();
    if (previousSession) {
      await sendBroadcast(transaction, { type: 'tokenRevoked', authTokenId: previousSession.id });
    }
    await transaction
      .updateTable('authTokens')
      .set({ pushTokenHash, pushLanguage: language ?? null })
      .where('id', '=', user.tokenId)
      .execute();
  });
}

export function findPushSession(database: Database, pushToken: string): Promise<PushSession | undefined> {
  return database
    .selectFrom('authTokens')
    .select(['id as authTokenId', 'userId', 'pushLanguage as language'])
    .where('pushTokenHash', '=', computeSha256(pushToken))
    .executeTakeFirst();
}
