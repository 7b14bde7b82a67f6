import { type AliasableExpression, type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import { buildChord, convertChordToKm, convertKmToChord } from './distance.ts';
import type { Tier } from './schemas.ts';
import {
  hasFilterIndex,
  buildCandidateCondition,
  buildFilterIndexCondition,
  buildTierCondition,
  buildRowFilterCondition,
  omitIndexedFilter,
  type SearchCriteria,
} from './storeConditions.ts';

/** How many of the nearest stores are tested before the index of terms, facts or offers takes over. */
export const MAX_CANDIDATE_COUNT = 150;
/** Lets the radius grow when every candidate is at the origin. */
const MIN_INITIAL_RADIUS_KM = 0.1;
const RADIUS_GROWTH_AFTER_MATCH = 2.5;
const RADIUS_GROWTH_WITHOUT_MATCH = 8;

export const SORT_KEY_ORDER = sql`chord, rating_avg DESC, id`;

/** Orders the stores of one tier. */
export interface SortKey {
  chord: number;
  ratingAvg: number;
  id: string;
}

interface Candidate extends SortKey {
  isMatch: SqlBool;
  isPastLimit: SqlBool;
}

export interface TierQuery {
  criteria: SearchCriteria;
  tier: Tier;
  after?: SortKey;
  count: number;
}

export function buildAfterCursorCondition({ criteria, after }: TierQuery): Expression<SqlBool> {
  if (!after) {
    return sql.lit(true);
  }
  const chord = buildChord('stores.position', criteria);
  return sql`(${chord}, -stores.rating_avg, stores.id) > (${after.chord}, ${-after.ratingAvg}, ${after.id})`;
}

/** The ties are sorted afterwards, because tie-breakers in `ORDER BY chord` would prevent the ordered index scan. */
function buildLimitWithTies(rowCount: number): Expression<unknown> {
  return sql`FETCH FIRST ${sql.lit(rowCount)} ROWS WITH TIES`;
}

/** Selects the stores of one tier. With a filter index, those after the nearest MAX_CANDIDATE_COUNT are past the limit. */
function selectCandidates(database: Database, query: TierQuery): AliasableExpression<Candidate> {
  const { criteria, tier, count } = query;
  const chord = buildChord('stores.position', criteria);
  const isMatch = sql<SqlBool>`(${buildAfterCursorCondition(query)} AND ${buildRowFilterCondition(criteria)})`;
  const stores = database
    .selectFrom('stores')
    .select(['id', 'ratingAvg', chord.as('chord'), isMatch.as('isMatch')])
    .where(buildCandidateCondition(criteria))
    .where(buildTierCondition(tier, criteria.queryTime));
  if (!hasFilterIndex(criteria, tier)) {
    return stores.select(sql.lit(false).as('isPastLimit'));
  }

  // A subquery with a window function is planned alone, so it needs its own row limit to use the position index.
  return stores
    .select(sql<SqlBool>`row_number() OVER (ORDER BY ${chord}) > ${MAX_CANDIDATE_COUNT}`.as('isPastLimit'))
    .orderBy('chord')
    .modifyEnd(buildLimitWithTies(MAX_CANDIDATE_COUNT + count));
}

/** Reads the position index outwards, and returns the first `count` stores that match or are past the limit or radius. */
function scanNearestStores(database: Database, query: TierQuery): Promise<Candidate[]> {
  const nearestStores = database
    .selectFrom(selectCandidates(database, query).as('candidates'))
    .selectAll()
    // Only the row limit ends an ordered index scan, so the stores at which it should stop must count towards it.
    .where(sql<SqlBool>`is_past_limit OR chord > ${convertKmToChord(query.criteria.radius)} OR is_match`)
    .orderBy('chord')
    .modifyEnd(buildLimitWithTies(query.count));
  return database.selectFrom(nearestStores.as('nearestStores')).selectAll().orderBy(SORT_KEY_ORDER).execute();
}

/** Reads every match within `radius` through the index of terms, facts or offers, and returns the first `count`. */
function searchFilterIndex(database: Database, query: TierQuery, radius: number): Promise<SortKey[]> {
  const { criteria, tier, count } = query;
  const chord = buildChord('stores.position', criteria);
  return database
    .selectFrom('stores')
    .select(['id', 'ratingAvg', chord.as('chord')])
    .where(buildCandidateCondition(criteria))
    .where(buildTierCondition(tier, criteria.queryTime))
    .where(buildFilterIndexCondition(criteria, { ...criteria, radius }))
    .where(chord, '<=', convertKmToChord(radius))
    .where(buildAfterCursorCondition(query))
    .where(buildRowFilterCondition(omitIndexedFilter(criteria)))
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
