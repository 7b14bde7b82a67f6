import type { MapPin, MapRegion } from '../../../services/device/map/map';
import { MARKER_LAYOUTS } from '../../../services/device/map/mapAppearance';
import { computeDistanceKm, computeRegionAround } from '../../common/location/geometry';

/** A narrower map shows every pin, since no zoom separates two pins at one address. */
const MIN_GROUPING_WIDTH_KM = 0.5;
const MIN_GROUP_RADIUS_KM = 0.1;
const GROUP_PADDING_RATIO = 1.5;

/** Its marker is drawn at `anchor`, which is also the first of `pins`. */
interface PinGroup {
  anchor: MapPin;
  pins: MapPin[];
}

/** Groups the pins that would overlap on a map that shows `region` across `mapWidth` points. */
export function groupPins(pins: MapPin[], region: MapRegion, mapWidth: number): PinGroup[] {
  const kmPerDegreeOfLongitude = computeDistanceKm(region, { lat: region.lat, lng: region.lng + 1 });
  const mapWidthKm = region.lngDelta * kmPerDegreeOfLongitude;
  const minDistanceKm = mapWidthKm < MIN_GROUPING_WIDTH_KM ? 0 : (mapWidthKm / mapWidth) * MARKER_LAYOUTS.cluster.width;

  const groups: PinGroup[] = [];
  for (const pin of pins) {
    const overlappedGroup = groups.find(group => computeDistanceKm(group.anchor, pin) < minDistanceKm);
    if (overlappedGroup) {
      overlappedGroup.pins.push(pin);
    } else {
      groups.push({ anchor: pin, pins: [pin] });
    }
  }
  return groups;
}

/** The region in which a group splits. */
export function computeGroupRegion({ anchor, pins }: PinGroup): MapRegion {
  const maxDistanceKm = Math.max(...pins.map(pin => computeDistanceKm(anchor, pin)));
  return computeRegionAround(anchor, Math.max(MIN_GROUP_RADIUS_KM, maxDistanceKm * GROUP_PADDING_RATIO));
}
