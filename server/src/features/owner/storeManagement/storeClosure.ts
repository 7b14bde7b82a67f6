import type { Updateable } from 'kysely';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import type { Stores } from '../../../database/tables.js';
import { ApiError } from '../../../http/apiError.ts';
import { cancelOpenClaims } from '../../marketplace/claims/openClaims.ts';
import type { StoreRow } from '../../marketplace/stores/storeRows.ts';
import { type WriteContext, writeStoreColumns } from './storeWrites.ts';

type OwnerStatus = 'draft' | 'published';

/** A hidden store takes `status` when it is restored. */
export function buildStatusColumns(store: StoreRow, status: OwnerStatus): Updateable<Stores> {
  return store.status === 'hidden' ? { statusBeforeHiding: status } : { status };
}

/** Publishes or unpublishes a store for its owner. Publishing reopens a closed store. */
export function writeStoreStatus(
  transaction: DatabaseTransaction,
  context: WriteContext,
  store: StoreRow,
  status: OwnerStatus,
): Promise<StoreRow> {
  if (store.status === 'hidden') {
    throw new ApiError('store_hidden', `Store ${store.id} is hidden; only an administrator can change its status`);
  }
  const closedAt = status === 'published' ? null : store.closedAt;
  return writeStoreColumns(transaction, context, store, { status, closedAt });
}

/** It reopens a closed store, and leaves a hidden one hidden. */
export function publishUnclaimedStore(
  transaction: DatabaseTransaction,
  context: WriteContext,
  store: StoreRow,
): Promise<StoreRow> {
  return writeStoreColumns(transaction, context, store, { closedAt: null, ...buildStatusColumns(store, 'published') });
}

/** Unpublishes a locked store that has closed for good, and cancels its open claims. A hidden store stays hidden. */
export async function closeStore(
  transaction: DatabaseTransaction,
  context: WriteContext,
  store: StoreRow,
): Promise<StoreRow> {
  await cancelOpenClaims(transaction, { storeId: store.id }, context.now);
  return writeStoreColumns(transaction, context, store, {
    closedAt: store.closedAt ?? context.now,
    ...buildStatusColumns(store, 'draft'),
  });
}
