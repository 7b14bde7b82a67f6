import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import {
  buildTermCondition,
  hasFilterIndex,
  omitTermFilters,
  usesSearchIndex,
} from '../storeSearch/indexConditions.ts';
import {
  buildCandidateCondition,
  buildRowFilterCondition,
  combineConditions,
  hasAnyFilter,
} from '../storeSearch/storeConditions.ts';
import type { StoreGroup } from './clustering.ts';
import { type CellIndex, type CellSize, type GridCell, listGridCells } from './mapGrid.ts';
import {
  buildBoxCondition,
  buildMatchCondition,
  buildViewCandidates,
  buildViewCondition,
  hideFromPlanner,
  type MapQuery,
} from './viewConditions.ts';

const MAX_PROMOTED_PIN_COUNT = 20;
/** A view with fewer candidates than this is counted exactly. Each candidate of a filter index costs a table page. */
export const SAMPLE_SIZES = { mapIndex: 2000, filterIndex: 1000 };
/** The number of matches after which the probe of one cell stops. A filter makes each match cost many rows. */
const CELL_LIMITS = { filtered: 3, unfiltered: 50 };
/** A filter is common when this many of the first stores in a dense view match. Probing the cells is then the fastest. */
export const COMMON_FILTER = { testedCount: 100, minMatchCount: 5, minStoreCount: 5000 };

type CellGroup = StoreGroup & CellIndex & { isMatch: boolean };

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

function getSampleSize({ criteria }: MapQuery): number {
  return hasFilterIndex(criteria) ? SAMPLE_SIZES.filterIndex : SAMPLE_SIZES.mapIndex;
}

function sampleCandidates(database: Database, query: MapQuery): Promise<CellGroup[]> {
  const { isCandidate, isMatch } = buildViewCandidates(query);
  const storeRows = sql`SELECT id, lat, lng, ${isMatch} FROM stores WHERE ${isCandidate} LIMIT ${getSampleSize(query)}`;
  return groupByCell(database, storeRows, query.cellSize);
}

/** Reads stores_map_index for each of `cells`, until it has found `cellLimit` matches there. */
function probeCells(database: Database, query: MapQuery, cells: GridCell[], cellLimit: number): Promise<CellGroup[]> {
  const cellEdges = { south: sql`south`, west: sql`west`, north: sql`north`, east: sql`east` };
  const isInCell = sql<SqlBool>`(${buildCellIndex(query.cellSize)}) = ("rowIndex", "columnIndex")`;
  const isMatch = buildMatchCondition({ ...query, criteria: omitTermFilters(query.criteria) });
  const isCandidate = combineConditions([
    buildBoxCondition(cellEdges),
    buildCandidateCondition(query.criteria),
    buildTermCondition(query.criteria),
  ]);
  const storeRows = sql`
    SELECT matches.*, true
    FROM json_to_recordset(${JSON.stringify(cells)})
      AS cells ("rowIndex" float, "columnIndex" float, south float, west float, north float, east float),
    LATERAL (
      SELECT id, lat, lng FROM stores
      WHERE ${isCandidate} AND ${hideFromPlanner(combineConditions([isInCell, isMatch]))}
      LIMIT ${cellLimit}
    ) AS matches`;
  return groupByCell(database, storeRows, query.cellSize);
}

function findCellGroup(groups: CellGroup[], { rowIndex, columnIndex }: CellIndex): CellGroup | undefined {
  return groups.find(group => group.rowIndex === rowIndex && group.columnIndex === columnIndex);
}

/** Groups the matches of a view that is too dense to count. A cell that `sampledMatches` fills needs no probe. */
async function findLimitedGroups(
  database: Database,
  query: MapQuery,
  sampledMatches: CellGroup[],
): Promise<StoreGroup[]> {
  const cellLimit = hasAnyFilter(query.criteria) ? CELL_LIMITS.filtered : CELL_LIMITS.unfiltered;
  const cells = listGridCells(query.criteria, query.viewport, query.cellSize);

  const fullGroups = sampledMatches.filter(group => group.count >= cellLimit);
  const remainingCells = cells.filter(cell => !findCellGroup(fullGroups, cell));
  const groups = [...fullGroups, ...(await probeCells(database, query, remainingCells, cellLimit))];
  // A filter index samples the whole view evenly. The map index starts in one corner, which would look the densest.
  const maxCount = hasFilterIndex(query.criteria) ? Infinity : cellLimit;

  return cells.flatMap(cell => {
    const group = findCellGroup(groups, cell);
    if (!group) {
      return [];
    }
    // The stores that were not read can be anywhere in the cell, so the group takes the cell's bounds.
    return group.count < cellLimit
      ? group
      : { ...group, ...cell, count: Math.min(group.count, maxCount), isPartial: true };
  });
}

async function isCommonFilterInDenseView(database: Database, query: MapQuery): Promise<boolean> {
  const { criteria } = query;
  if (criteria.promoted || !usesSearchIndex(criteria)) {
    return false;
  }
  const storesInView = sql`FROM stores WHERE ${buildViewCondition({ ...query, criteria: { ...criteria, category: undefined } })}`;
  const isMatch = combineConditions([buildCandidateCondition(criteria), buildRowFilterCondition(criteria)]);
  const { rows } = await sql`
    SELECT FROM (SELECT ${isMatch} AS is_match ${storesInView} LIMIT ${COMMON_FILTER.testedCount}) AS tested_stores
    HAVING CASE WHEN count(*) FILTER (WHERE is_match) >= ${COMMON_FILTER.minMatchCount}
      THEN EXISTS (SELECT ${storesInView} OFFSET ${COMMON_FILTER.minStoreCount}) END`.execute(database);
  return rows.length > 0;
}

async function findSampledGroups(database: Database, query: MapQuery): Promise<StoreGroup[]> {
  const sampledGroups = await sampleCandidates(database, query);
  const candidateCount = sampledGroups.reduce((sum, group) => sum + group.count, 0);
  const sampledMatches = sampledGroups.filter(group => group.isMatch);
  return candidateCount < getSampleSize(query) ? sampledMatches : findLimitedGroups(database, query, sampledMatches);
}

async function findPromotedPins(database: Database, query: MapQuery): Promise<StoreGroup[]> {
  const { isCandidate, isMatch } = buildViewCandidates({ ...query, criteria: { ...query.criteria, promoted: true } });
  // Ids are random, so this order spreads the pins over the map. The nearest ones would all overlap.
  // OFFSET keeps the filters above the sort, so that they are tested only until there are enough pins.
  const { rows } = await sql<StoreGroup>`
    SELECT id, lat, lng, lat AS south, lng AS west, lat AS north, lng AS east, 1 AS count, true AS has_promoted_store
    FROM (SELECT * FROM stores WHERE ${isCandidate} ORDER BY id OFFSET 0) AS stores
    WHERE ${hideFromPlanner(isMatch)} ORDER BY id LIMIT ${MAX_PROMOTED_PIN_COUNT}`.execute(database);
  return rows;
}

/** Puts every matching store in view in one group: its own for some promoted stores, else its grid cell's. */
export async function findStoreGroups(database: Database, query: MapQuery): Promise<StoreGroup[]> {
  const [pins, isCommonFilter] = await Promise.all([
    findPromotedPins(database, query),
    isCommonFilterInDenseView(database, query),
  ]);
  const cellQuery = { ...query, excludedIds: pins.map(pin => pin.id) };
  const cellGroups = await (isCommonFilter
    ? findLimitedGroups(database, cellQuery, [])
    : findSampledGroups(database, cellQuery));
  return [...cellGroups, ...pins];
}
