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

function isClearOf({ lat, lng }: Coordinates, others: Coordinates[], lngPerDp: number): boolean {
  const latPerDp = computeLatPerDp(lat, lngPerDp);
  return others.every(
    other => Math.hypot((other.lat - lat) / latPerDp, (other.lng - lng) / lngPerDp) >= MIN_SEPARATION_DP,
  );
}

function findFreePosition({ lat, lng }: Coordinates, others: Coordinates[], lngPerDp: number): Coordinates | undefined {
  const latPerDp = computeLatPerDp(lat, lngPerDp);
  const candidates = SHIFTS.map(shift => ({
    lat: lat + shift.northward * latPerDp,
    lng: lng + shift.eastward * lngPerDp,
  }));
  return candidates.find(candidate => isClearOf(candidate, others, lngPerDp));
}

/**
 * Moves each cluster that overlaps one of `fixedMarkers` to the nearest free point, if it has one. A cluster's
 * position is approximate, unlike that of a pin. `lngPerDp` is the map's scale.
 */
export function layOutClusters<Cluster extends Coordinates>(
  clusters: Cluster[],
  fixedMarkers: FixedMarker[],
  lngPerDp: number,
): Cluster[] {
  const fixedCenters = fixedMarkers.map(marker => computeMarkerCenter(marker, lngPerDp));
  const positionedClusters = [...clusters];

  clusters.forEach((cluster, clusterIndex) => {
    if (!isClearOf(cluster, fixedCenters, lngPerDp)) {
      const others = [...fixedCenters, ...positionedClusters.filter(other => other !== cluster)];
      positionedClusters[clusterIndex] = { ...cluster, ...findFreePosition(cluster, others, lngPerDp) };
    }
  });
  return positionedClusters;
}
