import { runInTransaction } from '../../../database/transactions.ts';
import type { MemberContext } from '../../../http/context.ts';
import type { Store, StoreChanges, StoreInput } from '../../marketplace/stores/schemas.ts';
import { toStoreResponse } from '../../marketplace/stores/storeResponse.ts';
import { lockStoreForAction } from '../../marketplace/stores/storeRows.ts';
import { refuseNewDuplicate } from './duplicateGuard.ts';
import { removeOwnedStore } from './ownerChange.ts';
import { writeStoreStatus } from './storeClosure.ts';
import { assertBelowStoreLimit } from './storeLimit.ts';
import { insertStore, applyStoreChanges } from './storeWrites.ts';

export function createStore(context: MemberContext, { id, ...input }: StoreInput & { id: string }): Promise<Store> {
  return runInTransaction(context.database, async transaction => {
    await assertBelowStoreLimit(transaction, context.user.id);
    const store = await insertStore(transaction, context, { id, ownerId: context.user.id, source: 'owner' }, input);
    return toStoreResponse(context, store);
  });
}

export function updateStore(context: MemberContext, storeId: string, changes: StoreChanges): Promise<Store> {
  return runInTransaction(context.database, async transaction => {
    const store = await lockStoreForAction(transaction, storeId, context.actor, 'edit');
    const updatedStore = await applyStoreChanges(transaction, context, store, changes);
    await refuseNewDuplicate(transaction, store, updatedStore);
    return toStoreResponse(context, updatedStore);
  });
}

export function setStoreStatus(context: MemberContext, storeId: string, status: 'draft' | 'published'): Promise<Store> {
  return runInTransaction(context.database, async transaction => {
    const store = await lockStoreForAction(transaction, storeId, context.actor, 'publish');
    const updatedStore = await writeStoreStatus(transaction, context, store, status);
    await refuseNewDuplicate(transaction, store, updatedStore);
    return toStoreResponse(context, updatedStore);
  });
}

export function deleteStore(context: MemberContext, storeId: string): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    const store = await lockStoreForAction(transaction, storeId, context.actor, 'delete');
    await removeOwnedStore(transaction, context, store);
  });
}
