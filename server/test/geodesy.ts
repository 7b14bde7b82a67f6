// Textbook formulas that share no code with the server, so that tests can check its geometry.
const EARTH_RADIUS_KM = 6371.0088;

const toRadians = degrees => (degrees * Math.PI) / 180;
const toDegrees = radians => (radians * 180) / Math.PI;

export function computeHaversineKm(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Returns the coordinates at `distanceKm` from `origin`, in the direction `bearingDegrees` clockwise from north. */
export function computeDestination(origin, distanceKm, bearingDegrees = 0) {
  const angle = distanceKm / EARTH_RADIUS_KM;
  const bearing = toRadians(bearingDegrees);
  const originLat = toRadians(origin.lat);

  const latSine = Math.sin(originLat) * Math.cos(angle) + Math.cos(originLat) * Math.sin(angle) * Math.cos(bearing);
  const lngOffset = Math.atan2(
    Math.sin(bearing) * Math.sin(angle),
    Math.cos(originLat) * Math.cos(angle) - Math.sin(originLat) * Math.sin(angle) * Math.cos(bearing),
  );
  return { lat: toDegrees(Math.asin(latSine)), lng: ((origin.lng + toDegrees(lngOffset) + 540) % 360) - 180 };
}
