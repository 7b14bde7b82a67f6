import type { DatabaseTransaction } from '../../../database/connection.ts';
import { runInTransaction } from '../../../database/transactions.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { cancelOpenClaims } from '../../marketplace/claims/openClaims.ts';
import type { Store, StoreChanges, StoreInput } from '../../marketplace/stores/schemas.ts';
import { buildOwnerCondition } from '../../marketplace/stores/storeAccess.ts';
import { toStoreResponse } from '../../marketplace/stores/storeResponse.ts';
import { lockStoreForAction } from '../../marketplace/stores/storeRows.ts';
import { insertStore, applyStoreChanges, writeStoreColumns } from './storeWrites.ts';

const MAX_STORES_PER_OWNER = 50;

async function assertBelowStoreLimit(transaction: DatabaseTransaction, ownerId: string): Promise<void> {
  // The owner's row is locked so that concurrent requests cannot both count below the limit.
  await transaction.selectFrom('users').select('id').where('id', '=', ownerId).forNoKeyUpdate().execute();
  const stores = await transaction.selectFrom('stores').select('id').where(buildOwnerCondition(ownerId)).execute();

  if (stores.length >= MAX_STORES_PER_OWNER) {
    throw new ApiError('store_limit_reached', `An owner can have at most ${MAX_STORES_PER_OWNER} stores`);
  }
}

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
    return toStoreResponse(context, await applyStoreChanges(transaction, context, store, changes));
  });
}

export function setStoreStatus(context: MemberContext, storeId: string, status: 'draft' | 'published'): Promise<Store> {
  return runInTransaction(context.database, async transaction => {
    const store = await lockStoreForAction(transaction, storeId, context.actor, 'publish');
    if (store.status === 'hidden') {
      throw new ApiError('store_hidden', `Store ${storeId} is hidden; only an administrator can change its status`);
    }
    const closedAt = status === 'published' ? null : store.closedAt;
    return toStoreResponse(context, await writeStoreColumns(transaction, context, store, { status, closedAt }));
  });
}

export function deleteStore({ database, actor, now }: MemberContext, storeId: string): Promise<void> {
  return runInTransaction(database, async transaction => {
    await lockStoreForAction(transaction, storeId, actor, 'delete');
    await cancelOpenClaims(transaction, { storeId }, now);
    await transaction.deleteFrom('stores').where('id', '=', storeId).execute();
  });
}
