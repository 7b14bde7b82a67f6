import type { SelectQueryBuilder } from 'kysely';

import { compileOnce } from '../../../database/compiledQueries.ts';
import type { Database } from '../../../database/connection.ts';
import type { DB } from '../../../database/tables.js';
import type { RequestContext } from '../../../http/context.ts';
import type { Page } from '../../../http/pagination.ts';
import { toItemResponse } from '../../marketplace/items/itemResponse.ts';
import { getVisibleItem, ITEM_COLUMNS } from '../../marketplace/items/itemRows.ts';
import { computeOpenStatus } from '../../marketplace/stores/openStatus.ts';
import { STORE_COLUMNS } from '../../marketplace/stores/storeRows.ts';
import { listProductKeys } from '../../platform/textSearch/analyzer/productKeys.ts';
import { describeTextResult } from '../../platform/textSearch/interpretation.ts';
import { matchAnyTerm } from '../../platform/textSearch/tsquery.ts';
import { convertChordToKm } from '../storeSearch/distance.ts';
import { type RankedItemPage, rankItems, rankMatchingItems, rankRelatedItems } from './itemRanking.ts';
import type { ItemPage, ItemSearch, NearbyItem, SameProductSearch } from './schemas.ts';

function selectItems(database: Database, itemIds: string[]): SelectQueryBuilder<DB, 'items', object> {
  return database.selectFrom('items').where(eb => eb('items.id', '=', eb.fn.any(eb.val(itemIds))));
}

const listItems = compileOnce((database, { itemIds }: { itemIds: string[] }) =>
  selectItems(database, itemIds).select(ITEM_COLUMNS),
);

const listItemStores = compileOnce((database, { itemIds }: { itemIds: string[] }) =>
  database
    .selectFrom('stores')
    .select(STORE_COLUMNS)
    .where('id', 'in', selectItems(database, itemIds).select('storeId')),
);

async function toNearbyItems(
  context: RequestContext,
  page: RankedItemPage,
  statusTime: Date = context.now,
): Promise<Page<NearbyItem>> {
  const { database } = context;
  const { data: rankedItems, nextCursor } = page;
  const itemIds = rankedItems.map(({ sortKey }) => sortKey.id);
  const [items, stores] = await Promise.all([listItems(database, { itemIds }), listItemStores(database, { itemIds })]);

  const data = rankedItems.flatMap(({ tier, sortKey }) => {
    const item = items.find(({ id }) => id === sortKey.id);
    const store = stores.find(({ id }) => id === item?.storeId);
    // Either is absent when it was deleted after the ranking.
    if (!item || !store) {
      return [];
    }
    const response = toItemResponse(context, item, store);
    return {
      distanceKm: convertChordToKm(sortKey.chord),
      ...response,
      store: { openStatus: computeOpenStatus(store, statusTime), ...store, ...response.store },
      isPromoted: tier === 'promoted',
    };
  });
  return { data, nextCursor };
}

export async function searchItems(context: RequestContext, search: ItemSearch): Promise<ItemPage> {
  const rankedPage = await rankItems(context.database, search, context.now);
  const ids = rankedPage.data.map(({ sortKey }) => sortKey.id);
  const [page, interpretation] = await Promise.all([
    toNearbyItems(context, rankedPage, search.openAt),
    describeTextResult(context.database, rankedPage.textResult, { table: 'items', ids }),
  ]);
  return { ...page, interpretation };
}

export async function searchRelatedItems(context: RequestContext, search: ItemSearch): Promise<Page<NearbyItem>> {
  return toNearbyItems(context, await rankRelatedItems(context.database, search, context.now), search.openAt);
}

export async function searchSameProduct(
  context: RequestContext,
  itemId: string,
  search: SameProductSearch,
): Promise<Page<NearbyItem>> {
  const { database, actor, now } = context;
  const { item, store } = await getVisibleItem(database, itemId, actor);

  const page = await rankMatchingItems(database, {
    ...search,
    tsquery: matchAnyTerm(listProductKeys(item)) ?? '',
    sort: 'price',
    firstGroup: { currency: item.currency, unit: null },
    excludedStoreId: store.id,
    hasFewMatches: true,
    now,
  });
  return toNearbyItems(context, page);
}
