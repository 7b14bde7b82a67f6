import type { Actor } from '../../../actor.ts';
import type { DatabaseTransaction } from '../../../database/connection.ts';
import { runInTransaction } from '../../../database/transactions.ts';
import type { MemberContext } from '../../../http/context.ts';
import { parseAmount } from '../../../input/amounts.ts';
import { cancelOpenClaims } from '../../marketplace/claims/openClaims.ts';
import { toItemResponse } from '../../marketplace/items/itemResponse.ts';
import { getItemRow, ITEM_COLUMNS, type ItemRow } from '../../marketplace/items/itemRows.ts';
import type { Item, ItemChanges, ItemInput } from '../../marketplace/items/schemas.ts';
import { lockStoreForAction, type StoreRow } from '../../marketplace/stores/storeRows.ts';
import { resolvePhotoIds } from '../../platform/media/photoIds.ts';
import { screenItems } from '../../platform/moderation/listingScreening.ts';
import { recordManagerEdit } from '../../platform/moderation/managerEdits.ts';
import { indexItemText, indexStoreText } from '../../platform/textSearch/textIndex.ts';
import { computeItemColumns, type ItemColumns } from './itemColumns.ts';
import { assertWithinItemLimit } from './itemLimit.ts';

async function resolveItemColumns(
  transaction: DatabaseTransaction,
  actor: Actor,
  { photos, photoIds, ...fields }: ItemInput & { photoIds?: string[] },
): Promise<ItemColumns & { photoIds?: string[] }> {
  return {
    ...computeItemColumns(fields),
    photoIds:
      photos && (await resolvePhotoIds(transaction, photos, { uploaderId: actor.userId, currentIds: photoIds })),
  };
}

/** The stored 0 of an item on request is not a price: it is never kept, and a real price replaces the kind. */
function applyItemChanges(item: ItemRow, changes: ItemChanges): ItemInput & { photoIds: string[] } {
  if (item.priceKind !== 'on_request') {
    return { ...item, ...changes };
  }
  const { price, currency = item.currency } = changes;
  const priceKind = changes.priceKind ?? (price && parseAmount('price', price, currency) > 0 ? 'fixed' : 'on_request');
  return { ...item, ...changes, price, priceKind };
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
    await assertWithinItemLimit(transaction, storeId, 1);
    const columns = await resolveItemColumns(transaction, context.actor, input);

    const item = await transaction
      .insertInto('items')
      .values({ ...columns, id, storeId, createdAt: context.now })
      .returning(ITEM_COLUMNS)
      .executeTakeFirstOrThrow();
    await indexItemText(transaction, item);
    await recordManagerEdit(
      transaction,
      { userId: context.user.id, storeId, targetType: 'item', targetIds: [id] },
      context.now,
    );
    await screenItems(transaction, store, [item], context.now);
    return toItemResponse(context, item, store);
  });
}

export function updateItem(context: MemberContext, itemId: string, changes: ItemChanges): Promise<Item> {
  return runInTransaction(context.database, async transaction => {
    const store = await lockStoreOfItem(transaction, itemId, context.actor);
    const item = await getItemRow(transaction, itemId);
    const columns = await resolveItemColumns(transaction, context.actor, applyItemChanges(item, changes));

    const updatedItem = await transaction
      .updateTable('items')
      .set(columns)
      .where('id', '=', itemId)
      .returning(ITEM_COLUMNS)
      .executeTakeFirstOrThrow();
    await indexItemText(transaction, updatedItem);
    await recordManagerEdit(
      transaction,
      { userId: context.user.id, storeId: store.id, targetType: 'item', targetIds: [itemId] },
      context.now,
    );
    await screenItems(transaction, store, [updatedItem], context.now);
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
