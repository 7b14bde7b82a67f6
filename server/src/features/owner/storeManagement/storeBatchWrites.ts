// The write path of storeWrites.ts for many unclaimed stores, which have no photos or offers, with one indexing pass.
import type { Actor } from '../../../actor.ts';
import type { DatabaseTransaction } from '../../../database/connection.ts';
import type { StoreSource } from '../../../database/tables.js';
import { assertPublishable } from '../../marketplace/stores/publishRequirements.ts';
import type { StoreChanges, StoreInput } from '../../marketplace/stores/schemas.ts';
import type { StoreRow } from '../../marketplace/stores/storeRows.ts';
import { screenStores } from '../../platform/moderation/listingScreening.ts';
import { indexStores } from '../../platform/textSearch/textIndex.ts';
import { computeFactSources, getActorSource } from './factSources.ts';
import { computeStoreColumns } from './storeColumns.ts';
import { writeStoreColumns } from './storeWrites.ts';

interface UnclaimedStore {
  id: string;
  source: StoreSource;
  sourceId: string;
  input: Omit<StoreInput, 'photos'>;
}

/** Inserts `stores` as published. */
export async function insertUnclaimedStores(
  transaction: DatabaseTransaction,
  now: Date,
  stores: UnclaimedStore[],
): Promise<void> {
  if (stores.length === 0) {
    return;
  }
  const rows = stores.map(({ input, ...origin }) => ({
    ...computeStoreColumns(input),
    ...computeFactSources(input, origin.source),
    ...origin,
    name: input.name,
    category: input.category ?? null,
    ownerId: null,
    photoIds: [],
    status: 'published' as const,
    createdAt: now,
  }));
  rows.forEach(assertPublishable);
  await transaction.insertInto('stores').values(rows).execute();
  await screenStores(transaction, null, rows, now);

  const storeIds = stores.map(store => store.id);
  await indexStores(transaction, storeIds);
}

/** The caller has locked the stores. */
export async function updateUnclaimedStores(
  transaction: DatabaseTransaction,
  context: { actor: Actor; now: Date },
  updates: { store: StoreRow; changes: Omit<StoreChanges, 'photos'> }[],
): Promise<void> {
  if (updates.length === 0) {
    return;
  }
  for (const { store, changes } of updates) {
    const factSources = computeFactSources(changes, getActorSource(context.actor, store), store);
    const updatedStore = await writeStoreColumns(transaction, context, store, {
      ...computeStoreColumns(changes, store),
      ...factSources,
    });
    await screenStores(transaction, null, [updatedStore], context.now);
  }

  const storeIds = updates.map(({ store }) => store.id);
  await indexStores(transaction, storeIds);
}
