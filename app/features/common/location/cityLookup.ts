import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import cities from './cities.json';
import { computeDistanceKm } from './geometry';

export type City = (typeof cities)[number];

const MAX_CITY_DISTANCE_KM = 25;

/** Countries with a large Arabic-speaking community, in display order. */
const SUGGESTED_COUNTRY_CODES = ['DE', 'FR', 'TR', 'GB', 'SE', 'NL', 'BE', 'AT', 'DK', 'ES', 'IT', 'US', 'CA', 'AU'];

export function findCityById(cityId: string | null): City | undefined {
  return cities.find(city => city.id === cityId);
}

export function listNearestCities(position: Coordinates, cityCount: number): City[] {
  return cities
    .map(city => ({ city, distanceKm: computeDistanceKm(position, city) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, cityCount)
    .map(({ city }) => city);
}

/** Returns `undefined` when no listed city is within MAX_CITY_DISTANCE_KM of `position`. */
export function findNearestCity(position: Coordinates): City | undefined {
  return listNearestCities(position, 1).find(city => computeDistanceKm(position, city) <= MAX_CITY_DISTANCE_KM);
}

/** The largest city of each suggested country; cities.json is ordered by population. */
export function listMajorCities(): City[] {
  return SUGGESTED_COUNTRY_CODES.flatMap(countryCode => cities.find(city => city.country === countryCode) ?? []);
}
