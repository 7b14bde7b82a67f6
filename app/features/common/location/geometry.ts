import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import type { MapRegion } from '../../../services/device/map/map';

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_DEGREE_OF_LATITUDE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

function convertToRadians({ lat, lng }: Coordinates): Coordinates {
  return { lat: lat * RADIANS_PER_DEGREE, lng: lng * RADIANS_PER_DEGREE };
}

/** The haversine distance. */
export function computeDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const from = convertToRadians(origin);
  const to = convertToRadians(destination);
  const haversine =
    Math.sin((to.lat - from.lat) / 2) ** 2 +
    Math.cos(from.lat) * Math.cos(to.lat) * Math.sin((to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** The initial bearing, clockwise from north, from 0 to 360. */
export function computeBearingDegrees(origin: Coordinates, destination: Coordinates): number {
  const from = convertToRadians(origin);
  const to = convertToRadians(destination);
  const eastward = Math.sin(to.lng - from.lng) * Math.cos(to.lat);
  const northward =
    Math.cos(from.lat) * Math.sin(to.lat) - Math.sin(from.lat) * Math.cos(to.lat) * Math.cos(to.lng - from.lng);
  return (Math.atan2(eastward, northward) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The region that shows a circle of `radiusKm` around the given centre. */
export function computeRegionAround({ lat, lng }: Coordinates, radiusKm: number): MapRegion {
  const latDelta = (2 * radiusKm) / KM_PER_DEGREE_OF_LATITUDE;
  return { lat, lng, latDelta, lngDelta: latDelta / Math.cos(lat * RADIANS_PER_DEGREE) };
}
