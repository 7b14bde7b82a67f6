import type { Selectable } from 'kysely';

import type { Database, DatabaseTransaction } from '../../database/connection.ts';
import type { Stores } from '../../database/tables.js';
import { ApiError, createNotFoundError } from '../../http/apiError.ts';

/** The columns that a response needs. */
export const STORE_COLUMNS = [
  'id',
  'ownerId',
  'name',
  'category',
  'description',
  'photoIds',
  'address',
  'lat',
  'lng',
  'geohash',
  'timeZone',
  'countryCode',
  'phone',
  'hours',
  'ratingAvg',
  'ratingCount',
  'status',
  'hiddenReason',
  'promotedUntil',
  'createdAt',
] as const;

export type StoreRow = Pick<Selectable<Stores>, (typeof STORE_COLUMNS)[number]>;

/** A store that is not published is visible to its owner only. `viewerId` is absent for a visitor. */
export async function getVisibleStore(
  database: Database,
  storeId: string,
  viewerId: string | undefined,
): Promise<StoreRow> {
  const store = await database.selectFrom('stores').select(STORE_COLUMNS).where('id', '=', storeId).executeTakeFirst();
  if (!store || (store.status !== 'published' && store.ownerId !== viewerId)) {
    throw createNotFoundError('Store', storeId);
  }
  return store;
}

export async function getOwnedStore(database: Database, storeId: string, userId: string): Promise<StoreRow> {
  const store = await getVisibleStore(database, storeId, userId);
  if (store.ownerId !== userId) {
    throw new ApiError('forbidden', `Store ${storeId} belongs to another owner`);
  }
  return store;
}

/** Serializes an owner's writes to one store and its items and offers until `transaction` ends. */
export async function lockOwnedStore(
  transaction: DatabaseTransaction,
  storeId: string,
  userId: string,
): Promise<StoreRow> {
  await transaction
    .selectFrom('stores')
    .select('id')
    .where('id', '=', storeId)
    .where('ownerId', '=', userId)
    .forNoKeyUpdate()
    .execute();
  return getOwnedStore(transaction, storeId, userId);
}
