import type { Schemas } from '../../../services/api/apiTypes';
import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import type { MapRegion } from '../../../services/device/map/map';
import { computeDistanceKm, computeRegionAround } from '../../common/location/geometry';

/** `radius` is in kilometres. */
export interface SearchArea extends Coordinates {
  radius: number;
}

const AREA_PADDING_RATIO = 1.1;
/** Keeps a cluster's stores clear of the controls above and below them. */
const CLUSTER_PADDING_RATIOS = { lat: 2.2, lng: 1.5 };
const SAME_AREA_TOLERANCE_RATIO = 0.1;
const NEW_SEARCH_OFFSET_RATIO = 0.25;
const CITY_SPAN_KM = 20;
const CITY_MARGIN_KM = 1;

function computeMidrange(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

function wrapLongitude(lng: number): number {
  return Math.abs(lng) > 180 ? lng - 360 * Math.sign(lng) : lng;
}

/** `west` exceeds `east` when `region` crosses the antimeridian. */
export function computeBounds({ lat, lng, latDelta, lngDelta }: MapRegion): Schemas['Bounds'] {
  const spansAllLongitudes = lngDelta >= 360;
  return {
    south: Math.max(-90, lat - latDelta / 2),
    north: Math.min(90, lat + latDelta / 2),
    west: spansAllLongitudes ? -180 : wrapLongitude(lng - lngDelta / 2),
    east: spansAllLongitudes ? 180 : wrapLongitude(lng + lngDelta / 2),
  };
}

export function computeAreaRegion(area: SearchArea): MapRegion {
  return computeRegionAround(area, area.radius * AREA_PADDING_RATIO);
}

/** The server returns no cluster that crosses the antimeridian. */
export function computeClusterRegion({ south, west, north, east }: Schemas['Bounds']): MapRegion {
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: (north - south) * CLUSTER_PADDING_RATIOS.lat,
    lngDelta: (east - west) * CLUSTER_PADDING_RATIOS.lng,
  };
}

/** Tolerates the drift between two readings of the device's position. */
export function isSameArea(first: SearchArea, second: SearchArea): boolean {
  return first.radius === second.radius && computeDistanceKm(first, second) < first.radius * SAME_AREA_TOLERANCE_RATIO;
}

/** Whether `region` is off the centre of `area` and extends beyond its edge. */
export function hasLeftArea(region: MapRegion, area: SearchArea): boolean {
  const offsetKm = computeDistanceKm(area, region);
  const halfWidthKm = computeDistanceKm(region, { lat: region.lat, lng: region.lng + region.lngDelta / 2 });
  return offsetKm > area.radius * NEW_SEARCH_OFFSET_RATIO && offsetKm + halfWidthKm > area.radius;
}

/** Frames `nearest` with those of `positions` that are in the same city. */
export function computeCityRegion(nearest: Coordinates, positions: Coordinates[]): MapRegion {
  const cityPositions = [
    nearest,
    ...positions.filter(position => computeDistanceKm(nearest, position) <= CITY_SPAN_KM),
  ];
  const center = {
    lat: computeMidrange(cityPositions.map(position => position.lat)),
    lng: computeMidrange(cityPositions.map(position => position.lng)),
  };
  const maxDistanceKm = Math.max(...cityPositions.map(position => computeDistanceKm(center, position)));
  return computeAreaRegion({ ...center, radius: maxDistanceKm + CITY_MARGIN_KM });
}
