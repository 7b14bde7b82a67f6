import type { Coordinates } from '../../../input/coordinates.ts';
import { type Bounds, getLongitudeSpan } from '../storeSearch/bounds.ts';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../storeSearch/distance.ts';

const MAP_WIDTH_DP = 390;
const MAP_HEIGHT_DP = 700;
/** About the closest zoom of a phone's map. */
const MIN_KM_PER_DP = 0.0002;

/** At most 150 points of the map are this far apart, which bounds the number of markers. */
const MARKER_SPACING_DP = 52;
/** A promoted pin may overlap another pin in part, as long as both can be tapped. */
const PROMOTED_PIN_SPACING_DP = 20;

/** One store, or several that share a marker at their mean coordinates. */
export interface StoreGroup extends Coordinates, Bounds {
  /** The id of any store in the group. */
  id: string;
  count: number;
  /** The bounds can hold more stores than `count`. */
  isPartial?: boolean;
  hasPromotedStore?: boolean;
}

/** The degrees that one dp spans. */
export interface MapScale {
  latPerDp: number;
  lngPerDp: number;
}

/** Fits `viewport` to a phone's map. A search area is small enough for the scale at `originLat` to hold all over it. */
export function computeMapScale(viewport: Bounds, originLat: number): MapScale {
  const parallelRatio = Math.cos(originLat * RADIANS_PER_DEGREE);
  const latPerDp = Math.max(
    (getLongitudeSpan(viewport) * parallelRatio) / MAP_WIDTH_DP,
    (viewport.north - viewport.south) / MAP_HEIGHT_DP,
    MIN_KM_PER_DP / KM_PER_DEGREE,
  );
  return { latPerDp, lngPerDp: latPerDp / parallelRatio };
}

function isPromotedPin({ count, hasPromotedStore = false }: StoreGroup): boolean {
  return hasPromotedStore && count === 1;
}

function getMinSpacingDp(first: StoreGroup, second: StoreGroup): number {
  if (!isPromotedPin(first) && !isPromotedPin(second)) {
    return MARKER_SPACING_DP;
  }
  // A promoted pin joins no cluster: the app draws it on top, and moves the cluster aside.
  return first.count > 1 || second.count > 1 ? 0 : PROMOTED_PIN_SPACING_DP;
}

function areOverlapping(first: StoreGroup, second: StoreGroup, { latPerDp, lngPerDp }: MapScale): boolean {
  const squaredDistance = ((first.lat - second.lat) / latPerDp) ** 2 + ((first.lng - second.lng) / lngPerDp) ** 2;
  return squaredDistance < getMinSpacingDp(first, second) ** 2;
}

function mergeGroups(first: StoreGroup, second: StoreGroup): StoreGroup {
  const count = first.count + second.count;
  const secondWeight = second.count / count;
  return {
    id: first.id,
    count,
    isPartial: first.isPartial || second.isPartial,
    hasPromotedStore: first.hasPromotedStore || second.hasPromotedStore,
    lat: first.lat + (second.lat - first.lat) * secondWeight,
    lng: first.lng + (second.lng - first.lng) * secondWeight,
    south: Math.min(first.south, second.south),
    west: Math.min(first.west, second.west),
    north: Math.max(first.north, second.north),
    east: Math.max(first.east, second.east),
  };
}

/** Merges groups until no two markers overlap. No group crosses the antimeridian. */
export function mergeOverlappingGroups(groups: StoreGroup[], scale: MapScale): StoreGroup[] {
  const separateGroups: StoreGroup[] = [];

  function addGroup(group: StoreGroup): void {
    const neighbor = separateGroups.find(other => areOverlapping(group, other, scale));
    if (neighbor) {
      separateGroups.splice(separateGroups.indexOf(neighbor), 1);
      addGroup(mergeGroups(neighbor, group));
    } else {
      separateGroups.push(group);
    }
  }

  groups.forEach(addGroup);
  return separateGroups;
}
