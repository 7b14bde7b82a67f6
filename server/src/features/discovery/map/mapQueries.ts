import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import { buildTermCondition, omitTermFilters } from '../storeSearch/indexConditions.ts';
import { buildCandidateCondition, buildRowFilterCondition, combineConditions } from '../storeSearch/storeConditions.ts';
import type { StoreGroup } from './clustering.ts';
import type { CellIndex, CellSize, GridCell } from './mapGrid.ts';
import {
  buildBoxCondition,
  buildMatchCondition,
  buildViewCandidates,
  buildViewCondition,
  hideFromPlanner,
  type MapQuery,
} from './viewConditions.ts';

const MAX_PROMOTED_PIN_COUNT = 20;
const TESTED_STORE_COUNT = 100;
export const DENSE_VIEW_STORE_COUNT = 5000;

export type CellGroup = StoreGroup & CellIndex & { isMatch: boolean };

function buildCellIndex({ height, width }: CellSize): Expression<unknown> {
  return sql`floor(lat / ${height}), floor(lng / ${width})`;
}

/** `storeRows` selects the id, lat and lng of stores, and whether each is a match. */
async function groupByCell(
  database: Database,
  storeRows: Expression<unknown>,
  cellSize: CellSize,
): Promise<CellGroup[]> {
  const { rows } = await sql<CellGroup>`
    SELECT row_index, column_index, is_match, (array_agg(id))[1] AS id, count(*), avg(lat) AS lat, avg(lng) AS lng,
      min(lat) AS south, min(lng) AS west, max(lat) AS north, max(lng) AS east
    FROM (${storeRows}) AS store_rows (id, lat, lng, is_match),
      LATERAL (SELECT ${buildCellIndex(cellSize)}) AS cell_index (row_index, column_index)
    GROUP BY row_index, column_index, is_match
    ORDER BY count(*) DESC, row_index, column_index`.execute(database);
  return rows;
}

export function sampleCandidates(database: Database, query: MapQuery, sampleSize: number): Promise<CellGroup[]> {
  const { isCandidate, isMatch } = buildViewCandidates(query);
  const storeRows = sql`SELECT id, lat, lng, ${isMatch} FROM stores WHERE ${isCandidate} LIMIT ${sampleSize}`;
  return groupByCell(database, storeRows, query.cellSize);
}

/** Reads stores_map_index or stores_map_terms_index for each of `cells`, until it has found `cellLimit` matches there. */
export function probeCells(
  database: Database,
  query: MapQuery,
  cells: GridCell[],
  cellLimit: number,
): Promise<CellGroup[]> {
  const { criteria, cellSize } = query;
  const isInBox = buildBoxCondition({ south: sql`south`, west: sql`west`, north: sql`north`, east: sql`east` });
  const isCandidate = combineConditions([isInBox, buildCandidateCondition(criteria), buildTermCondition(criteria)]);
  const isInCell = sql<SqlBool>`(${buildCellIndex(cellSize)}) = ("rowIndex", "columnIndex")`;
  const isMatch = combineConditions([isInCell, buildMatchCondition({ ...query, criteria: omitTermFilters(criteria) })]);
  const storeRows = sql`
    SELECT matches.*, true
    FROM json_to_recordset(${JSON.stringify(cells)})
      AS cells ("rowIndex" float, "columnIndex" float, south float, west float, north float, east float),
    LATERAL (
      SELECT id, lat, lng FROM stores WHERE ${isCandidate} AND ${hideFromPlanner(isMatch)} LIMIT ${cellLimit}
    ) AS matches`;
  return groupByCell(database, storeRows, cellSize);
}

/** Returns the share of matches among the first stores in view, if it is at least `minShare` and the view is dense. */
export async function estimateDenseMatchShare(
  database: Database,
  query: MapQuery,
  minShare: number,
): Promise<number | undefined> {
  const { criteria } = query;
  const isInView = buildViewCondition({ ...query, criteria: { ...criteria, category: undefined } });
  const isMatch = combineConditions([buildCandidateCondition(criteria), buildRowFilterCondition(criteria)]);
  // CASE keeps the stores from being counted when the share is too low.
  const { rows } = await sql<{ matchShare: number }>`
    SELECT match_share FROM (
      SELECT avg((is_match IS TRUE)::integer) AS match_share
      FROM (SELECT ${isMatch} AS is_match FROM stores WHERE ${isInView} LIMIT ${TESTED_STORE_COUNT}) AS tested_stores
    ) AS estimate
    WHERE CASE WHEN match_share >= ${minShare}
      THEN EXISTS (SELECT FROM stores WHERE ${isInView} OFFSET ${DENSE_VIEW_STORE_COUNT}) END`.execute(database);
  return rows[0]?.matchShare;
}

export async function findPromotedPins(database: Database, query: MapQuery): Promise<StoreGroup[]> {
  const { isCandidate, isMatch } = buildViewCandidates({ ...query, criteria: { ...query.criteria, promoted: true } });
  // Ids are random, so this order spreads the pins over the map. The nearest ones would all overlap.
  // OFFSET keeps the filters above the sort, so that they are tested only until there are enough pins.
  const { rows } = await sql<StoreGroup>`
    SELECT id, lat, lng, lat AS south, lng AS west, lat AS north, lng AS east, 1 AS count, true AS has_promoted_store
    FROM (SELECT * FROM stores WHERE ${isCandidate} ORDER BY id OFFSET 0) AS stores
    WHERE ${hideFromPlanner(isMatch)} ORDER BY id LIMIT ${MAX_PROMOTED_PIN_COUNT}`.execute(database);
  return rows;
}
