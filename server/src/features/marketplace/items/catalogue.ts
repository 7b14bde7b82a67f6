import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Actor } from '../../../actor.ts';
import type { RequestContext } from '../../../http/context.ts';
import { createPage, mapPage, type Page } from '../../../http/pagination.ts';
import { isActionAllowed } from '../stores/storeAccess.ts';
import { getVisibleStore, type StoreRow } from '../stores/storeRows.ts';
import { buildCatalogueSearch } from './catalogueSearch.ts';
import { toItemResponse } from './itemResponse.ts';
import { ITEM_COLUMNS } from './itemRows.ts';
import type { Item, ItemPageQuery, ItemSections } from './schemas.ts';

const MAX_SECTION_COUNT = 100;
const SORT_ORDER = sql`sort_group, sort_value, title, id`;

/** Rows ascend by `group`, then by `value`, and then by title. */
interface SortKey {
  group: RawBuilder<unknown>;
  value: RawBuilder<unknown>;
}

/** The groups put the items without a comparable price last, and keep currencies and units apart. */
const SORT_KEYS: Record<NonNullable<ItemPageQuery['sort']>, SortKey> = {
  newest: { group: sql`''`, value: sql`-date_part('epoch', created_at)` },
  title: { group: sql`''`, value: sql`0` },
  price: { group: sql`concat(price_kind = 'on_request', currency)`, value: sql`price` },
  unitPrice: { group: sql`concat(unit_price IS NULL, currency, unit_price_unit)`, value: sql`coalesce(unit_price, 0)` },
};

function buildVisibleCondition(actor: Actor, store: StoreRow): RawBuilder<SqlBool> {
  return isActionAllowed(actor, 'viewUnpublished', store) ? sql`true` : sql`hidden_reason IS NULL`;
}

export async function listStoreItems(
  context: RequestContext,
  storeId: string,
  { q, section, sort, limit, cursor }: ItemPageQuery,
): Promise<Page<Item>> {
  const { database } = context;
  const store = await getVisibleStore(database, storeId, context.actor);
  // queryTime is the same on every page, so that a promotion that ends meanwhile repeats no item.
  const queryTime = cursor?.queryTime ?? context.now;
  const search = q ? await buildCatalogueSearch(database, storeId, q) : null;
  const { group, value } = search && !sort ? { group: sql`''`, value: search.rank } : SORT_KEYS[sort ?? 'newest'];
  // The prefix sorts the promoted items first.
  const sortGroup = sql<string>`(CASE WHEN promoted_until > ${queryTime} THEN 'f' ELSE 't' END || ${group}) COLLATE "C"`;
  const sortValue = sql<number>`(${value})::float8`;

  let query = database
    .selectFrom('items')
    .select(['id as itemId', sortGroup.as('sortGroup'), sortValue.as('sortValue')])
    .where('storeId', '=', storeId)
    .where(buildVisibleCondition(context.actor, store))
    .orderBy(SORT_ORDER)
    .limit(limit + 1);
  if (section) {
    query = query.where('section', '=', section);
  }
  if (search) {
    query = query.where(search.isMatch);
  }
  if (cursor) {
    query = query.where(sql<SqlBool>`(${sortGroup}, ${sortValue}, title, id) > (${sql.join(cursor.sortKey)})`);
  }

  // Every item of the store is sorted, so the other columns are read for the page alone.
  const rows = await database
    .selectFrom(query.as('sortKeys'))
    .innerJoin('items', 'items.id', 'sortKeys.itemId')
    .select([...ITEM_COLUMNS, 'sortGroup', 'sortValue'])
    .orderBy(SORT_ORDER)
    .execute();
  const page = createPage(rows, limit, item => ({
    queryTime,
    sortKey: [item.sortGroup, item.sortValue, item.title, item.id],
  }));
  return mapPage(page, item => toItemResponse(context, item, store));
}

export async function listItemSections({ database, actor }: RequestContext, storeId: string): Promise<ItemSections> {
  const store = await getVisibleStore(database, storeId, actor);
  const groups = await database
    .selectFrom('items')
    .select(eb => ['section', eb.fn.countAll<number>().as('itemCount')])
    .where('storeId', '=', storeId)
    .where(buildVisibleCondition(actor, store))
    .groupBy('section')
    .orderBy('itemCount', 'desc')
    .orderBy('section')
    .execute();

  return {
    itemCount: groups.reduce((total, { itemCount }) => total + itemCount, 0),
    sections: groups
      .flatMap(({ section, itemCount }) => (section === null ? [] : [{ name: section, itemCount }]))
      .slice(0, MAX_SECTION_COUNT),
  };
}
