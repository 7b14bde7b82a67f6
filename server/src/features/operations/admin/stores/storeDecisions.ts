// A decision that is already in effect, as after a lost response, succeeds and is not recorded again.
import type { DatabaseTransaction } from '../../../../database/connection.ts';
import { ApiError, createFieldError } from '../../../../http/apiError.ts';
import type { MemberContext } from '../../../../http/context.ts';
import { enqueueStoreNotice } from '../../../../jobs/notificationEvents.ts';
import { getStoreRole } from '../../../marketplace/stores/storeAccess.ts';
import { lockStoreForAction, type StoreRow } from '../../../marketplace/stores/storeRows.ts';
import { removeOwnedStore } from '../../../owner/storeManagement/ownerChange.ts';
import { closeStore, publishUnclaimedStore } from '../../../owner/storeManagement/storeClosure.ts';
import { mergeStore } from '../../../owner/storeManagement/storeMerge.ts';
import { grantOwnership, moveOwnershipRequests } from '../../../owner/storeRequests/requestOutcomes.ts';
import { recordAction } from '../auditLog.ts';

function assertNotMerged({ id, mergedIntoId }: StoreRow): void {
  if (mergedIntoId !== null) {
    throw new ApiError('store_merged', `Store ${id} is merged into store ${mergedIntoId}`);
  }
}

function assertUnclaimed(store: StoreRow): void {
  if (store.ownerId !== null) {
    throw new ApiError('store_has_owner', `Store ${store.id} has an owner`);
  }
}

export async function lockUnmergedStore(
  transaction: DatabaseTransaction,
  { actor }: MemberContext,
  storeId: string,
): Promise<StoreRow> {
  const store = await lockStoreForAction(transaction, storeId, actor, 'moderate');
  assertNotMerged(store);
  return store;
}

export function closeListedStore(context: MemberContext, storeId: string): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const store = await lockUnmergedStore(transaction, context, storeId);
    if (store.closedAt === null) {
      await closeStore(transaction, context, store);
      await enqueueStoreNotice(transaction, { kind: 'store_closed', storeId, userId: store.ownerId });
      await recordAction(transaction, context, { action: 'close', targetType: 'store', targetId: storeId });
    }
  });
}

/** An owner reopens their store by publishing it. */
export function reopenStore(context: MemberContext, storeId: string): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const store = await lockUnmergedStore(transaction, context, storeId);
    if (store.closedAt !== null) {
      assertUnclaimed(store);
      await publishUnclaimedStore(transaction, context, store);
      await recordAction(transaction, context, { action: 'reopen', targetType: 'store', targetId: storeId });
    }
  });
}

export function transferStore(context: MemberContext, storeId: string, email: string): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const store = await lockUnmergedStore(transaction, context, storeId);
    const { id: userId } = await transaction
      .selectFrom('users')
      .select('id')
      // Anyone can sign up with an address, so only a verified one identifies its holder.
      .where(eb => eb.and({ email, emailVerified: true }))
      .executeTakeFirstOrThrow(() => createFieldError('email', 'member_unknown', 'No verified account has this email'));
    if (getStoreRole({ kind: 'member', userId }, store) !== 'owner') {
      await grantOwnership(transaction, context, store, userId);
      await recordAction(transaction, context, { action: 'transfer', targetType: 'store', targetId: storeId });
    }
  });
}

/** Undoes a takeover: the store returns to its unclaimed listing. */
export function releaseStore(context: MemberContext, storeId: string): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const store = await lockUnmergedStore(transaction, context, storeId);
    if (store.ownedSince === null) {
      assertUnclaimed(store);
      return;
    }
    await removeOwnedStore(transaction, context, store);
    await recordAction(transaction, context, { action: 'release', targetType: 'store', targetId: storeId });
  });
}

export function mergeUnclaimedStore(context: MemberContext, storeId: string, targetId: string): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const store = await lockStoreForAction(transaction, storeId, context.actor, 'moderate');
    const target = await lockStoreForAction(transaction, targetId, context.actor, 'moderate');
    if (store.mergedIntoId === target.id) {
      return;
    }
    assertNotMerged(store);
    assertUnclaimed(store);
    if (target.id === store.id || target.status !== 'published') {
      throw createFieldError('targetId', 'invalid', 'targetId must be another store that is published');
    }

    await mergeStore(transaction, context, store, target);
    await moveOwnershipRequests(transaction, store.id, target);
    await recordAction(transaction, context, { action: 'merge', targetType: 'store', targetId: storeId });
  });
}
