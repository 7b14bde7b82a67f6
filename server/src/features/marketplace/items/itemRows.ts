import type { Selectable } from 'kysely';

import type { Actor } from '../../../actor.ts';
import type { Database } from '../../../database/connection.ts';
import type { Items } from '../../../database/tables.js';
import { createNotFoundError } from '../../../http/apiError.ts';
import { assertContentVisible } from '../stores/storeAccess.ts';
import { getVisibleStore, type StoreRow } from '../stores/storeRows.ts';

/** The columns that a response needs. */
export const ITEM_COLUMNS = [
  'id',
  'storeId',
  'title',
  'description',
  'price',
  'currency',
  'priceKind',
  'priceUnit',
  'priceChangedAt',
  'sizeAmount',
  'sizeUnit',
  'unitPrice',
  'unitPriceUnit',
  'section',
  'isAvailable',
  'barcode',
  'sku',
  'photoIds',
  'ratingAvg',
  'ratingCount',
  'promotedUntil',
  'hiddenReason',
  'createdAt',
] as const;

export type ItemRow = Pick<Selectable<Items>, (typeof ITEM_COLUMNS)[number]>;

/** The caller checks that the item is visible. */
export function getItemRow(database: Database, itemId: string): Promise<ItemRow> {
  return database
    .selectFrom('items')
    .select(ITEM_COLUMNS)
    .where('id', '=', itemId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Item', itemId));
}

export async function getVisibleItem(
  database: Database,
  itemId: string,
  actor: Actor,
): Promise<{ item: ItemRow; store: StoreRow }> {
  const item = await getItemRow(database, itemId);
  const store = await getVisibleStore(database, item.storeId, actor);
  assertContentVisible(actor, store, { id: itemId, isHidden: item.hiddenReason !== null });
  return { item, store };
}
