// A hidden store can be edited and deleted, so its name and position are copied when it is hidden.
import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { StoreRow } from '../../marketplace/stores/storeRows.ts';
import { isSameName, parseName } from './duplicateNames.ts';
import { findDuplicate } from './duplicates.ts';
import { roundPosition } from './serviceArea.ts';

/** Call it after the write that changed `previousStore` to `store`. */
export async function updateHiddenListing(
  transaction: DatabaseTransaction,
  previousStore: StoreRow,
  { id, ownerId, name, lat, lng, status }: StoreRow,
  now: Date,
): Promise<void> {
  const wasHidden = previousStore.status === 'hidden';
  if (wasHidden && status !== 'hidden') {
    await deleteHiddenListing(transaction, id);
  } else if (!wasHidden && status === 'hidden' && ownerId !== null) {
    const nameHash = sql<string>`hash_store_name(${name})`;
    await transaction
      .insertInto('hiddenListings')
      .values({ id, ownerId, name, nameHash, position: sql`compute_position(${lat}, ${lng})`, createdAt: now })
      .execute();
  }
}

export async function deleteHiddenListing(transaction: DatabaseTransaction, storeId: string): Promise<void> {
  await transaction.deleteFrom('hiddenListings').where('id', '=', storeId).execute();
}

/** Another owner's older store is exempt, or a hidden imitation would block the business that it imitated. */
async function hasHiddenDuplicate(transaction: DatabaseTransaction, store: StoreRow): Promise<boolean> {
  const { ownerId, name, lat, lng, createdAt } = store;
  if (lat === null || lng === null) {
    return false;
  }
  const listings = sql`
    SELECT id, coalesce(name, ${name}) AS name, position FROM hidden_listings
    WHERE (owner_id = ${ownerId} OR created_at <= ${createdAt})
      AND (name IS NOT NULL OR name_hash = hash_store_name(${name}))`;
  // A service-area listing has only a rounded position, so it is compared with the store's rounded position.
  const gridPoint = roundPosition(lat, lng);
  const roundedListings = sql`${listings} AND position = compute_position(${gridPoint.lat}, ${gridPoint.lng})`;
  return Boolean(
    (await findDuplicate(transaction, { name, lat, lng }, listings)) ??
    (await findDuplicate(transaction, { name, ...gridPoint }, roundedListings)),
  );
}

/** It ignores the position, because the owner could otherwise move the pin. Older branches are exempt. */
async function reusesHiddenName(transaction: DatabaseTransaction, store: StoreRow): Promise<boolean> {
  const listings = await transaction
    .selectFrom('hiddenListings')
    .select('name')
    .where('ownerId', '=', store.ownerId)
    .where('createdAt', '<=', store.createdAt)
    .execute();
  return listings.some(({ name }) => name !== null && isSameName(parseName(name), parseName(store.name)));
}

/** A store that is or was unclaimed is exempt, because an administrator listed it and chose its owner. */
export async function refuseHiddenCopy(transaction: DatabaseTransaction, store: StoreRow): Promise<void> {
  if (store.ownerId === null || store.ownedSince !== null) {
    return;
  }
  if ((await hasHiddenDuplicate(transaction, store)) || (await reusesHiddenName(transaction, store))) {
    throw new ApiError('store_copy_hidden', `Store ${store.id} is a copy of a store that an administrator has hidden`);
  }
}
