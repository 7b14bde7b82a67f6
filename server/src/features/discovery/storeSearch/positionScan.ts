import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import { PREPARED } from '../../../database/preparedStatements.ts';
import { buildBoundingCubeCondition, buildChord, convertKmToChord } from './distance.ts';
import { buildPromotedIndexCondition, hasFilterIndex, omitTermFilters } from './indexConditions.ts';
import {
  buildCandidateCondition,
  buildRowFilterCondition,
  buildTierCondition,
  combineConditions,
} from './storeConditions.ts';
import {
  buildAfterCursorCondition,
  buildLimitWithTies,
  type Candidate,
  SORT_KEY_ORDER,
  type TierQuery,
} from './tierQueries.ts';

/** With a filter index, the scan of the nearest stores tests this many, and more for each match that it finds. */
const BASE_CANDIDATE_COUNT = 24;
const CANDIDATES_PER_MATCH = 8;

const IS_PAST_LIMIT = sql.raw(`
  sum(CASE WHEN is_match THEN ${1 - CANDIDATES_PER_MATCH} ELSE 1 END)
    OVER (ORDER BY chord ROWS UNBOUNDED PRECEDING) > ${BASE_CANDIDATE_COUNT}`);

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
export async function scanNearestStores(database: Database, query: TierQuery): Promise<Candidate[]> {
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
