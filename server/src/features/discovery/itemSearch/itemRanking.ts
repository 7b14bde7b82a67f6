import type { Database } from '../../../database/connection.ts';
import { createPage, type Page } from '../../../http/pagination.ts';
import { analyzeQuery } from '../../platform/textSearch/analyzer/queries.ts';
import { listConditionLevels } from '../../platform/textSearch/conditionLevels.ts';
import { listItemMatchLevels } from '../../platform/textSearch/itemLevels.ts';
import { addProductLevel } from '../../platform/textSearch/productLevel.ts';
import { listStoreConditions } from '../../platform/textSearch/queryConditions.ts';
import { type Tier, TIERS } from '../storeSearch/schemas.ts';
import { applyLevel } from '../storeSearch/searchLevels.ts';
import type { ItemCriteria } from './itemConditions.ts';
import { findFirstGroup, findTierItems } from './itemSampling.ts';
import type { ItemCursor, ItemSearch, PriceGroup, SortKey } from './schemas.ts';

interface RankedItem {
  tier: Tier;
  sortKey: SortKey;
}

export interface RankedItemPage extends Page<RankedItem> {
  /** The text at the level that matched. */
  tsquery?: string;
  firstGroup?: PriceGroup;
  hasIgnoredWords?: boolean;
}

type RankingQuery = Omit<ItemCriteria, 'queryTime'> & Pick<ItemSearch, 'limit' | 'cursor'>;

const EMPTY_PAGE: RankedItemPage = { data: [], nextCursor: null };

/** Ranks one page of the items that match `query.tsquery`: promoted first, and each tier in the order of `query.sort`. */
export async function rankMatchingItems(
  database: Database,
  query: RankingQuery,
  levelName?: string,
): Promise<RankedItemPage> {
  const { limit, cursor, tsquery } = query;
  const queryTime = cursor?.queryTime ?? query.now;
  const criteria: ItemCriteria = { ...query, queryTime };
  if (query.sort !== 'distance') {
    criteria.firstGroup ??= cursor?.firstGroup ?? (await findFirstGroup(database, criteria));
    if (!criteria.firstGroup) {
      return EMPTY_PAGE;
    }
  }

  const items: RankedItem[] = [];
  for (const tier of TIERS.slice(cursor ? TIERS.indexOf(cursor.tier) : 0)) {
    const after = cursor?.tier === tier ? cursor.sortKey : undefined;
    const sortKeys = await findTierItems(database, { criteria, tier, after, count: limit + 1 - items.length });
    items.push(...sortKeys.map(sortKey => ({ tier, sortKey })));
    if (items.length > limit) {
      break;
    }
  }
  const { firstGroup } = criteria;
  const page = createPage(items, limit, (item): ItemCursor => ({ ...item, queryTime, levelName, firstGroup }));
  return { ...page, tsquery, firstGroup };
}

/** Ranks one page at the strictest match level that has a result inside the radius and filters of `search`. */
export async function rankItems(database: Database, search: ItemSearch, now: Date): Promise<RankedItemPage> {
  const { q, cursor } = search;
  const query = analyzeQuery(q);
  const [storeLevel] = listConditionLevels(query, listStoreConditions(query));
  const { tsquery: storeTsquery, hasOffer, openingTimes } = applyLevel({ ...search, now, queryTime: now }, storeLevel);
  const levels = addProductLevel(listItemMatchLevels(database, query)).filter(
    ({ name }) => !cursor || name === cursor.levelName,
  );
  const searchedTsqueries = new Set<string>();
  for (const { name, resolveTsquery, hasIgnoredWords } of levels) {
    const tsquery = await resolveTsquery();
    if (tsquery === null || searchedTsqueries.has(tsquery)) {
      continue;
    }
    searchedTsqueries.add(tsquery);

    const page = await rankMatchingItems(
      database,
      { ...search, storeTsquery, hasOffer, openingTimes, tsquery, now },
      name,
    );
    if (page.data.length > 0) {
      return { ...page, hasIgnoredWords };
    }
  }
  return EMPTY_PAGE;
}
