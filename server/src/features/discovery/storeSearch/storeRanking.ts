import type { Database } from '../../../database/connection.ts';
import { createPage, type Page } from '../../../http/pagination.ts';
import { listMatchLevels } from '../../platform/textSearch/matchLevels.ts';
import { type SearchCursor, type StoreSearch, type Tier, TIERS } from './schemas.ts';
import type { SearchCriteria } from './storeConditions.ts';
import { findTierMatches, type SortKey } from './tierQueries.ts';

interface RankedStore extends SortKey {
  tier: Tier;
}

export interface RankedPage extends Page<RankedStore> {
  /** The text at the level that matched. Absent when the text filters nothing or the page is empty. */
  tsquery?: string;
  hasIgnoredWords?: boolean;
  /** The index of the level that matched, on a first page. 0 is the strictest. */
  levelIndex?: number;
}

type FindMatches = typeof findTierMatches;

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
  const { limit, cursor, queryTime, tsquery } = search;
  const stores: RankedStore[] = [];

  for (const tier of listRemainingTiers(search)) {
    const after = cursor?.tier === tier ? cursor : undefined;
    const count = limit + 1 - stores.length;
    const matches = await findMatches(database, { criteria: search, tier, after, count });
    stores.push(...matches.map(({ id, chord, ratingAvg }) => ({ id, chord, ratingAvg, tier })));
    if (stores.length > limit) {
      break;
    }
  }
  return { ...createPage(stores, limit, (store): SearchCursor => ({ ...store, levelName, queryTime })), tsquery };
}

/** Ranks one page at the strictest match level that has a result inside the radius and filters of `search`. */
export async function rankStores(
  database: Database,
  search: StoreSearch,
  now: Date,
  findMatches: FindMatches = findTierMatches,
): Promise<RankedPage> {
  const { q, cursor } = search;
  const timedSearch = { ...search, now, queryTime: cursor?.queryTime ?? now };
  const allLevels = q ? listMatchLevels(database, q) : [];
  if (allLevels.length === 0) {
    return rankStoresAtLevel(database, timedSearch, findMatches);
  }

  const levels = allLevels.filter(({ name }) => !cursor?.levelName || name === cursor.levelName);
  const searchedTsqueries = new Set<string>();
  for (const [levelIndex, { name, resolveTsquery, hasIgnoredWords }] of levels.entries()) {
    const tsquery = await resolveTsquery();
    // A level that repeats the tsquery of a stricter one would repeat its empty search.
    if (tsquery === null || searchedTsqueries.has(tsquery)) {
      continue;
    }
    searchedTsqueries.add(tsquery);

    const page = await rankStoresAtLevel(database, { ...timedSearch, tsquery }, findMatches, name);
    if (page.data.length > 0) {
      return { ...page, hasIgnoredWords, levelIndex };
    }
  }
  return { data: [], nextCursor: null };
}
