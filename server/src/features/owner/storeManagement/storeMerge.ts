import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import { changeRatings } from '../../marketplace/ratings/ratingTotals.ts';
import type { RatingTarget } from '../../marketplace/ratings/schemas.ts';
import { selectAllowedUserIds } from '../../marketplace/stores/storeAccess.ts';
import type { StoreRow } from '../../marketplace/stores/storeRows.ts';
import { saveUnclaimedListing } from './savedListing.ts';
import { closeStore } from './storeClosure.ts';
import { eraseExactLocation, type WriteContext, writeStoreColumns } from './storeWrites.ts';

/** A member who rated both stores keeps the rating that they wrote or edited last. The target's owner and staff keep none. */
function moveRatings(transaction: DatabaseTransaction, store: StoreRow, target: StoreRow): Promise<void> {
  const ratingTargets = [store, target].map<RatingTarget>(({ id }) => ({ targetType: 'store', targetId: id }));

  return changeRatings(transaction, ratingTargets, async () => {
    await transaction
      .deleteFrom('ratings')
      .where('storeId', '=', store.id)
      .where('userId', 'in', selectAllowedUserIds(target.id, 'redeem'))
      .execute();
    await sql`
      DELETE FROM ratings AS older USING ratings AS newer
      WHERE older.store_id IN (${store.id}, ${target.id}) AND newer.store_id IN (${store.id}, ${target.id})
        AND older.user_id = newer.user_id
        AND (coalesce(older.edited_at, older.created_at), older.id) < (coalesce(newer.edited_at, newer.created_at), newer.id)
    `.execute(transaction);
    await transaction.updateTable('ratings').set({ storeId: target.id }).where('storeId', '=', store.id).execute();
  });
}

/** A member who has blocked the target does not get it as a favourite. */
async function moveFavorites(transaction: DatabaseTransaction, storeId: string, targetId: string): Promise<void> {
  await sql`
    WITH moved_favorites AS (DELETE FROM favorites WHERE store_id = ${storeId} RETURNING user_id, created_at)
    INSERT INTO favorites (store_id, user_id, created_at) SELECT ${targetId}, user_id, created_at FROM moved_favorites
    WHERE user_id NOT IN (SELECT blocker_id FROM blocks WHERE blocked_store_id = ${targetId})
    ON CONFLICT DO NOTHING`.execute(transaction);
}

/** The target's owner and staff, and the members who have saved it, blocked only its duplicate. */
async function moveBlocks(transaction: DatabaseTransaction, storeId: string, targetId: string): Promise<void> {
  await sql`
    WITH moved_blocks AS (DELETE FROM blocks WHERE blocked_store_id = ${storeId} RETURNING *)
    INSERT INTO blocks (blocked_store_id, blocker_id, store_name, created_at)
    SELECT ${targetId}, blocker_id, store_name, created_at FROM moved_blocks
    WHERE blocker_id NOT IN ${selectAllowedUserIds(targetId, 'redeem')}
      AND blocker_id NOT IN (SELECT user_id FROM favorites WHERE store_id = ${targetId})
    ON CONFLICT DO NOTHING`.execute(transaction);
}

/** Merges the unclaimed `store` into `target`. Both are locked. */
export async function mergeStore(
  transaction: DatabaseTransaction,
  context: WriteContext,
  store: StoreRow,
  target: StoreRow,
): Promise<void> {
  await moveRatings(transaction, store, target);
  await moveFavorites(transaction, store.id, target.id);
  await moveBlocks(transaction, store.id, target.id);
  const closedStore = await closeStore(transaction, context, store);
  await writeStoreColumns(transaction, context, closedStore, { mergedIntoId: target.id });
  // Every earlier link then leads to `target` in one step.
  await transaction
    .updateTable('stores')
    .set({ mergedIntoId: target.id })
    .where('mergedIntoId', '=', store.id)
    .execute();

  // Otherwise the owner could delete the directory's listing and its ratings by deleting `target`.
  if (target.ownerId !== null && target.ownedSince === null) {
    await saveUnclaimedListing(transaction, target.id, store, target.createdAt);
  }
  if (target.serviceRadiusKm !== null) {
    await eraseExactLocation(transaction, context, target.id);
  }
}
