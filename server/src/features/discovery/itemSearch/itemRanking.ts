import type { Database } from '../../../database/connection.ts';
import { createPage, type Page } from '../../../http/pagination.ts';
import { analyzeQuery } from '../../platform/textSearch/analyzer/queries.ts';
import { listConditionLevels } from '../../platform/textSearch/conditionLevels.ts';
import type { TextResult } from '../../platform/textSearch/interpretation.ts';
import { listItemMatchLevels } from '../../platform/textSearch/itemLevels.ts';
import { addProductLevel } from '../../platform/textSearch/productLevel.ts';
import {
  asksForCheapest,
  listAbsenceConditions,
  listStoreConditions,
} from '../../platform/textSearch/queryConditions.ts';
import { type Tier, TIERS } from '../storeSearch/schemas.ts';
import { applyLevel } from '../storeSearch/storeConditions.ts';
import type { ItemCriteria } from './itemConditions.ts';
import { findTierItems, sampleFirstGroup } from './itemSampling.ts';
import type { ItemCursor, ItemSearch, PriceGroup, SortKey } from './schemas.ts';

interface RankedItem {
  tier: Tier;
  sortKey: SortKey;
}

export interface RankedItemPage extends Page<RankedItem> {
  /** The text at the level that matched. */
  tsquery?: string;
  firstGroup?: PriceGroup;
}

type RankingQuery = Omit<ItemCriteria, 'queryTime'> & Pick<ItemSearch, 'limit' | 'cursor'>;

interface MatchedItemPage extends RankedItemPage {
  textResult: TextResult;
  /** The query that ranked the page. Absent for an empty one. */
  rankingQuery?: RankingQuery;
}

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
  let innerAmounts: number[] | undefined;
  if (query.sort !== 'distance') {
    criteria.firstGroup ??= cursor?.firstGroup;
    if (!criteria.firstGroup) {
      const sample = await sampleFirstGroup(database, criteria);
      if (!sample) {
        return EMPTY_PAGE;
      }
      criteria.firstGroup = sample.firstGroup;
      innerAmounts = sample.innerAmounts;
    }
  }

  const items: RankedItem[] = [];
  for (const tier of TIERS.slice(cursor ? TIERS.indexOf(cursor.tier) : 0)) {
    const after = cursor?.tier === tier ? cursor.sortKey : undefined;
    const count = limit + 1 - items.length;
    const sortKeys = await findTierItems(database, { criteria, tier, after, count, innerAmounts });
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
export async function rankItems(database: Database, search: ItemSearch, now: Date): Promise<MatchedItemPage> {
  const { q, cursor } = search;
  const query = analyzeQuery(q);
  const storeConditions = listStoreConditions(query);
  const conditions = [...listAbsenceConditions(query), ...storeConditions];
  const conditionLevels = listConditionLevels(query, storeConditions);
  const textLevels = addProductLevel(listItemMatchLevels(database, query)).filter(
    ({ name }) => !cursor || cursor.levelName?.startsWith(`${name}/`),
  );
  const sort = search.sort === 'distance' && asksForCheapest(conditions) ? 'price' : search.sort;

  const searchedTsqueries = new Set<string>();
  for (const textLevel of textLevels) {
    const match = await textLevel.resolveMatch();
    if (!match || searchedTsqueries.has(match.tsquery)) {
      continue;
    }
    searchedTsqueries.add(match.tsquery);

    for (const [conditionIndex, conditionLevel] of conditionLevels.entries()) {
      const levelName = `${textLevel.name}/${conditionIndex}`;
      if (cursor && cursor.levelName !== levelName) {
        continue;
      }
      const {
        tsquery: storeTsquery,
        hasOffer,
        openingTimes,
      } = applyLevel({ ...search, now, queryTime: now }, conditionLevel);
      const rankingQuery = { ...search, sort, storeTsquery, hasOffer, openingTimes, tsquery: match.tsquery, now };
      const page = await rankMatchingItems(database, rankingQuery, levelName);
      if (page.data.length > 0) {
        const { unmetConditions } = conditionLevel;
        return { ...page, rankingQuery, textResult: { query, conditions, unmetConditions, match } };
      }
    }
  }
  return { ...EMPTY_PAGE, textResult: { query, conditions, unmetConditions: [] } };
}

/** Ranks the items that `rankItems` omits as ingredients, under the conditions that its results meet. */
export async function rankRelatedItems(database: Database, search: ItemSearch, now: Date): Promise<RankedItemPage> {
  const { limit, cursor } = search;
  const { rankingQuery, textResult } = await rankItems(database, { ...search, limit: 1, cursor: undefined }, now);
  const tsquery = textResult.match?.relatedTsquery;
  return rankingQuery && tsquery
    ? rankMatchingItems(database, { ...rankingQuery, tsquery, limit, cursor })
    : EMPTY_PAGE;
}
