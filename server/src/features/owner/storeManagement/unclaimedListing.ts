// A listing that existed before its owner belongs to the directory, so a copy of it is kept while the store is owned.
import type { DatabaseTransaction } from '../../../database/connection.ts';
import { storeInputSchema } from '../../marketplace/stores/schemas.ts';
import type { StoreRow } from '../../marketplace/stores/storeRows.ts';
import { applyStoreChanges, type WriteContext, writeStoreColumns } from './storeWrites.ts';

const LISTING_COLUMNS = [
  ...storeInputSchema.omit({ photos: true }).keyof().options,
  'photoIds',
  'source',
  'halalSource',
  'attributesSource',
] as const;

type Listing = Pick<StoreRow, (typeof LISTING_COLUMNS)[number]>;

/** The JSON of the columns that an edit can change. */
export function serializeListing(store: StoreRow): string {
  return JSON.stringify(Object.fromEntries(LISTING_COLUMNS.map(column => [column, store[column]])));
}

export async function saveUnclaimedListing(
  transaction: DatabaseTransaction,
  storeId: string,
  unclaimedStore: StoreRow,
  ownedSince: Date,
): Promise<void> {
  await transaction
    .updateTable('stores')
    .set({ unclaimedListing: serializeListing(unclaimedStore), ownedSince })
    .where('id', '=', storeId)
    .execute();
}

async function deleteOwnerContent(transaction: DatabaseTransaction, storeId: string): Promise<void> {
  for (const tableName of ['offers', 'items', 'dailyCounts'] as const) {
    await transaction.deleteFrom(tableName).where('storeId', '=', storeId).execute();
  }
  await transaction
    .updateTable('ratings')
    .set({ replyText: null, repliedAt: null, replyStatus: 'visible', replyHiddenReason: null })
    .where('storeId', '=', storeId)
    .where('replyText', 'is not', null)
    .execute();
  await transaction.deleteFrom('notifications').where('storeId', '=', storeId).where('kind', '=', 'reply').execute();
}

/** Deletes everything that owners added to `store`, which has just lost its owner, and writes its saved listing back. */
export async function restoreUnclaimedListing(
  transaction: DatabaseTransaction,
  context: WriteContext,
  store: StoreRow,
): Promise<StoreRow> {
  const { unclaimedListing } = await transaction
    .selectFrom('stores')
    .select('unclaimedListing')
    .where('id', '=', store.id)
    .$castTo<{ unclaimedListing: Listing }>()
    .executeTakeFirstOrThrow();
  const { photoIds, source, halalSource, attributesSource, ...fields } = unclaimedListing;

  await deleteOwnerContent(transaction, store.id);
  const editedStore = await applyStoreChanges(transaction, context, store, fields);
  const restoredStore = await writeStoreColumns(transaction, context, editedStore, {
    // A photo that the owner removed may have been pruned.
    photoIds: photoIds.filter(photoId => store.photoIds.includes(photoId)),
    source,
    halalSource,
    attributesSource,
    unclaimedListing: null,
    ownedSince: null,
  });
  await transaction
    .deleteFrom('storeRevisions')
    .where('storeId', '=', store.id)
    .where('createdAt', '>=', store.ownedSince)
    .execute();
  return restoredStore;
}
