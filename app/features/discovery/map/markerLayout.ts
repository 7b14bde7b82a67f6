import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import type { PinKind } from '../../../services/device/map/map';
import { MARKER_LAYOUTS } from '../../../services/device/map/mapAppearance';

/** Between the centres of two markers. */
const MIN_SEPARATION_DP = 38;
const SHIFT_DISTANCES_DP = [12, 24, 36, 48];
const SHIFT_DIRECTION_COUNT = 12;

/** The shortest first. */
const SHIFTS = SHIFT_DISTANCES_DP.flatMap(distance =>
  Array.from({ length: SHIFT_DIRECTION_COUNT }, (_, directionIndex) => {
    const angleRadians = (2 * Math.PI * directionIndex) / SHIFT_DIRECTION_COUNT;
    return { eastward: distance * Math.cos(angleRadians), northward: distance * Math.sin(angleRadians) };
  }),
);

/** Without `kind`, a marker that is centred on its coordinates, such as the dot of the device. */
interface FixedMarker extends Coordinates {
  kind?: PinKind;
}

export function computeLatPerDp(lat: number, lngPerDp: number): number {
  return lngPerDp * Math.cos((lat * Math.PI) / 180);
}

/** A pin that stands on its tip is drawn north of its coordinates. */
function computeMarkerCenter({ lat, lng, kind }: FixedMarker, lngPerDp: number): Coordinates {
  const northward = kind ? (MARKER_LAYOUTS[kind].anchor.y - 0.5) * MARKER_LAYOUTS[kind].height : 0;
  return { lat: lat + northward * computeLatPerDp(lat, lngPerDp), lng };
}

/** The distance in dp to the nearest of `others`, up to MIN_SEPARATION_DP. */
function computeClearance({ lat, lng }: Coordinates, others: Coordinates[], lngPerDp: number): number {
  const latPerDp = computeLatPerDp(lat, lngPerDp);
  const distances = others.map(other => Math.hypot((other.lat - lat) / latPerDp, (other.lng - lng) / lngPerDp));
  return Math.min(MIN_SEPARATION_DP, ...distances);
}

/** The nearest free point, or without one the least covered. */
function findClearestPosition({ lat, lng }: Coordinates, others: Coordinates[], lngPerDp: number): Coordinates {
  const latPerDp = computeLatPerDp(lat, lngPerDp);
  let position = { lat, lng };
  let maxClearance = computeClearance(position, others, lngPerDp);

  for (const { northward, eastward } of SHIFTS) {
    const candidate = { lat: lat + northward * latPerDp, lng: lng + eastward * lngPerDp };
    const clearance = computeClearance(candidate, others, lngPerDp);
    if (clearance > maxClearance) {
      position = candidate;
      maxClearance = clearance;
    }
  }
  return position;
}

/** Moves aside each of `markers`, which are centred, that overlaps one of `fixedMarkers`. `lngPerDp` is the map's scale. */
export function layOutMarkers<Marker extends Coordinates>(
  markers: Marker[],
  fixedMarkers: FixedMarker[],
  lngPerDp: number,
): Marker[] {
  const fixedCenters = fixedMarkers.map(marker => computeMarkerCenter(marker, lngPerDp));
  const positionedMarkers = [...markers];

  markers.forEach((marker, markerIndex) => {
    if (computeClearance(marker, fixedCenters, lngPerDp) < MIN_SEPARATION_DP) {
      const others = [...fixedCenters, ...positionedMarkers.filter(other => other !== marker)];
      positionedMarkers[markerIndex] = { ...marker, ...findClearestPosition(marker, others, lngPerDp) };
    }
  });
  return positionedMarkers;
}
