import type { DatabaseTransaction } from '../../database/connection.ts';
import { ApiError } from '../../http/apiError.ts';
import type { MemberContext } from '../../http/context.ts';
import { moveOffersToTimeZone } from '../offers/offerTimeZone.ts';
import { indexStoreText } from '../textSearch/textIndex.ts';
import { assertPublishable } from './publishRequirements.ts';
import type { Store, StoreChanges, StoreInput } from './schemas.ts';
import { computeStoreColumns, createBlankStore } from './storeColumns.ts';
import { toStoreResponse } from './storeResponse.ts';
import { getOwnedStore, lockOwnedStore, STORE_COLUMNS } from './storeRows.ts';

const MAX_STORES_PER_OWNER = 50;

async function assertBelowStoreLimit(transaction: DatabaseTransaction, ownerId: string): Promise<void> {
  // The owner's row is locked so that concurrent requests cannot both count below the limit.
  await transaction.selectFrom('users').select('id').where('id', '=', ownerId).forNoKeyUpdate().execute();
  const stores = await transaction.selectFrom('stores').select('id').where('ownerId', '=', ownerId).execute();

  if (stores.length >= MAX_STORES_PER_OWNER) {
    throw new ApiError('store_limit_reached', `An owner can have at most ${MAX_STORES_PER_OWNER} stores`);
  }
}

export function createStore(context: MemberContext, { id, ...input }: StoreInput & { id: string }): Promise<Store> {
  return context.database.transaction().execute(async transaction => {
    await assertBelowStoreLimit(transaction, context.user.id);
    const columns = await computeStoreColumns(transaction, createBlankStore(context.user.id), input);

    const store = await transaction
      .insertInto('stores')
      .values({ ...columns, id, createdAt: context.now })
      .returning(STORE_COLUMNS)
      .executeTakeFirstOrThrow();
    await indexStoreText(transaction, store.id);
    return toStoreResponse(context, store);
  });
}

export function updateStore(context: MemberContext, storeId: string, changes: StoreChanges): Promise<Store> {
  return context.database.transaction().execute(async transaction => {
    const store = await lockOwnedStore(transaction, storeId, context.user.id);
    const columns = await computeStoreColumns(transaction, store, changes);
    if (store.status === 'published') {
      assertPublishable(columns);
    }

    await transaction.updateTable('stores').set(columns).where('id', '=', storeId).execute();
    await moveOffersToTimeZone(transaction, store, columns.timeZone);
    await indexStoreText(transaction, storeId);
    return toStoreResponse(context, { ...store, ...columns });
  });
}

export function setStoreStatus(context: MemberContext, storeId: string, status: 'draft' | 'published'): Promise<Store> {
  return context.database.transaction().execute(async transaction => {
    const store = await lockOwnedStore(transaction, storeId, context.user.id);
    if (store.status === 'hidden') {
      throw new ApiError('store_hidden', `Store ${storeId} is hidden; only an administrator can change its status`);
    }
    if (status === 'published') {
      assertPublishable(store);
    }

    await transaction.updateTable('stores').set({ status }).where('id', '=', storeId).execute();
    return toStoreResponse(context, { ...store, status });
  });
}

export async function deleteStore({ database, user }: MemberContext, storeId: string): Promise<void> {
  const store = await getOwnedStore(database, storeId, user.id);
  await database.deleteFrom('stores').where('id', '=', store.id).execute();
}
