import type { Selectable } from 'kysely';

import type { Actor } from '../../../actor.ts';
import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import type { Stores } from '../../../database/tables.js';
import { createNotFoundError } from '../../../http/apiError.ts';
import { storeColumnsSchema } from './schemas.ts';
import { isStoreVisible, type StoreAction, assertActionAllowed } from './storeAccess.ts';

/** The columns that a response or a write needs. */
export const STORE_COLUMNS = [
  ...storeColumnsSchema.keyof().options,
  'photoIds',
  'closedAt',
  'mergedIntoId',
  'ownedSince',
] as const;

export type StoreRow = Pick<Selectable<Stores>, (typeof STORE_COLUMNS)[number]>;

export async function getVisibleStore(database: Database, storeId: string, actor: Actor): Promise<StoreRow> {
  const store = await database.selectFrom('stores').select(STORE_COLUMNS).where('id', '=', storeId).executeTakeFirst();
  if (!store || !isStoreVisible(actor, store)) {
    throw createNotFoundError('Store', storeId);
  }
  return store;
}

/** Throws unless `actor` may perform `action` on the store. */
export async function getStoreForAction(
  database: Database,
  storeId: string,
  actor: Actor,
  action: StoreAction,
): Promise<StoreRow> {
  const store = await getVisibleStore(database, storeId, actor);
  assertActionAllowed(actor, action, store);
  return store;
}

/** Like getStoreForAction, and serializes the writes to the store and its items and offers until `transaction` ends. */
export async function lockStoreForAction(
  transaction: DatabaseTransaction,
  storeId: string,
  actor: Actor,
  action: StoreAction,
): Promise<StoreRow> {
  await transaction.selectFrom('stores').select('id').where('id', '=', storeId).forNoKeyUpdate().execute();
  return getStoreForAction(transaction, storeId, actor, action);
}
