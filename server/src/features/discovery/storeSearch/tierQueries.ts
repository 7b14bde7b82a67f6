import { type AliasableExpression, type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import { PREPARED } from '../../../database/preparedStatements.ts';
import { buildBoundingCubeCondition, buildChord, convertChordToKm, convertKmToChord } from './distance.ts';
import type { Tier } from './schemas.ts';
import {
  hasFilterIndex,
  buildCandidateCondition,
  buildFilterIndexCondition,
  buildTierCondition,
  buildRowFilterCondition,
  omitIndexedFilter,
  type SearchCriteria,
  usesSearchIndex,
} from './storeConditions.ts';

/** With a filter index, the scan of the nearest stores tests this many, and more for each match that it finds. */
const BASE_CANDIDATE_COUNT = 24;
const CANDIDATES_PER_MATCH = 8;
/** Lets the radius grow when every candidate is at the origin. */
const MIN_INITIAL_RADIUS_KM = 0.1;
/** The number of matches that a wider radius should add, for each one that the page needs. */
const MATCH_MARGIN = 1.5;
const MIN_RADIUS_GROWTH = 2;
const MAX_RADIUS_GROWTH = 12;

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
export function buildLimitWithTies(rowCount: number): Expression<unknown> {
  return sql`FETCH FIRST ${sql.lit(rowCount)} ROWS WITH TIES`;
}

/** The most stores that the scan tests for `count` matches, before a filter index takes over. */
export function computeCandidateLimit(count: number): number {
  return BASE_CANDIDATE_COUNT + CANDIDATES_PER_MATCH * count;
}

/** Selects the stores of one tier. With a filter index, those that follow too few matches are past the limit. */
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
    // The index skips other categories itself, so without the bounds it would search the world for a rare one.
    const boundedStores = criteria.category
      ? stores.where(buildBoundingCubeCondition('stores.position', criteria))
      : stores;
    return boundedStores.select(sql.lit(false).as('isPastLimit'));
  }

  // A subquery under a window function is planned alone, so it needs its own row limit to use the position index.
  const nearestStores = stores.orderBy('chord').modifyEnd(buildLimitWithTies(computeCandidateLimit(count) + count));
  const usedCandidateCount = sql`sum(CASE WHEN is_match THEN ${sql.lit(1 - CANDIDATES_PER_MATCH)} ELSE 1 END)`;
  const isPastLimit = sql<SqlBool>`
    ${usedCandidateCount} OVER (ORDER BY chord ROWS UNBOUNDED PRECEDING) > ${sql.lit(BASE_CANDIDATE_COUNT)}`;
  return database.selectFrom(nearestStores.as('stores')).selectAll().select(isPastLimit.as('isPastLimit'));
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
  return database
    .selectFrom(nearestStores.as('nearestStores'))
    .select(['id', 'ratingAvg', 'chord', 'isMatch'])
    .orderBy(SORT_KEY_ORDER)
    .modifyEnd(PREPARED)
    .$castTo<Candidate>()
    .execute();
}

/** Reads every match within `radius` through the index of keys or offers, and returns the first `count`. */
function searchFilterIndex(database: Database, query: TierQuery, radius: number): Promise<SortKey[]> {
  const { criteria, tier, count } = query;
  const chord = buildChord('stores.position', criteria);
  return database
    .selectFrom('stores')
    .select(['id', 'ratingAvg', chord.as('chord')])
    .where(buildTierCondition(tier, criteria.queryTime))
    .where(buildFilterIndexCondition(criteria, { ...criteria, radius }))
    .where(chord, '<=', convertKmToChord(radius))
    .where(buildAfterCursorCondition(query))
    .where(buildRowFilterCondition(omitIndexedFilter(criteria)))
    .orderBy(SORT_KEY_ORDER)
    .limit(count)
    .$if(usesSearchIndex(criteria), statement => statement.modifyEnd(PREPARED))
    .execute();
}

/** Estimates the radius that fills the page, given that `radius` held `matchCount` matches. */
function estimateNextRadius({ criteria, after, count }: TierQuery, radius: number, matchCount: number): number {
  // Earlier pages hold an unknown number of matches, which the index would read again.
  const growth = after ? MIN_RADIUS_GROWTH : Math.sqrt((MATCH_MARGIN * count) / matchCount);
  const nextRadius = radius * Math.min(Math.max(growth, MIN_RADIUS_GROWTH), MAX_RADIUS_GROWTH);
  return nextRadius * MIN_RADIUS_GROWTH > criteria.radius ? criteria.radius : nextRadius;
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
    radius = estimateNextRadius(query, radius, matches.length);
    matches = await searchFilterIndex(database, query, radius);
  } while (matches.length < count && radius < criteria.radius);
  return matches;
}
