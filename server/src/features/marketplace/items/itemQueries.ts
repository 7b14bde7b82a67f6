import { sql, type SqlBool } from 'kysely';

import type { RequestContext } from '../../../http/context.ts';
import { createPage, mapPage, type Page } from '../../../http/pagination.ts';
import { getVisibleStore } from '../stores/storeRows.ts';
import { toItemResponse } from './itemResponse.ts';
import { getItemRow, ITEM_COLUMNS } from './itemRows.ts';
import type { Item, ItemPageQuery } from './schemas.ts';

export async function getItem(context: RequestContext, itemId: string): Promise<Item> {
  const item = await getItemRow(context.database, itemId);
  const store = await getVisibleStore(context.database, item.storeId, context.actor);
  return toItemResponse(context, item, store);
}

export async function listStoreItems(
  context: RequestContext,
  storeId: string,
  { limit, cursor }: ItemPageQuery,
): Promise<Page<Item>> {
  const store = await getVisibleStore(context.database, storeId, context.actor);
  // queryTime is the same on every page, so that a promotion that ends meanwhile repeats no item.
  const queryTime = cursor?.queryTime ?? context.now;
  const isPromotedAtQueryTime = sql<boolean>`(promoted_until > ${queryTime}) IS TRUE`;

  let query = context.database
    .selectFrom('items')
    .select([...ITEM_COLUMNS, isPromotedAtQueryTime.as('isPromoted')])
    .where('storeId', '=', storeId)
    .orderBy('isPromoted', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) {
    query = query.where(
      sql<SqlBool>`(${isPromotedAtQueryTime}, created_at, id) < (${cursor.isPromoted}, ${cursor.createdAt}, ${cursor.id})`,
    );
  }

  const items = await query.execute();
  const page = createPage(items, limit, ({ isPromoted, createdAt, id }) => ({ queryTime, isPromoted, createdAt, id }));
  return mapPage(page, item => toItemResponse(context, item, store));
}
