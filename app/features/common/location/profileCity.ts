import type { User } from '../session/sessionSlices';
import { findCityById, findNearestCity } from './cityLookup';

type ProfileCity = Pick<User, 'city' | 'lat' | 'lng'>;

/** The profile's fields for the city with `cityId`. */
export function findProfileCity(cityId: string | null): ProfileCity | undefined {
  const city = findCityById(cityId);
  return city && { city: city.en, lat: city.lat, lng: city.lng };
}

export function findProfileCityId({ lat, lng }: ProfileCity): string | undefined {
  return lat === null || lng === null ? undefined : findNearestCity({ lat, lng })?.id;
}
