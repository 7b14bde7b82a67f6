import { type Expression, sql } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import { PREPARED } from '../../../database/preparedStatements.ts';
import { buildChord, convertKmToChord } from './distance.ts';
import { buildFilterIndexCondition, omitIndexedFilter } from './indexConditions.ts';
import { buildRowFilterCondition, buildTierCondition } from './storeConditions.ts';
import {
  buildAfterCursorCondition,
  type Candidate,
  SORT_KEY_ORDER,
  type SortKey,
  type TierQuery,
} from './tierQueries.ts';

/** A search that expects few matches reads at most this many stores in its whole radius. */
export const SPARSE_CANDIDATE_LIMIT = 200;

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
export async function searchFilterIndex(database: Database, query: TierQuery, radius: number): Promise<SortKey[]> {
  const { rows } = await sql<SortKey>`
    SELECT id, rating_avg, chord FROM (${selectIndexedCandidates(query, radius)}) AS candidates
    WHERE is_match ORDER BY ${SORT_KEY_ORDER} LIMIT ${query.count} ${PREPARED}`.execute(database);
  return rows;
}

/** Returns the first `count` matches in the whole radius, or `undefined` when that takes too many candidates. */
export async function searchSparseMatches(database: Database, query: TierQuery): Promise<SortKey[] | undefined> {
  // Without MATERIALIZED, the planner expects an early match, and reads the table instead of an index.
  const { rows } = await sql<Candidate & { candidateCount: number }>`
    WITH candidates AS MATERIALIZED (${selectIndexedCandidates(query, query.criteria.radius)})
    SELECT *, count(*) OVER () AS candidate_count
    FROM (SELECT * FROM candidates LIMIT ${sql.lit(SPARSE_CANDIDATE_LIMIT)}) AS sample
    ORDER BY is_match IS TRUE DESC, ${SORT_KEY_ORDER} LIMIT ${query.count} ${PREPARED}`.execute(database);
  return rows[0]?.candidateCount === SPARSE_CANDIDATE_LIMIT ? undefined : rows.filter(row => row.isMatch);
}
