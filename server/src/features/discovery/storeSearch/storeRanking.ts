import type { Expression, SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import { createPage, type Page } from '../../../http/pagination.ts';
import { analyzeQuery } from '../../platform/textSearch/analyzer/queries.ts';
import type { TextResult } from '../../platform/textSearch/interpretation.ts';
import {
  isHalalCondition,
  listQueryConditions,
  toUnknownHalalCondition,
} from '../../platform/textSearch/queryConditions.ts';
import type { SearchArea } from './distance.ts';
import { type SearchCursor, type StoreSearch, type Tier, TIERS } from './schemas.ts';
import { generateSearchLevels } from './searchLevels.ts';
import type { SearchCriteria } from './storeConditions.ts';
import { findTierMatches } from './tierMatches.ts';
import type { SortKey } from './tierQueries.ts';

interface RankedStore extends SortKey {
  tier: Tier;
}

export interface RankedPage extends Page<RankedStore> {
  /** The text at the level that matched. Absent when the text filters nothing or the page is empty. */
  tsquery?: string;
  /** What the stores of the page match, with the filters that the text sets. */
  criteria: SearchCriteria;
  /** Absent for a search without text. */
  textResult?: TextResult;
  /** The index of the level that matched. 0 is the strictest. */
  levelIndex?: number;
}

type FindMatches = typeof findTierMatches;

/** Where a search looks: `findMatches` ranks the stores in the radius, or for which `buildAreaCondition` holds. */
interface StoreFinder {
  findMatches: FindMatches;
  buildAreaCondition: (area: SearchArea) => Expression<SqlBool>;
}

export function listRemainingTiers({ promoted, cursor }: StoreSearch): Tier[] {
  const tiers = TIERS.slice(cursor ? TIERS.indexOf(cursor.tier) : 0);
  return promoted ? tiers.filter(tier => tier === 'promoted') : tiers;
}

async function rankStoresAtLevel(
  database: Database,
  search: StoreSearch & SearchCriteria,
  findMatches: FindMatches,
  levelName?: string,
): Promise<RankedPage> {
  const { limit, cursor, queryTime } = search;
  const stores: RankedStore[] = [];

  for (const tier of listRemainingTiers(search)) {
    const after = cursor?.tier === tier ? cursor : undefined;
    const count = limit + 1 - stores.length;
    const lacksPromotedMatch = stores.length === 0 && !cursor;
    const matches = await findMatches(database, {
      criteria: search,
      tier,
      after,
      count,
      maxCount: limit + 1,
      lacksPromotedMatch,
    });
    stores.push(...matches.map(({ id, chord, ratingAvg }) => ({ id, chord, ratingAvg, tier })));
    if (stores.length > limit) {
      break;
    }
  }
  return {
    ...createPage(stores, limit, (store): SearchCursor => ({ ...store, levelName, queryTime })),
    criteria: search,
  };
}

/** Ranks one page at the strictest match level that has a result inside the area and filters of `search`. */
export async function rankStores(
  database: Database,
  search: StoreSearch,
  now: Date,
  { findMatches = findTierMatches, buildAreaCondition }: Partial<StoreFinder> = {},
): Promise<RankedPage> {
  const { q, cursor } = search;
  const criteria = { ...search, now, queryTime: cursor?.queryTime ?? search.queryTime ?? now };
  if (!q?.trim()) {
    return rankStoresAtLevel(database, criteria, findMatches);
  }

  const query = analyzeQuery(q);
  const conditions = listQueryConditions(query).map(condition =>
    search.halalUnknown && isHalalCondition(condition) ? toUnknownHalalCondition(condition) : condition,
  );
  const areaCondition = buildAreaCondition?.(criteria);
  const textSearch = { criteria, query, conditions, areaCondition, levelName: cursor?.levelName };
  for await (const level of generateSearchLevels(database, textSearch)) {
    const page = await rankStoresAtLevel(database, { ...search, ...level.criteria }, findMatches, level.name);
    if (page.data.length > 0) {
      const { match, unmetConditions } = level;
      return {
        ...page,
        tsquery: level.criteria.tsquery,
        levelIndex: level.index,
        textResult: { query, conditions, match, unmetConditions },
      };
    }
  }
  return { data: [], nextCursor: null, criteria, textResult: { query, conditions, unmetConditions: [] } };
}
