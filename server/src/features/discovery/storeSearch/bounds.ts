import ngeohash from 'ngeohash';

import { KM_PER_DEGREE, RADIANS_PER_DEGREE, type SearchArea } from './distance.ts';

/** The prefix lengths in `stores.geohash_cells`, smallest cell first. */
const CELL_GEOHASH_LENGTHS = [6, 5, 4, 3];
const MAX_COVERING_CELL_COUNT = 32;
/** As in `compute_search_keys` and `compute_regional_terms`. */
const REGION_GEOHASH_LENGTH = 3;

/** `west` exceeds `east` when the bounds cross the antimeridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

function wrapLongitude(lng: number): number {
  return ((lng + 540) % 360) - 180;
}

export function getLongitudeSpan({ west, east }: Bounds): number {
  return west <= east ? east - west : east - west + 360;
}

export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  if (bounds.west <= bounds.east) {
    return [bounds];
  }
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180 },
  ];
}

/** Returns the parts that are inside both bounds. No part crosses the antimeridian. */
export function intersectBounds(first: Bounds, second: Bounds): Bounds[] {
  const parts = splitAtAntimeridian(first).flatMap(firstPart =>
    splitAtAntimeridian(second).map(secondPart => ({
      south: Math.max(firstPart.south, secondPart.south),
      west: Math.max(firstPart.west, secondPart.west),
      north: Math.min(firstPart.north, secondPart.north),
      east: Math.min(firstPart.east, secondPart.east),
    })),
  );
  return parts.filter(({ south, west, north, east }) => south <= north && west <= east);
}

export function computeEnclosingBounds({ lat, lng, radius }: SearchArea): Bounds {
  const latOffset = radius / KM_PER_DEGREE;
  const south = Math.max(lat - latOffset, -90);
  const north = Math.min(lat + latOffset, 90);

  const lngOffsetSine = Math.sin(latOffset * RADIANS_PER_DEGREE) / Math.cos(lat * RADIANS_PER_DEGREE);
  const containsPole = lngOffsetSine >= 1;
  if (containsPole) {
    return { south, north, west: -180, east: 180 };
  }

  const lngOffset = Math.asin(lngOffsetSine) / RADIANS_PER_DEGREE;
  return { south, north, west: wrapLongitude(lng - lngOffset), east: wrapLongitude(lng + lngOffset) };
}

/** The radius is an upper bound: it measures longitude at the equator. */
export function computeEnclosingArea(bounds: Bounds): SearchArea {
  const latOffset = (bounds.north - bounds.south) / 2;
  const lngOffset = getLongitudeSpan(bounds) / 2;
  return {
    lat: bounds.south + latOffset,
    lng: wrapLongitude(bounds.west + lngOffset),
    radius: Math.hypot(latOffset, lngOffset) * KM_PER_DEGREE,
  };
}

function estimateCellCount(bounds: Bounds, geohashLength: number): number {
  // A geohash character holds 5 bits, which alternate between longitude and latitude.
  const cellWidth = 360 / 2 ** Math.ceil((5 * geohashLength) / 2);
  const cellHeight = 180 / 2 ** Math.floor((5 * geohashLength) / 2);
  return (getLongitudeSpan(bounds) / cellWidth + 1) * ((bounds.north - bounds.south) / cellHeight + 1);
}

/** Returns geohash cells that together cover `area`, or `null` near a pole, where too many are needed. */
export function listCoveringCells(area: SearchArea, maxCellCount = MAX_COVERING_CELL_COUNT): string[] | null {
  const bounds = computeEnclosingBounds(area);
  const geohashLength = CELL_GEOHASH_LENGTHS.find(length => estimateCellCount(bounds, length) <= maxCellCount);
  if (geohashLength === undefined) {
    return null;
  }
  return splitAtAntimeridian(bounds).flatMap(({ south, west, north, east }) =>
    ngeohash.bboxes(south, west, north, east, geohashLength),
  );
}

export function listRegions(cells: string[]): string[] {
  return [...new Set(cells.map(cell => cell.slice(0, REGION_GEOHASH_LENGTH)))];
}
