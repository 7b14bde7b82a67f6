import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import { PREPARED } from '../../../database/preparedStatements.ts';
import { buildBoundingCubeCondition, buildChord, convertChordToKm, convertKmToChord } from './distance.ts';
import {
  buildFilterIndexCondition,
  buildPromotedIndexCondition,
  hasFilterIndex,
  omitIndexedFilter,
  omitTermFilters,
  usesSearchIndex,
} from './indexConditions.ts';
import type { Tier } from './schemas.ts';
import {
  buildCandidateCondition,
  buildRowFilterCondition,
  buildTierCondition,
  combineConditions,
  type SearchCriteria,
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

/** A search that expects few matches reads at most this many stores in its whole radius. */
export const SPARSE_CANDIDATE_LIMIT = 200;

const IS_PAST_LIMIT = sql.raw(`
  sum(CASE WHEN is_match THEN ${1 - CANDIDATES_PER_MATCH} ELSE 1 END)
    OVER (ORDER BY chord ROWS UNBOUNDED PRECEDING) > ${BASE_CANDIDATE_COUNT}`);

export const SORT_KEY_ORDER = sql`chord, rating_avg DESC, id`;

/** Orders the stores of one tier. */
export interface SortKey {
  chord: number;
  ratingAvg: number;
  id: string;
}

interface Candidate extends SortKey {
  isMatch: SqlBool;
}

export interface TierQuery {
  criteria: SearchCriteria;
  tier: Tier;
  after?: SortKey;
  count: number;
  /** The highest `count` for this page size. It is a literal in statements, which each `count` can then share. */
  maxCount: number;
  /** The promoted tier has no match, which suggests that this one has few. */
  isSparse?: boolean;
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

function selectStores(query: TierQuery, isCandidate: Expression<SqlBool>): Expression<unknown> {
  return sql`
    SELECT id, rating_avg, ${buildChord('stores.position', query.criteria)} AS chord,
      ${buildAfterCursorCondition(query)} AND ${buildRowFilterCondition(query.criteria)} AS is_match
    FROM stores WHERE ${isCandidate}`;
}

/** Selects the stores of one tier. With a filter index, those that follow too few matches are past the limit. */
function selectCandidates(query: TierQuery): Expression<unknown> {
  const { criteria, tier, maxCount } = query;
  if (tier === 'promoted') {
    const stores = selectStores(
      { ...query, criteria: omitTermFilters(criteria) },
      buildPromotedIndexCondition(criteria, criteria),
    );
    return sql`SELECT *, false AS is_past_limit FROM (${stores}) AS stores`;
  }

  const isRegular = [buildCandidateCondition(criteria), buildTierCondition(tier, criteria.queryTime)];
  if (!hasFilterIndex(criteria)) {
    // The index skips other categories itself, so without the bounds it would search the world for a rare one.
    const isInBounds = criteria.category && buildBoundingCubeCondition('stores.position', criteria);
    return sql`SELECT *, false AS is_past_limit FROM (${selectStores(query, combineConditions([...isRegular, isInBounds]))}) AS stores`;
  }

  // A subquery under a window function is planned alone, so it needs its own row limit to use the position index.
  const rowLimit = buildLimitWithTies(computeCandidateLimit(maxCount) + maxCount);
  return sql`
    SELECT *, ${IS_PAST_LIMIT} AS is_past_limit
    FROM (${selectStores(query, combineConditions(isRegular))} ORDER BY chord ${rowLimit}) AS stores`;
}

/** Reads the position index outwards, and returns the first `count` stores that match or are past the limit or radius. */
async function scanNearestStores(database: Database, query: TierQuery): Promise<Candidate[]> {
  // Only the row limit ends an ordered index scan, so the stores at which it should stop must count towards it.
  const nearestStores = sql`
    SELECT * FROM (${selectCandidates(query)}) AS candidates
    WHERE is_past_limit OR chord > ${convertKmToChord(query.criteria.radius)} OR is_match
    ORDER BY chord ${buildLimitWithTies(query.maxCount)}`;
  const { rows } = await sql<Candidate>`
    SELECT id, rating_avg, chord, is_match FROM (
      SELECT * FROM (${nearestStores}) AS nearest_stores ORDER BY chord FETCH FIRST (${query.count}) ROWS WITH TIES
    ) AS first_stores
    ORDER BY ${SORT_KEY_ORDER} ${PREPARED}`.execute(database);
  return rows;
}

/** Selects the stores within `radius`, and some around it, through the index of keys or offers. */
function selectIndexedCandidates(query: TierQuery, radius: number): Expression<unknown> {
  const { criteria, tier } = query;
  const chord = buildChord('stores.position', criteria);
  return sql`
    SELECT id, rating_avg, ${chord} AS chord,
      ${chord} <= ${convertKmToChord(radius)} AND ${buildAfterCursorCondition(query)}
        AND ${buildRowFilterCondition(omitIndexedFilter(criteria))} AS is_match
    FROM stores
    WHERE ${buildTierCondition(tier, criteria.queryTime)} AND ${buildFilterIndexCondition(criteria, { ...criteria, radius })}`;
}

/** Reads every match within `radius`, and returns the first `count`. */
async function searchFilterIndex(database: Database, query: TierQuery, radius: number): Promise<SortKey[]> {
  const { rows } = await sql<SortKey>`
    SELECT id, rating_avg, chord FROM (${selectIndexedCandidates(query, radius)}) AS candidates
    WHERE is_match ORDER BY ${SORT_KEY_ORDER} LIMIT ${query.count} ${PREPARED}`.execute(database);
  return rows;
}

/** Returns the first `count` matches in the whole radius, or `undefined` when that takes too many candidates. */
async function searchSparseMatches(database: Database, query: TierQuery): Promise<SortKey[] | undefined> {
  // Without MATERIALIZED, the planner expects an early match, and reads the table instead of an index.
  const { rows } = await sql<Candidate & { candidateCount: number }>`
    WITH candidates AS MATERIALIZED (${selectIndexedCandidates(query, query.criteria.radius)})
    SELECT *, count(*) OVER () AS candidate_count
    FROM (SELECT * FROM candidates LIMIT ${sql.lit(SPARSE_CANDIDATE_LIMIT)}) AS sample
    ORDER BY is_match IS TRUE DESC, ${SORT_KEY_ORDER} LIMIT ${query.count} ${PREPARED}`.execute(database);
  return rows[0]?.candidateCount === SPARSE_CANDIDATE_LIMIT ? undefined : rows.filter(row => row.isMatch);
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
  const sparseMatches = query.isSparse && usesSearchIndex(criteria) && (await searchSparseMatches(database, query));
  if (sparseMatches) {
    return sparseMatches;
  }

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
