import { randomBytes } from 'node:crypto';

import { selectStaffRoles, type StaffRoles } from '../actor.ts';
import { compileOnce } from '../database/compiledQueries.ts';
import type { Database } from '../database/connection.ts';
import type { UserRole } from '../database/tables.js';
import type { Dependencies } from '../dependencies.ts';
import { computeSha256 } from '../hashing.ts';
import { MS_PER_DAY } from '../localTime.ts';
import { ApiError } from './apiError.ts';

export interface AuthenticatedUser {
  id: string;
  email: string;
  emailVerified: boolean;
  role: UserRole;
  suspendedAt: Date | null;
  /** The `auth_tokens` row that authenticated the request. */
  tokenId: string;
  secondFactorPassedAt: Date | null;
  staffRoles: StaffRoles;
}

const TOKEN_BYTE_COUNT = 32;

/** `lastUsedAt` is refreshed at most this often, so that reads rarely write. */
const LAST_USED_RESOLUTION_MS = MS_PER_DAY;

const MAX_TOKEN_IDLE_MS = 180 * MS_PER_DAY;

/** A token has expired unless its `lastUsedAt` is after the returned time. */
export function computeTokenCutoff(now: Date): Date {
  return new Date(now.getTime() - MAX_TOKEN_IDLE_MS);
}

export async function issueBearerToken(database: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insertInto('authTokens')
    .values({ userId, tokenHash: computeSha256(token), lastUsedAt: now })
    .execute();
  return token;
}

const findTokenUsers = compileOnce((database, { tokenHash, cutoff }: { tokenHash: string; cutoff: Date }) =>
  database
    .selectFrom('authTokens')
    .innerJoin('users', 'users.id', 'authTokens.userId')
    .select(['users.id', 'email', 'emailVerified', 'role', 'authTokens.id as tokenId', 'lastUsedAt'])
    .select(eb => ['suspendedAt', 'secondFactorPassedAt', selectStaffRoles(eb.ref('users.id')).as('staffRoles')])
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>', cutoff),
);

/** Returns `null` when `authorizationHeader` is absent, and throws `unauthenticated` when it is invalid. */
export async function authenticateUser(
  { database, getCurrentTime }: Dependencies,
  authorizationHeader: string | undefined,
): Promise<AuthenticatedUser | null> {
  if (authorizationHeader === undefined) {
    return null;
  }

  const now = getCurrentTime();
  const token = authorizationHeader.replace(/^Bearer /i, '');
  const [row] = await findTokenUsers(database, { tokenHash: computeSha256(token), cutoff: computeTokenCutoff(now) });
  if (!row) {
    throw new ApiError('unauthenticated', 'The bearer token is unknown, revoked or expired');
  }

  const { lastUsedAt, ...user } = row;
  if (now.getTime() - lastUsedAt.getTime() > LAST_USED_RESOLUTION_MS) {
    await database.updateTable('authTokens').set({ lastUsedAt: now }).where('id', '=', user.tokenId).execute();
  }
  return user;
}
