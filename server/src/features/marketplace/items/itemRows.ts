import type { Selectable } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { Items } from '../../../database/tables.js';
import { createNotFoundError } from '../../../http/apiError.ts';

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
  'createdAt',
] as const;

export type ItemRow = Pick<Selectable<Items>, (typeof ITEM_COLUMNS)[number]>;

/** The caller checks that the item's store is visible. */
export function getItemRow(database: Database, itemId: string): Promise<ItemRow> {
  return database
    .selectFrom('items')
    .select(ITEM_COLUMNS)
    .where('id', '=', itemId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Item', itemId));
}
