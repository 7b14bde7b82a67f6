import { type Bounds, computeEnclosingBounds, intersectBounds } from '../storeSearch/bounds.ts';
import { KM_PER_DEGREE, type SearchArea } from '../storeSearch/distance.ts';
import type { MapScale } from './clustering.ts';

/** The diagonal of a cell is below the marker spacing, so a cell groups only stores whose markers would overlap. */
const CELL_SIZE_DP = 36;

/** In degrees. */
export interface CellSize {
  height: number;
  width: number;
}

/** Rows count from the equator, and columns from the prime meridian. */
export interface CellIndex {
  rowIndex: number;
  columnIndex: number;
}

export type GridCell = CellIndex & Bounds;

export function computeCellSize({ latPerDp, lngPerDp }: MapScale): CellSize {
  return { height: latPerDp * CELL_SIZE_DP, width: lngPerDp * CELL_SIZE_DP };
}

/** Splits the range from `min` to `max` at the multiples of `step`. */
function splitRange(min: number, max: number, step: number): { index: number; start: number; end: number }[] {
  const firstIndex = Math.floor(min / step);
  return Array.from({ length: Math.floor(max / step) - firstIndex + 1 }, (_, offset) => {
    const index = firstIndex + offset;
    return { index, start: Math.max(index * step, min), end: Math.min((index + 1) * step, max) };
  });
}

/** Encloses the part of `area` between the latitudes `south` and `north`. */
function computeRowBounds(area: SearchArea, south: number, north: number): Bounds {
  const offsetKm = Math.max(south - area.lat, area.lat - north, 0) * KM_PER_DEGREE;
  const halfWidthKm = Math.sqrt(Math.max(area.radius ** 2 - offsetKm ** 2, 0));
  const polewardLat = Math.max(...[area.lat, south, north].map(Math.abs));
  return { ...computeEnclosingBounds({ lat: polewardLat, lng: area.lng, radius: halfWidthKm }), south, north };
}

/** Lists the cells that cover the part of `area` in `viewport`, each clipped to that part. */
export function listGridCells(area: SearchArea, viewport: Bounds, cellSize: CellSize): GridCell[] {
  const [visibleBounds] = intersectBounds(computeEnclosingBounds(area), viewport);
  if (!visibleBounds) {
    return [];
  }
  return splitRange(visibleBounds.south, visibleBounds.north, cellSize.height).flatMap(row =>
    intersectBounds(computeRowBounds(area, row.start, row.end), viewport)
      .flatMap(({ west, east }) => splitRange(west, east, cellSize.width))
      .map(column => ({
        rowIndex: row.index,
        columnIndex: column.index,
        south: row.start,
        west: column.start,
        north: row.end,
        east: column.end,
      })),
  );
}
