// Each function requires the lock of the request's store.
import type { Selectable } from 'kysely';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import type { StoreRequests } from '../../../database/tables.js';
import { enqueueStoreNotice } from '../../../jobs/notificationEvents.ts';
import { getStoreRole } from '../../marketplace/stores/storeAccess.ts';
import type { StoreRow } from '../../marketplace/stores/storeRows.ts';
import { acceptDuplicates } from '../storeManagement/duplicateGuard.ts';
import { changeStoreOwner } from '../storeManagement/ownerChange.ts';
import { writeStoreStatus } from '../storeManagement/storeClosure.ts';
import { applyStoreChanges, type WriteContext } from '../storeManagement/storeWrites.ts';
import { notifyOwnerOfRequest } from './requesting.ts';
import { refusedChangesSchema } from './schemas.ts';

export type StoreRequestRow = Selectable<StoreRequests>;

async function closeRequest(
  transaction: DatabaseTransaction,
  requestId: string,
  outcome: { status: 'approved' | 'rejected'; reason?: string },
): Promise<void> {
  await transaction
    .updateTable('storeRequests')
    // The note is erased too, because it can repeat the number.
    .set({ ...outcome, phone: null, photoIds: [], note: '', changes: '{}' })
    .where('id', '=', requestId)
    .execute();
}

export async function rejectRequest(
  transaction: DatabaseTransaction,
  { id, kind, storeId, userId }: StoreRequestRow,
  reason?: string,
): Promise<void> {
  await closeRequest(transaction, id, { status: 'rejected', reason });
  const noticeKind = kind === 'ownership' ? 'ownership_rejected' : 'duplicate_review_rejected';
  await enqueueStoreNotice(transaction, { kind: noticeKind, storeId, userId, reason });
}

function listOpenOwnershipRequests(transaction: DatabaseTransaction, storeId: string): Promise<StoreRequestRow[]> {
  return transaction
    .selectFrom('storeRequests')
    .selectAll()
    .where(eb => eb.and({ storeId, kind: 'ownership', status: 'open' }))
    .execute();
}

/** Gives the store to `ownerId`, with the photos of their open request. It rejects everyone else's open request. */
export async function grantOwnership(
  transaction: DatabaseTransaction,
  context: WriteContext,
  store: StoreRow,
  ownerId: string,
): Promise<void> {
  const requests = await listOpenOwnershipRequests(transaction, store.id);
  const ownRequest = requests.find(request => request.userId === ownerId);
  await changeStoreOwner(transaction, context, store, { ownerId, addedPhotoIds: ownRequest?.photoIds });

  for (const request of requests) {
    if (request === ownRequest) {
      await closeRequest(transaction, request.id, { status: 'approved' });
    } else {
      await rejectRequest(transaction, request);
    }
  }
}

/** Applies the refused edit, and publishes the store beside its duplicates. */
export async function approveDuplicateReview(
  transaction: DatabaseTransaction,
  context: WriteContext,
  store: StoreRow,
  { id, userId, changes }: StoreRequestRow,
): Promise<void> {
  const editedStore = await applyStoreChanges(transaction, context, store, refusedChangesSchema.parse(changes));
  await acceptDuplicates(transaction, await writeStoreStatus(transaction, context, editedStore, 'published'));
  await closeRequest(transaction, id, { status: 'approved' });
  await enqueueStoreNotice(transaction, { kind: 'duplicate_review_approved', storeId: store.id, userId });
}

/** Moves the open requests of a merged store to `target`, unless the requester owns it or has requested it too. */
export async function moveOwnershipRequests(
  transaction: DatabaseTransaction,
  storeId: string,
  target: StoreRow,
): Promise<void> {
  const targetRequests = await listOpenOwnershipRequests(transaction, target.id);

  for (const { id, userId } of await listOpenOwnershipRequests(transaction, storeId)) {
    const isOwner = getStoreRole({ kind: 'member', userId }, target) === 'owner';
    if (isOwner || targetRequests.some(request => request.userId === userId)) {
      await transaction.deleteFrom('storeRequests').where('id', '=', id).execute();
    } else {
      await transaction.updateTable('storeRequests').set({ storeId: target.id }).where('id', '=', id).execute();
      await notifyOwnerOfRequest(transaction, target, id);
    }
  }
}
