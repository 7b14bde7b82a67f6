// An account's ratings and items can be too many to delete within one statement's timeout.
import { splitIntoBatches } from '../../../batches.ts';
import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import { runInTransaction } from '../../../database/transactions.ts';
import { changeRatings, toRatingTarget } from '../../marketplace/ratings/ratingTotals.ts';
import { buildOwnerCondition } from '../../marketplace/stores/storeAccess.ts';
import { STORE_COLUMNS } from '../../marketplace/stores/storeRows.ts';
import { removeOwnedStore } from '../../owner/storeManagement/ownerChange.ts';

export const RATING_BATCH_SIZE = 500;

export async function hasSeveralRatingBatches(database: Database, userId: string): Promise<boolean> {
  const excessRating = await database
    .selectFrom('ratings')
    .select('id')
    .where('userId', '=', userId)
    .offset(RATING_BATCH_SIZE)
    .limit(1)
    .executeTakeFirst();
  return excessRating !== undefined;
}

/** Deletes all but `retainedCount` of a user's ratings. Unless `database` is a transaction, each batch has its own. */
export async function deleteRatings(database: Database, userId: string, { retainedCount = 0 } = {}): Promise<void> {
  const ratings = await database
    .selectFrom('ratings')
    .select(['id', 'itemId', 'targetId'])
    .where('userId', '=', userId)
    .offset(retainedCount)
    .execute();

  for (const batch of splitIntoBatches(ratings, RATING_BATCH_SIZE)) {
    const ratingIds = batch.map(rating => rating.id);
    const targets = batch.map(toRatingTarget);
    await runInTransaction(database, transaction =>
      changeRatings(transaction, targets, () =>
        transaction.deleteFrom('ratings').where('id', 'in', ratingIds).execute(),
      ),
    );
  }
}

export async function deleteOwnedStores(transaction: DatabaseTransaction, userId: string, now: Date): Promise<void> {
  const stores = await transaction
    .selectFrom('stores')
    .select(STORE_COLUMNS)
    .where(buildOwnerCondition(userId))
    .execute();
  for (const store of stores) {
    await removeOwnedStore(transaction, { actor: { kind: 'member', userId }, now }, store);
  }
}
