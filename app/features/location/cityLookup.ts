import type { Coordinates } from '../../services/device/geolocation/geolocation';
import cities from './cities.json';
import { computeDistanceKm } from './geometry';

export type City = (typeof cities)[number];

const MAX_CITY_DISTANCE_KM = 25;

export function findCityById(cityId: string | null): City | undefined {
  return cities.find(city => city.id === cityId);
}

/** Returns `undefined` when no listed city is within MAX_CITY_DISTANCE_KM of `position`. */
export function findNearestCity(position: Coordinates): City | undefined {
  return cities
    .filter(city => computeDistanceKm(position, city) <= MAX_CITY_DISTANCE_KM)
    .sort((first, second) => computeDistanceKm(position, first) - computeDistanceKm(position, second))[0];
}
