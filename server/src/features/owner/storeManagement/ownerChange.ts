import type { DatabaseTransaction } from '../../../database/connection.ts';
import { enqueueStoreNotice } from '../../../jobs/notificationEvents.ts';
import { cancelOpenClaims } from '../../marketplace/claims/openClaims.ts';
import { deleteInsiderRatings } from '../../marketplace/ratings/insiderRatings.ts';
import { removeAllStaff } from '../../marketplace/staff/staffMembers.ts';
import { listMissingFields } from '../../marketplace/stores/publishRequirements.ts';
import { MAX_STORE_PHOTO_COUNT } from '../../marketplace/stores/schemas.ts';
import type { StoreRow } from '../../marketplace/stores/storeRows.ts';
import { assertMemberNotSuspended } from '../../platform/users/suspension.ts';
import { withdrawDuplicateReview } from './duplicateGuard.ts';
import { endPromotions, refundPromotions } from './promotionEnding.ts';
import { saveUnclaimedListing } from './savedListing.ts';
import { buildStatusColumns, publishUnclaimedStore } from './storeClosure.ts';
import { restoreStoreIfHiddenBySuspension } from './storeHiding.ts';
import { assertBelowStoreLimit } from './storeLimit.ts';
import { type WriteContext, writeStoreColumns } from './storeWrites.ts';
import { restoreUnclaimedListing } from './unclaimedListing.ts';

interface OwnerChange {
  /** `null` leaves the store unclaimed. */
  ownerId: string | null;
  /** They precede the store's present photos. */
  addedPhotoIds?: string[];
}

/** The one function that changes the owner of a locked store. A store that then lacks a photo becomes a draft. */
export async function changeStoreOwner(
  transaction: DatabaseTransaction,
  context: WriteContext,
  store: StoreRow,
  { ownerId, addedPhotoIds = [] }: OwnerChange,
): Promise<StoreRow> {
  const { id: storeId, ownerId: formerOwnerId } = store;
  const { actor, now } = context;

  if (formerOwnerId === null) {
    await saveUnclaimedListing(transaction, storeId, store, now);
  } else {
    if (actor.kind === 'administrator') {
      await refundPromotions(transaction, storeId, now);
      await enqueueStoreNotice(transaction, { kind: 'ownership_removed', storeId, userId: formerOwnerId });
    }
    await endPromotions(transaction, storeId, now);
    await cancelOpenClaims(transaction, { storeId }, now);
    await withdrawDuplicateReview(transaction, storeId);
    await removeAllStaff(transaction, storeId, ownerId);
    // These open screens that the former owner can no longer use.
    await transaction
      .deleteFrom('notifications')
      .where(eb => eb.and({ storeId, userId: formerOwnerId }))
      .execute();
  }

  if (ownerId !== null) {
    await assertMemberNotSuspended(transaction, ownerId);
    await assertBelowStoreLimit(transaction, ownerId);
    await deleteInsiderRatings(transaction, storeId, ownerId);
    await enqueueStoreNotice(transaction, { kind: 'ownership_granted', storeId, userId: ownerId });
  }

  const photoIds = [...new Set([...addedPhotoIds, ...store.photoIds])].slice(0, MAX_STORE_PHOTO_COUNT);
  const isIncomplete = listMissingFields({ ...store, ownerId, photoIds }).length > 0;
  const transferredStore = await writeStoreColumns(transaction, context, store, {
    ownerId,
    photoIds,
    ...(isIncomplete && buildStatusColumns(store, 'draft')),
  });
  return restoreStoreIfHiddenBySuspension(transaction, context, transferredStore);
}

/** Deletes a locked store for its owner. One that was once unclaimed returns to that listing, with its ratings. */
export async function removeOwnedStore(
  transaction: DatabaseTransaction,
  context: WriteContext,
  store: StoreRow,
): Promise<void> {
  if (store.ownedSince === null) {
    await cancelOpenClaims(transaction, { storeId: store.id }, context.now);
    await transaction.deleteFrom('stores').where('id', '=', store.id).execute();
    return;
  }

  const unclaimedStore = await changeStoreOwner(transaction, context, store, { ownerId: null });
  const restoredStore = await restoreUnclaimedListing(transaction, context, unclaimedStore);
  if (restoredStore.closedAt === null) {
    await publishUnclaimedStore(transaction, context, restoredStore);
  }
}
