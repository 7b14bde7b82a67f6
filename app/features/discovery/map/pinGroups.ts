import type { MapPin, MapRegion } from '../../../services/device/map/map';
import { MARKER_LAYOUTS } from '../../../services/device/map/mapAppearance';
import { MIN_TOUCH_TARGET } from '../../../ui/theme';
import { computeDistanceKm, computeRegionAround } from '../../common/location/geometry';
import { computeLatPerDp } from './markerLayout';

/** A narrower map shows every pin, since no zoom separates two pins at one address. */
const STREET_LEVEL_WIDTH_KM = 0.5;
/** A pin that is nearer than this to another one leaves too little of it to tap. */
const MIN_PIN_SPACING_DP = 24;
const MIN_GROUP_RADIUS_KM = 0.1;
const GROUP_PADDING_RATIO = 1.5;

/** Its marker is drawn at `anchor`, which is also the first of `pins`. */
interface PinGroup {
  anchor: MapPin;
  pins: MapPin[];
}

function computeMapWidthKm(region: MapRegion): number {
  return region.lngDelta * computeDistanceKm(region, { lat: region.lat, lng: region.lng + 1 });
}

export function isStreetLevel(region: MapRegion): boolean {
  return computeMapWidthKm(region) < STREET_LEVEL_WIDTH_KM;
}

/** Groups the pins that are less than `spacingDp` apart on a map that shows `region` across `mapWidth` points. */
export function groupPins(
  pins: MapPin[],
  region: MapRegion,
  mapWidth: number,
  spacingDp = MARKER_LAYOUTS.cluster.width,
): PinGroup[] {
  const minDistanceKm = (computeMapWidthKm(region) / mapWidth) * spacingDp;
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

/** Arranges the pins that would hide each other on a circle, one touch target apart. */
export function spreadPins(pins: MapPin[], region: MapRegion, mapWidth: number): MapPin[] {
  const lngPerDp = region.lngDelta / mapWidth;
  const latPerDp = computeLatPerDp(region.lat, lngPerDp);

  return groupPins(pins, region, mapWidth, MIN_PIN_SPACING_DP).flatMap(({ anchor, pins: groupedPins }) => {
    if (groupedPins.length === 1) {
      return groupedPins;
    }
    const stepRadians = (2 * Math.PI) / groupedPins.length;
    const radiusDp = MIN_TOUCH_TARGET / (2 * Math.sin(stepRadians / 2));
    // The server orders by distance from the centre of the map, which would swap the pins during a pan.
    const orderedPins = [...groupedPins].sort((first, second) => first.id.localeCompare(second.id));
    return orderedPins.map((pin, pinIndex) => ({
      ...pin,
      lat: anchor.lat + radiusDp * Math.sin(pinIndex * stepRadians) * latPerDp,
      lng: anchor.lng + radiusDp * Math.cos(pinIndex * stepRadians) * lngPerDp,
    }));
  });
}

/** The region in which a group splits. */
export function computeGroupRegion({ anchor, pins }: PinGroup): MapRegion {
  const maxDistanceKm = Math.max(...pins.map(pin => computeDistanceKm(anchor, pin)));
  return computeRegionAround(anchor, Math.max(MIN_GROUP_RADIUS_KM, maxDistanceKm * GROUP_PADDING_RATIO));
}
