import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import { ApiError } from '../../../http/apiError.ts';
import { buildOwnerCondition } from '../../marketplace/stores/storeAccess.ts';
import type { StoreRow } from '../../marketplace/stores/storeRows.ts';
import { findDuplicate } from './duplicates.ts';
import { refuseHiddenCopy } from './hiddenListings.ts';

const COMPARED_COLUMNS = ['name', 'lat', 'lng', 'status'] as const;

/** Without this lock, two copies that are published concurrently would not see each other. */
export async function lockDuplicateChecks(transaction: DatabaseTransaction): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended('storeDuplicates', 0))`.execute(transaction);
}

/** Applies the duplicate rule to `store`, ignoring its owner's other stores and those recorded as distinct from it. */
export async function findDuplicateId(
  transaction: DatabaseTransaction,
  { id, ownerId, name, lat, lng }: Pick<StoreRow, 'id' | 'ownerId' | 'name' | 'lat' | 'lng'>,
): Promise<string | undefined> {
  if (lat === null || lng === null) {
    return undefined;
  }
  const otherStores = sql`
    SELECT id, name, position FROM stores
    WHERE status = 'published' AND ${buildOwnerCondition(sql`${ownerId}`)} IS NOT TRUE
      AND id NOT IN (SELECT other_store_id FROM distinct_stores WHERE store_id = ${id})`;
  const duplicate = await findDuplicate(transaction, { id, name, lat, lng }, otherStores);
  return duplicate?.id;
}

/** Records that the present duplicates of `store` are other businesses, so that they never block it. */
export async function acceptDuplicates(transaction: DatabaseTransaction, store: StoreRow): Promise<void> {
  let otherStoreId = await findDuplicateId(transaction, store);
  while (otherStoreId) {
    await transaction.insertInto('distinctStores').values({ storeId: store.id, otherStoreId }).execute();
    otherStoreId = await findDuplicateId(transaction, store);
  }
}

export async function withdrawDuplicateReview(transaction: DatabaseTransaction, storeId: string): Promise<void> {
  await transaction
    .deleteFrom('storeRequests')
    .where(eb => eb.and({ storeId, kind: 'duplicate_review', status: 'open' }))
    .execute();
}

/** Call it after the write that changed `previousStore` to `store`. It throws if the write has published a copy. */
export async function refuseNewDuplicate(
  transaction: DatabaseTransaction,
  previousStore: StoreRow,
  store: StoreRow,
): Promise<void> {
  if (COMPARED_COLUMNS.every(column => store[column] === previousStore[column])) {
    return;
  }
  // An open review concerns the values that this write replaces.
  await withdrawDuplicateReview(transaction, store.id);
  if (previousStore.status === 'published') {
    await acceptDuplicates(transaction, previousStore);
  }
  if (store.status !== 'published') {
    return;
  }

  await refuseHiddenCopy(transaction, store);
  await lockDuplicateChecks(transaction);
  const duplicateStoreId = await findDuplicateId(transaction, store);
  if (duplicateStoreId) {
    throw new ApiError('store_duplicate', `Store ${store.id} would duplicate store ${duplicateStoreId}`, {
      duplicateStoreId,
    });
  }
}
