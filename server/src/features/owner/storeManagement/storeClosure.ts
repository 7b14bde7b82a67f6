import type { DatabaseTransaction } from '../../../database/connection.ts';
import { cancelOpenClaims } from '../../marketplace/claims/openClaims.ts';
import type { StoreRow } from '../../marketplace/stores/storeRows.ts';
import { type WriteContext, writeStoreColumns } from './storeWrites.ts';

/** Unpublishes a locked store that has closed for good, and cancels its open claims. A hidden store stays hidden. */
export async function closeStore(
  transaction: DatabaseTransaction,
  context: WriteContext,
  store: StoreRow,
): Promise<StoreRow> {
  await cancelOpenClaims(transaction, { storeId: store.id }, context.now);
  return writeStoreColumns(transaction, context, store, {
    closedAt: store.closedAt ?? context.now,
    ...(store.status === 'hidden' ? { statusBeforeHiding: 'draft' } : { status: 'draft' }),
  });
}
