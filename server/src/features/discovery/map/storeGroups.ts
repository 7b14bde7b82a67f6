// Groups a view's matches in a bounded number of rows: exactly from one sample, or else by probing each grid cell.
import type { Database } from '../../../database/connection.ts';
import { hasFilterIndex, usesSearchIndex } from '../storeSearch/indexConditions.ts';
import { hasAnyFilter, type SearchCriteria } from '../storeSearch/storeConditions.ts';
import type { StoreGroup } from './clustering.ts';
import { type CellIndex, listGridCells } from './mapGrid.ts';
import {
  type CellGroup,
  estimateDenseMatchShare,
  findPromotedPins,
  probeCells,
  sampleCandidates,
} from './mapQueries.ts';
import type { MapQuery } from './viewConditions.ts';

/** A view with fewer candidates than this is counted exactly. Each candidate of a filter index costs a table page. */
export const SAMPLE_SIZES = { mapIndex: 2000, filterIndex: 600 };
/** From this share of matches on, probing every cell for text or facts is faster than sampling first. */
const MIN_PROBED_TERM_SHARE = 0.05;

/** The probe of a cell stops after this many matches. Two tell a cluster from a pin. */
const MIN_CELL_LIMIT = 2;
const UNFILTERED_CELL_LIMIT = 50;
/** With a filter, the limit is the number of matches that this many stores have. */
const FILTERED_STORES_PER_CELL = 20;
/** A match of text or facts costs a table page. */
const MAX_TERM_CELL_LIMIT = 3;

function findCellGroup(groups: CellGroup[], { rowIndex, columnIndex }: CellIndex): CellGroup | undefined {
  return groups.find(group => group.rowIndex === rowIndex && group.columnIndex === columnIndex);
}

function countStores(groups: CellGroup[]): number {
  return groups.reduce((sum, group) => sum + group.count, 0);
}

/** Whether a sample has only stores that pass some filter, and so does not show how rare they are. */
function hasIndexedFilter(criteria: SearchCriteria): boolean {
  return Boolean(criteria.category || criteria.promoted || hasFilterIndex(criteria));
}

function computeCellLimit(criteria: SearchCriteria, matchShare: number): number {
  if (!hasAnyFilter(criteria)) {
    return UNFILTERED_CELL_LIMIT;
  }
  const limit = Math.max(Math.round(FILTERED_STORES_PER_CELL * matchShare), MIN_CELL_LIMIT);
  return usesSearchIndex(criteria) ? Math.min(limit, MAX_TERM_CELL_LIMIT) : limit;
}

/** Groups the matches of a view that is too dense to count. A cell that `sampledMatches` fills needs no probe. */
async function findLimitedGroups(
  database: Database,
  query: MapQuery,
  matchShare: number,
  sampledMatches: CellGroup[] = [],
): Promise<StoreGroup[]> {
  const { criteria, viewport, cellSize } = query;
  const cellLimit = computeCellLimit(criteria, matchShare);
  const cells = listGridCells(criteria, viewport, cellSize);

  const fullGroups = sampledMatches.filter(group => group.count >= cellLimit);
  const remainingCells = cells.filter(cell => !findCellGroup(fullGroups, cell));
  const groups = [...fullGroups, ...(await probeCells(database, query, remainingCells, cellLimit))];
  // A filter index samples the whole view evenly. The map index starts in one corner, which would look the densest.
  const maxCount = hasFilterIndex(criteria) ? Infinity : cellLimit;

  return cells.flatMap(cell => {
    const group = findCellGroup(groups, cell);
    if (!group || group.count < cellLimit) {
      return group ?? [];
    }
    // The stores that were not read can be anywhere in the cell, so the group takes the cell's bounds.
    return { isPartial: true, ...group, ...cell, count: Math.min(group.count, maxCount) };
  });
}

async function findSampledGroups(database: Database, query: MapQuery): Promise<StoreGroup[]> {
  const sampleSize = hasFilterIndex(query.criteria) ? SAMPLE_SIZES.filterIndex : SAMPLE_SIZES.mapIndex;
  const sampledGroups = await sampleCandidates(database, query, sampleSize);
  const sampledMatches = sampledGroups.filter(group => group.isMatch);
  if (countStores(sampledGroups) < sampleSize) {
    return sampledMatches;
  }
  const matchShare = hasIndexedFilter(query.criteria) ? 0 : countStores(sampledMatches) / sampleSize;
  return findLimitedGroups(database, query, matchShare, sampledMatches);
}

/** Returns the share of the stores in view that match, or `undefined` when the view should be sampled. */
async function estimateProbedShare(database: Database, query: MapQuery): Promise<number | undefined> {
  const { criteria } = query;
  if (usesSearchIndex(criteria) && !criteria.promoted) {
    return estimateDenseMatchShare(database, query, MIN_PROBED_TERM_SHARE);
  }
  return hasIndexedFilter(criteria) ? undefined : estimateDenseMatchShare(database, query, 0);
}

/** Puts every matching store in view in one group: its own for some promoted stores, else its grid cell's. */
export async function findStoreGroups(database: Database, query: MapQuery): Promise<StoreGroup[]> {
  const [pins, matchShare] = await Promise.all([
    findPromotedPins(database, query),
    estimateProbedShare(database, query),
  ]);
  const cellQuery = { ...query, excludedIds: pins.map(pin => pin.id) };
  const cellGroups = await (matchShare === undefined
    ? findSampledGroups(database, cellQuery)
    : findLimitedGroups(database, cellQuery, matchShare));
  return [...cellGroups, ...pins];
}
