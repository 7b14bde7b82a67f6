import type { DatabaseTransaction } from '../../../database/connection.ts';
import type { StoreRow } from '../../marketplace/stores/storeRows.ts';
import { getSavedListing } from './savedListing.ts';
import { recordStoreChange } from './storeHistory.ts';
import { applyStoreChanges, type WriteContext, writeStoreColumns } from './storeWrites.ts';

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
  const listing = await getSavedListing(transaction, store.id);
  const { photoIds, source, halalSource, attributesSource, replacedValues, ...fields } = listing;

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
  // This revision protects the administrators' corrections from later imports, as the deleted ones did.
  await recordStoreChange(
    transaction,
    { actor: { kind: 'administrator', userId: null }, now: context.now },
    { ...restoredStore, ...replacedValues },
    restoredStore,
  );
  return restoredStore;
}
