import type { DatabaseTransaction } from '../../database/connection.ts';
import { ApiError } from '../../http/apiError.ts';
import type { MemberContext } from '../../http/context.ts';
import { parseAmount } from '../../input/amounts.ts';
import { resolvePhotoIds } from '../media/photoIds.ts';
import { lockOwnedStore, type StoreRow } from '../stores/storeRows.ts';
import { indexStoreText } from '../textSearch/textIndex.ts';
import { toItemResponse } from './itemResponse.ts';
import { getItemRow, ITEM_COLUMNS, type ItemRow } from './itemRows.ts';
import type { Item, ItemChanges, ItemInput } from './schemas.ts';

const MAX_ITEMS_PER_STORE = 500;

type ItemColumns = Pick<ItemRow, 'title' | 'price' | 'currency'> & Partial<Pick<ItemRow, 'description' | 'photoIds'>>;

async function computeItemColumns(
  transaction: DatabaseTransaction,
  store: StoreRow,
  { title, description, price, currency, photos }: ItemInput,
): Promise<ItemColumns> {
  return {
    title,
    description,
    price: parseAmount('price', price, currency),
    currency,
    photoIds: photos && (await resolvePhotoIds(transaction, store.ownerId, photos)),
  };
}

async function assertBelowItemLimit(transaction: DatabaseTransaction, storeId: string): Promise<void> {
  const { itemCount } = await transaction
    .selectFrom('items')
    .select(eb => eb.fn.countAll<number>().as('itemCount'))
    .where('storeId', '=', storeId)
    .executeTakeFirstOrThrow();

  if (itemCount >= MAX_ITEMS_PER_STORE) {
    throw new ApiError('item_limit_reached', `A store can have at most ${MAX_ITEMS_PER_STORE} items`);
  }
}

async function lockStoreOfItem(transaction: DatabaseTransaction, itemId: string, userId: string): Promise<StoreRow> {
  const { storeId } = await getItemRow(transaction, itemId);
  return lockOwnedStore(transaction, storeId, userId);
}

export function createItem(
  context: MemberContext,
  storeId: string,
  { id, ...input }: ItemInput & { id: string },
): Promise<Item> {
  return context.database.transaction().execute(async transaction => {
    const store = await lockOwnedStore(transaction, storeId, context.user.id);
    await assertBelowItemLimit(transaction, storeId);
    const columns = await computeItemColumns(transaction, store, input);

    const item = await transaction
      .insertInto('items')
      .values({ ...columns, id, storeId, createdAt: context.now })
      .returning(ITEM_COLUMNS)
      .executeTakeFirstOrThrow();
    await indexStoreText(transaction, storeId);
    return toItemResponse(context, item, store);
  });
}

export function updateItem(context: MemberContext, itemId: string, changes: ItemChanges): Promise<Item> {
  return context.database.transaction().execute(async transaction => {
    const store = await lockStoreOfItem(transaction, itemId, context.user.id);
    const item = await getItemRow(transaction, itemId);
    const columns = await computeItemColumns(transaction, store, { ...item, ...changes });

    const updatedItem = await transaction
      .updateTable('items')
      .set(columns)
      .where('id', '=', itemId)
      .returning(ITEM_COLUMNS)
      .executeTakeFirstOrThrow();
    await indexStoreText(transaction, store.id);
    return toItemResponse(context, updatedItem, store);
  });
}

export function deleteItem(context: MemberContext, itemId: string): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const store = await lockStoreOfItem(transaction, itemId, context.user.id);
    await transaction.deleteFrom('items').where('id', '=', itemId).execute();
    await indexStoreText(transaction, store.id);
  });
}
