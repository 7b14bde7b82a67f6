import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import { ConfigurationError } from '../../../environment.ts';
import { computeSha256 } from '../../../hashing.ts';
import type { MemberContext } from '../../../http/context.ts';
import { normalizeEmail } from '../../../input/emails.ts';
import { enqueueJob } from '../../../jobs/job.ts';
import { changeRatings } from '../../marketplace/ratings/ratingTotals.ts';
import { removeIdentities } from '../../platform/auth/identityRemoval.ts';
import { clearFailedSignIns } from '../../platform/auth/sessions.ts';
import { mediaDeletionJob } from '../../platform/media/mediaDeletion.ts';
import type { User } from '../../platform/users/schemas.ts';

type Account = Pick<User, 'id' | 'email' | 'emailVerified'>;

async function lockAccount(transaction: DatabaseTransaction, userId: string): Promise<void> {
  // Deletions run one at a time, because those of two owners who rated each other's stores would deadlock.
  await sql`SELECT pg_advisory_xact_lock(hashtext('accountDeletion'))`.execute(transaction);
  // A rating or a claim that another device wrote from here on would be left out of the recomputed totals.
  await transaction.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
}

async function deleteRatings(transaction: DatabaseTransaction, userId: string): Promise<void> {
  const ratings = await transaction
    .selectFrom('ratings')
    .select(['id', 'itemId', 'targetId'])
    .where('userId', '=', userId)
    .orderBy('targetId')
    .execute();

  for (const { id, itemId, targetId } of ratings) {
    await changeRatings(transaction, { targetType: itemId ? 'item' : 'store', targetId }, () =>
      transaction.deleteFrom('ratings').where('id', '=', id).execute(),
    );
  }
}

/** A redeemed claim stays without its user, because it still counts towards its offer's maxClaims. */
async function releaseUnredeemedClaims(transaction: DatabaseTransaction, userId: string): Promise<void> {
  await transaction
    .with('releasedClaims', query =>
      query.deleteFrom('claims').where('userId', '=', userId).where('redeemedAt', 'is', null).returning('offerId'),
    )
    .updateTable('offers')
    .set(eb => ({ claimCount: eb('claimCount', '-', 1) }))
    .where('id', 'in', eb => eb.selectFrom('releasedClaims').select('offerId'))
    .execute();
}

/** The jobKey of a job that concerns one user ends with that user's id. */
async function cancelUserJobs(transaction: DatabaseTransaction, userId: string): Promise<void> {
  const keyPattern = `%:${userId}`;
  await sql`SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs WHERE key LIKE ${keyPattern}`.execute(
    transaction,
  );
}

/** Deletes the counter of `key` under every rate limit. */
async function deleteRateLimitCounters(transaction: DatabaseTransaction, key: string): Promise<void> {
  await transaction
    .deleteFrom('rateLimits')
    .where('key', 'like', `%:${computeSha256(key)}`)
    .execute();
}

/** The foreign keys to `users` delete or unlink the rows that this function does not name. */
function deleteAccount(database: Database, { id: userId, email, emailVerified }: Account): Promise<void> {
  return database.transaction().execute(async transaction => {
    await lockAccount(transaction, userId);
    await deleteRatings(transaction, userId);
    await releaseUnredeemedClaims(transaction, userId);
    await transaction.updateTable('reports').set({ note: '' }).where('reporterId', '=', userId).execute();
    await removeIdentities(transaction, userId);
    await transaction.deleteFrom('users').where('id', '=', userId).execute();

    await cancelUserJobs(transaction, userId);
    await enqueueJob(transaction, mediaDeletionJob, {});
    await deleteRateLimitCounters(transaction, userId);
    // An unverified address may be someone else's, and signing up again must not reset the limits that protect it.
    if (emailVerified) {
      await deleteRateLimitCounters(transaction, email);
      await transaction.deleteFrom('feedback').where('contactEmail', '=', email).execute();
    }
  });
}

export async function deleteOwnAccount(context: MemberContext): Promise<void> {
  await clearFailedSignIns(context, context.user.email);
  await deleteAccount(context.database, context.user);
}

/** For a request that reaches the operator by e-mail. */
export async function deleteAccountByEmail(database: Database, typedEmail: string): Promise<void> {
  const account = await database
    .selectFrom('users')
    .select(['id', 'email', 'emailVerified'])
    .where('email', '=', normalizeEmail(typedEmail))
    .executeTakeFirstOrThrow(() => new ConfigurationError(`No account has the address ${typedEmail}.`));
  await deleteAccount(database, account);
}
