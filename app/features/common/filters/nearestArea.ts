import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { type City, findNearestCity } from '../location/cityLookup';
import { computeDistanceKm } from '../location/geometry';
import { RADIUS_OPTIONS_KM } from '../location/radius';

export interface NearestArea {
  radiusKm: number;
  /** The new origin, for a store beyond the widest radius. */
  origin?: Coordinates;
  /** The listed city at `origin`. */
  city?: City;
}

function findCoveringRadius(distanceKm: number, minRadiusKm: number): number | undefined {
  return RADIUS_OPTIONS_KM.find(optionKm => optionKm >= Math.max(distanceKm, minRadiusKm));
}

/** Returns the smallest change of the search area that includes `store`. It never narrows `radiusKm`. */
export function computeNearestArea(store: Coordinates & { distanceKm: number }, radiusKm: number): NearestArea {
  const coveringRadiusKm = findCoveringRadius(store.distanceKm, radiusKm);
  if (coveringRadiusKm) {
    return { radiusKm: coveringRadiusKm };
  }

  const city = findNearestCity(store);
  const { lat, lng } = city ?? store;
  const origin = { lat, lng };
  return { origin, city, radiusKm: findCoveringRadius(computeDistanceKm(origin, store), radiusKm) ?? radiusKm };
}
