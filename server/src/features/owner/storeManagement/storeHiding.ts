import type { DatabaseTransaction } from '../../../database/connection.ts';
import type { StoreStatus } from '../../../database/tables.js';
import { listMissingFields } from '../../marketplace/stores/publishRequirements.ts';
import type { StoreRow } from '../../marketplace/stores/storeRows.ts';
import { type WriteContext, writeStoreColumns } from './storeWrites.ts';

export function getHidingState(
  transaction: DatabaseTransaction,
  storeId: string,
): Promise<{ statusBeforeHiding: StoreStatus | null; isHiddenBySuspension: boolean }> {
  return transaction
    .selectFrom('stores')
    .select(['statusBeforeHiding', 'isHiddenBySuspension'])
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow();
}

/** Hides a locked store. One that is already hidden keeps the status to which it returns. */
export function hideStore(
  transaction: DatabaseTransaction,
  context: WriteContext,
  store: StoreRow,
  cause: { hiddenReason: string; isHiddenBySuspension: boolean },
): Promise<StoreRow> {
  return writeStoreColumns(transaction, context, store, {
    ...cause,
    status: 'hidden',
    ...(store.status !== 'hidden' && { statusBeforeHiding: store.status }),
  });
}

/** Returns a locked, hidden store to its earlier status. */
export async function restoreStore(
  transaction: DatabaseTransaction,
  context: WriteContext,
  store: StoreRow,
): Promise<StoreRow> {
  const { statusBeforeHiding } = await getHidingState(transaction, store.id);
  // The owner can edit a hidden store, so it may no longer have what publishing requires.
  const isPublishable = statusBeforeHiding === 'published' && listMissingFields(store).length === 0;
  return writeStoreColumns(transaction, context, store, {
    status: isPublishable ? 'published' : 'draft',
    statusBeforeHiding: null,
    hiddenReason: null,
    isHiddenBySuspension: false,
  });
}

export async function restoreStoreIfHiddenBySuspension(
  transaction: DatabaseTransaction,
  context: WriteContext,
  store: StoreRow,
): Promise<StoreRow> {
  const { isHiddenBySuspension } = await getHidingState(transaction, store.id);
  return isHiddenBySuspension ? restoreStore(transaction, context, store) : store;
}
