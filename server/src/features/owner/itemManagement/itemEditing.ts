import type { Actor } from '../../../actor.ts';
import type { DatabaseTransaction } from '../../../database/connection.ts';
import { runInTransaction } from '../../../database/transactions.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { parseAmount } from '../../../input/amounts.ts';
import { cancelOpenClaims } from '../../marketplace/claims/openClaims.ts';
import { toItemResponse } from '../../marketplace/items/itemResponse.ts';
import { getItemRow, ITEM_COLUMNS, type ItemRow } from '../../marketplace/items/itemRows.ts';
import type { Item, ItemChanges, ItemInput } from '../../marketplace/items/schemas.ts';
import { lockStoreForAction, type StoreRow } from '../../marketplace/stores/storeRows.ts';
import { resolvePhotoIds } from '../../platform/media/photoIds.ts';
import { indexItemText, indexStoreText } from '../../platform/textSearch/textIndex.ts';

const MAX_ITEMS_PER_STORE = 500;

type ItemColumns = Pick<ItemRow, 'title' | 'price' | 'currency'> & Partial<Pick<ItemRow, 'description' | 'photoIds'>>;

async function computeItemColumns(
  transaction: DatabaseTransaction,
  actor: Actor,
  { title, description, price, currency, photos, photoIds }: ItemInput & { photoIds?: string[] },
): Promise<ItemColumns> {
  return {
    title,
    description,
    price: parseAmount('price', price, currency),
    currency,
    photoIds:
      photos && (await resolvePhotoIds(transaction, photos, { uploaderId: actor.userId, currentIds: photoIds })),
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

async function lockStoreOfItem(transaction: DatabaseTransaction, itemId: string, actor: Actor): Promise<StoreRow> {
  const { storeId } = await getItemRow(transaction, itemId);
  return lockStoreForAction(transaction, storeId, actor, 'manageItems');
}

export function createItem(
  context: MemberContext,
  storeId: string,
  { id, ...input }: ItemInput & { id: string },
): Promise<Item> {
  return runInTransaction(context.database, async transaction => {
    const store = await lockStoreForAction(transaction, storeId, context.actor, 'manageItems');
    await assertBelowItemLimit(transaction, storeId);
    const columns = await computeItemColumns(transaction, context.actor, input);

    const item = await transaction
      .insertInto('items')
      .values({ ...columns, id, storeId, createdAt: context.now })
      .returning(ITEM_COLUMNS)
      .executeTakeFirstOrThrow();
    await indexItemText(transaction, item);
    return toItemResponse(context, item, store);
  });
}

export function updateItem(context: MemberContext, itemId: string, changes: ItemChanges): Promise<Item> {
  return runInTransaction(context.database, async transaction => {
    const store = await lockStoreOfItem(transaction, itemId, context.actor);
    const item = await getItemRow(transaction, itemId);
    const columns = await computeItemColumns(transaction, context.actor, { ...item, ...changes });

    const updatedItem = await transaction
      .updateTable('items')
      .set(columns)
      .where('id', '=', itemId)
      .returning(ITEM_COLUMNS)
      .executeTakeFirstOrThrow();
    await indexItemText(transaction, updatedItem);
    return toItemResponse(context, updatedItem, store);
  });
}

export function deleteItem(context: MemberContext, itemId: string): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    const store = await lockStoreOfItem(transaction, itemId, context.actor);
    await cancelOpenClaims(transaction, { storeId: store.id, itemId }, context.now);
    await transaction.deleteFrom('items').where('id', '=', itemId).execute();
    await indexStoreText(transaction, store.id);
  });
}
