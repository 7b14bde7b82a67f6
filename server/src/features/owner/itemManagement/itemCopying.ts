import type { Database } from '../../../database/connection.ts';
import { runInTransaction } from '../../../database/transactions.ts';
import type { MemberContext } from '../../../http/context.ts';
import type { ItemRow } from '../../marketplace/items/itemRows.ts';
import type { ItemCopyResult } from '../../marketplace/items/schemas.ts';
import { getStoreForAction, lockStoreForAction } from '../../marketplace/stores/storeRows.ts';
import { recordManagerEdit } from '../../platform/moderation/managerEdits.ts';
import { indexStoreText } from '../../platform/textSearch/textIndex.ts';
import { assertWithinItemLimit } from './itemLimit.ts';

/** Ratings and promotions belong to one branch. `createdAt` gives the copy the order of the original. */
const COPIED_COLUMNS = [
  'title',
  'description',
  'section',
  'isAvailable',
  'barcode',
  'sku',
  'price',
  'currency',
  'priceKind',
  'priceUnit',
  'priceChangedAt',
  'sizeAmount',
  'sizeUnit',
  'photoIds',
  'hiddenReason',
  'createdAt',
] as const;

type ItemIdentity = Pick<ItemRow, 'id' | 'title' | 'barcode' | 'sku'>;

function listItemIdentities(database: Database, storeId: string): Promise<ItemIdentity[]> {
  return database
    .selectFrom('items')
    .select(['id', 'title', 'barcode', 'sku'])
    .where('storeId', '=', storeId)
    .execute();
}

/** Items are the same by barcode, SKU or title, except that two barcodes tell equal titles apart. */
function listMissingItems(sourceItems: ItemIdentity[], targetItems: ItemIdentity[]): ItemIdentity[] {
  const listTitles = (items: ItemIdentity[]): Set<string> => new Set(items.map(item => item.title.toLowerCase()));
  const barcodes = new Set(targetItems.map(item => item.barcode));
  const skus = new Set(targetItems.map(item => item.sku));
  const titles = listTitles(targetItems);
  const titlesWithoutBarcode = listTitles(targetItems.filter(item => item.barcode === null));

  return sourceItems.filter(({ title, barcode, sku }) => {
    const hasSameCode = (barcode !== null && barcodes.has(barcode)) || (sku !== null && skus.has(sku));
    const comparableTitles = barcode === null ? titles : titlesWithoutBarcode;
    return !hasSameCode && !comparableTitles.has(title.toLowerCase());
  });
}

/** Adds the items that the target lacks and changes none that it has, so a retry adds nothing twice. */
export function copyItems(
  { database, actor, now }: MemberContext,
  sourceStoreId: string,
  targetStoreId: string,
): Promise<ItemCopyResult> {
  return runInTransaction(database, async transaction => {
    await getStoreForAction(transaction, sourceStoreId, actor, 'manageItems');
    await lockStoreForAction(transaction, targetStoreId, actor, 'manageItems');
    const sourceItems = await listItemIdentities(transaction, sourceStoreId);
    const targetItems = await listItemIdentities(transaction, targetStoreId);
    const missingIds = listMissingItems(sourceItems, targetItems).map(item => item.id);
    await assertWithinItemLimit(transaction, targetStoreId, missingIds.length);

    const copies = transaction
      .selectFrom('items')
      .select(eb => [eb.val(targetStoreId).as('storeId'), ...COPIED_COLUMNS])
      .where(eb => eb('id', '=', eb.fn.any(eb.val(missingIds))));
    const copiedItems = await transaction
      .insertInto('items')
      .columns(['storeId', ...COPIED_COLUMNS])
      .expression(copies)
      .returning('id')
      .execute();
    const targetIds = copiedItems.map(item => item.id);
    await recordManagerEdit(
      transaction,
      { userId: actor.userId, storeId: targetStoreId, targetType: 'item', targetIds },
      now,
    );
    await indexStoreText(transaction, targetStoreId);
    return { copiedCount: missingIds.length, existingCount: sourceItems.length - missingIds.length };
  });
}
