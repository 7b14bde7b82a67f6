import type { Coordinates } from '../../services/device/geolocation/geolocation';
import type { MapRegion } from '../../services/device/map/map';
import { MARKER_LAYOUTS } from '../../services/device/map/mapAppearance';
import { computeDistanceKm, computeRegionAround } from '../location/geometry';

/** A narrower map shows every pin, since no zoom separates two landmarks at one address. */
const MIN_GROUPING_WIDTH_KM = 0.5;
const MIN_GROUP_RADIUS_KM = 0.1;
const GROUP_PADDING_RATIO = 1.5;

/** Its marker is drawn at `anchor`, which is also the first of `landmarks`. */
export interface LandmarkGroup<Landmark> {
  anchor: Landmark;
  landmarks: Landmark[];
}

/** Groups the landmarks whose pins would overlap on a map that shows `region` across `mapWidth` points. */
export function groupLandmarks<Landmark extends Coordinates>(
  landmarks: Landmark[],
  region: MapRegion,
  mapWidth: number,
): LandmarkGroup<Landmark>[] {
  const kmPerDegreeOfLongitude = computeDistanceKm(region, { lat: region.lat, lng: region.lng + 1 });
  const mapWidthKm = region.lngDelta * kmPerDegreeOfLongitude;
  const minDistanceKm = mapWidthKm < MIN_GROUPING_WIDTH_KM ? 0 : (mapWidthKm / mapWidth) * MARKER_LAYOUTS.cluster.width;

  const groups: LandmarkGroup<Landmark>[] = [];
  for (const landmark of landmarks) {
    const overlappedGroup = groups.find(group => computeDistanceKm(group.anchor, landmark) < minDistanceKm);
    if (overlappedGroup) {
      overlappedGroup.landmarks.push(landmark);
    } else {
      groups.push({ anchor: landmark, landmarks: [landmark] });
    }
  }
  return groups;
}

/** The region in which a group splits. */
export function computeGroupRegion({ anchor, landmarks }: LandmarkGroup<Coordinates>): MapRegion {
  const maxDistanceKm = Math.max(...landmarks.map(landmark => computeDistanceKm(anchor, landmark)));
  return computeRegionAround(anchor, Math.max(MIN_GROUP_RADIUS_KM, maxDistanceKm * GROUP_PADDING_RATIO));
}
