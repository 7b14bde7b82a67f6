// The one write path of a store, for every kind of actor. Its caller checks access with lockStoreForAction.
import type { Insertable, Updateable } from 'kysely';

import type { Actor } from '../../../actor.ts';
import type { DatabaseTransaction } from '../../../database/connection.ts';
import type { Stores, StoreSource } from '../../../database/tables.js';
import { assertPublishable } from '../../marketplace/stores/publishRequirements.ts';
import type { StoreChanges, StoreInput } from '../../marketplace/stores/schemas.ts';
import { type StoreRow, STORE_COLUMNS } from '../../marketplace/stores/storeRows.ts';
import { resolvePhotoIds } from '../../platform/media/photoIds.ts';
import { screenStores } from '../../platform/moderation/listingScreening.ts';
import { recordManagerEdit } from '../../platform/moderation/managerEdits.ts';
import { indexStoreText } from '../../platform/textSearch/textIndex.ts';
import { announceRunningOffers } from '../offerManagement/offerAnnouncements.ts';
import { moveOffersToTimeZone } from '../offerManagement/offerTimeZone.ts';
import { computeFactSources, getActorSource } from './factSources.ts';
import { updateHiddenListing } from './hiddenListings.ts';
import { eraseLocationHistory } from './locationErasure.ts';
import { computeStoreColumns } from './storeColumns.ts';
import { recordStoreChange } from './storeHistory.ts';
import { decideObsoleteSuggestions } from './suggestionOutcomes.ts';

export interface WriteContext {
  actor: Actor;
  now: Date;
  /** Who stated the halal status and attributes, where the actor only relays them, as from a member's suggestion. */
  factSource?: StoreSource;
}

type StoreOrigin = Pick<Insertable<Stores>, 'id' | 'ownerId' | 'source' | 'sourceId'>;

async function resolveColumns(
  transaction: DatabaseTransaction,
  actor: Actor,
  { photos, ...fields }: StoreChanges,
  store?: StoreRow,
): Promise<Updateable<Stores>> {
  const photoScope = { uploaderId: actor.userId, currentIds: store?.photoIds };
  return {
    ...computeStoreColumns(fields, store),
    photoIds: photos && (await resolvePhotoIds(transaction, photos, photoScope)),
  };
}

/** Inserts a draft. */
export async function insertStore(
  transaction: DatabaseTransaction,
  { actor, now }: WriteContext,
  origin: StoreOrigin,
  input: StoreInput,
): Promise<StoreRow> {
  const columns = await resolveColumns(transaction, actor, input);
  const store = await transaction
    .insertInto('stores')
    .values({
      ...columns,
      ...computeFactSources(input, origin.source ?? 'owner'),
      ...origin,
      name: input.name,
      createdAt: now,
    })
    .returning(STORE_COLUMNS)
    .executeTakeFirstOrThrow();
  await indexStoreText(transaction, store.id);
  await screenStores(transaction, store.ownerId, [store], now);
  return store;
}

/** Writes columns that no text or position derives from, such as `status` and `ownerId`. */
export async function writeStoreColumns(
  transaction: DatabaseTransaction,
  context: WriteContext,
  store: StoreRow,
  columns: Updateable<Stores>,
): Promise<StoreRow> {
  const updatedStore = await transaction
    .updateTable('stores')
    .set(columns)
    .where('id', '=', store.id)
    .returning(STORE_COLUMNS)
    .executeTakeFirstOrThrow();
  if (updatedStore.status === 'published') {
    assertPublishable(updatedStore);
  }
  if (updatedStore.status === 'published' && store.status !== 'published') {
    await announceRunningOffers(transaction, store.id, context.now);
  }

  await updateHiddenListing(transaction, store, updatedStore, context.now);
  await decideObsoleteSuggestions(transaction, store, updatedStore, context.now);
  await recordStoreChange(transaction, context, store, updatedStore);
  return updatedStore;
}

/** Erases the former locations of a service-area store, including those of the stores that are merged into it. */
export async function eraseExactLocation(
  transaction: DatabaseTransaction,
  context: WriteContext,
  storeId: string,
): Promise<void> {
  const storeQuery = transaction.selectFrom('stores').select(STORE_COLUMNS);
  const store = await storeQuery.where('id', '=', storeId).executeTakeFirstOrThrow();
  await eraseLocationHistory(transaction, store);

  for (const mergedStore of await storeQuery.where('mergedIntoId', '=', storeId).execute()) {
    const columns = computeStoreColumns({ serviceRadiusKm: store.serviceRadiusKm }, mergedStore);
    await eraseLocationHistory(transaction, await writeStoreColumns(transaction, context, mergedStore, columns));
    await indexStoreText(transaction, mergedStore.id);
  }
}

export async function applyStoreChanges(
  transaction: DatabaseTransaction,
  context: WriteContext,
  store: StoreRow,
  changes: StoreChanges,
): Promise<StoreRow> {
  const columns = await resolveColumns(transaction, context.actor, changes, store);
  const factSources = computeFactSources(changes, context.factSource ?? getActorSource(context.actor, store), store);
  const updatedStore = await writeStoreColumns(transaction, context, store, { ...columns, ...factSources });
  if (updatedStore.serviceRadiusKm !== null && store.serviceRadiusKm === null) {
    await eraseExactLocation(transaction, context, store.id);
  }
  await moveOffersToTimeZone(transaction, store, updatedStore.timeZone, context.now);
  await indexStoreText(transaction, store.id);
  await recordManagerEdit(
    transaction,
    { userId: context.actor.userId, storeId: store.id, targetType: 'store', targetIds: [store.id] },
    context.now,
  );
  await screenStores(transaction, store.ownerId, [updatedStore], context.now);
  return updatedStore;
}
