import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../database/connection.ts';
import { buildChord, convertChordToKm, convertKmToChord } from './distance.ts';
import type { Tier } from './schemas.ts';
import {
  hasFilterIndex,
  isCandidate,
  isInFilterIndex,
  isInTier,
  matchesRowFilters,
  omitIndexedFilter,
  type SearchCriteria,
} from './storeConditions.ts';

/** How many of the nearest stores are tested before the index of terms or of offers takes over. */
export const MAX_CANDIDATE_COUNT = 150;
/** Lets the radius grow when every candidate is at the origin. */
const MIN_INITIAL_RADIUS_KM = 0.1;
const RADIUS_GROWTH_AFTER_MATCH = 2.5;
const RADIUS_GROWTH_WITHOUT_MATCH = 8;

const SORT_KEY_ORDER = sql`chord, rating_avg DESC, id`;

/** Orders the stores of one tier. */
export interface SortKey {
  chord: number;
  ratingAvg: number;
  id: string;
}

interface TierQuery {
  criteria: SearchCriteria;
  tier: Tier;
  after?: SortKey;
  count: number;
}

function isAfterCursor({ criteria, after }: TierQuery): Expression<SqlBool> {
  if (!after) {
    return sql.lit(true);
  }
  const chord = buildChord('stores.position', criteria);
  return sql`(${chord}, -stores.rating_avg, stores.id) > (${after.chord}, ${-after.ratingAvg}, ${after.id})`;
}

/** The chord at which the scan stops: the radius, or with a filter index the last of the nearest candidates. */
function buildScanLimit(database: Database, { criteria, tier }: TierQuery): Expression<number> {
  const maxChord = sql.val(convertKmToChord(criteria.radius));
  if (!hasFilterIndex(criteria, tier)) {
    return maxChord;
  }

  // The few promoted stores count as regular candidates too, which keeps this an index-only scan.
  const lastCandidateChord = database
    .selectFrom('stores')
    .select(buildChord('stores.position', criteria).as('chord'))
    .where(isCandidate(criteria))
    .$if(tier === 'promoted', builder => builder.where(isInTier(tier, criteria.queryTime)))
    .orderBy('chord')
    .offset(MAX_CANDIDATE_COUNT - 1)
    .limit(1);
  return sql`least(${maxChord}, ${lastCandidateChord})`;
}

/** Reads the position index outwards, and returns the first `count` stores that match or are past the scan limit. */
function scanNearestStores(database: Database, query: TierQuery): Promise<(SortKey & { isMatch: SqlBool })[]> {
  const { criteria, tier, count } = query;
  const chord = buildChord('stores.position', criteria);
  const isMatch = sql<SqlBool>`(${isAfterCursor(query)} AND ${matchesRowFilters(criteria)})`;

  const nearestStores = database
    .selectFrom('stores')
    .select(['id', 'ratingAvg', chord.as('chord'), isMatch.as('isMatch')])
    .where(isCandidate(criteria))
    .where(isInTier(tier, criteria.queryTime))
    // Only the row limit ends an ordered index scan, so the stores past the scan limit must count towards it.
    .where(eb => eb.or([eb(chord, '>', buildScanLimit(database, query)), isMatch]))
    // Tie-breakers in this ORDER BY would prevent the ordered index scan.
    .orderBy('chord')
    .modifyEnd(sql`FETCH FIRST ${sql.lit(count)} ROWS WITH TIES`);
  return database.selectFrom(nearestStores.as('nearestStores')).selectAll().orderBy(SORT_KEY_ORDER).execute();
}

/** Reads every match within `radius` through the index of terms or of offers, and returns the first `count`. */
function searchFilterIndex(database: Database, query: TierQuery, radius: number): Promise<SortKey[]> {
  const { criteria, tier, count } = query;
  const chord = buildChord('stores.position', criteria);
  return database
    .selectFrom('stores')
    .select(['id', 'ratingAvg', chord.as('chord')])
    .where(isCandidate(criteria))
    .where(isInTier(tier, criteria.queryTime))
    .where(isInFilterIndex(criteria, { ...criteria, radius }))
    .where(chord, '<=', convertKmToChord(radius))
    .where(isAfterCursor(query))
    .where(matchesRowFilters(omitIndexedFilter(criteria)))
    .orderBy(SORT_KEY_ORDER)
    .limit(count)
    .execute();
}

/** Returns the first `count` matches of one tier that follow `after`. */
export async function findTierMatches(database: Database, query: TierQuery): Promise<SortKey[]> {
  const { criteria, after, count } = query;
  const maxChord = convertKmToChord(criteria.radius);
  const scannedStores = await scanNearestStores(database, query);
  let matches: SortKey[] = scannedStores.filter(store => store.isMatch && store.chord <= maxChord).slice(0, count);

  // Fewer rows than `count` mean that the scan reached the end of the index.
  const scannedChord = scannedStores[count - 1]?.chord ?? Infinity;
  if (matches.length === count || scannedChord > maxChord) {
    return matches;
  }

  // The radius grows in steps, so that the rows read depend on the page size and not on the size of the city.
  let radius = Math.max(convertChordToKm(Math.max(scannedChord, after?.chord ?? 0)), MIN_INITIAL_RADIUS_KM);
  do {
    const growth = matches.length > 0 || after ? RADIUS_GROWTH_AFTER_MATCH : RADIUS_GROWTH_WITHOUT_MATCH;
    radius = Math.min(radius * growth, criteria.radius);
    matches = await searchFilterIndex(database, query, radius);
  } while (matches.length < count && radius < criteria.radius);
  return matches;
}
