import type { RequestBody } from '../../../services/api/apiTypes';
import { findCityById, findNearestCity } from '../../common/location/cityLookup';
import type { Preferences } from '../../common/session/preferencesSlice';
import type { User } from '../../common/session/sessionSlices';

export type ProfileChanges = RequestBody<'updateProfile'>;

function findProfileCityId({ lat, lng }: User): string | null {
  return lat === null || lng === null ? null : (findNearestCity({ lat, lng })?.id ?? null);
}

/**
 * What the device adopts from the profile. `previousUser` is the profile as last seen, or `null` at a sign-in.
 * It never adopts `language`, which would switch under the reader, or `locationAsked`, which would suppress its prompt.
 */
export function computePreferenceChanges(
  preferences: Preferences,
  user: User,
  previousUser: User | null,
): Partial<Preferences> {
  const cityId = findProfileCityId(user);
  const hasUnsavedCity =
    previousUser !== null && preferences.cityId !== null && preferences.cityId !== findProfileCityId(previousUser);

  return {
    ...(cityId !== null && cityId !== preferences.cityId && !hasUnsavedCity && { cityId }),
    ...(user.tutorialSeen && !preferences.tutorialSeen && { tutorialSeen: true }),
  };
}

/** What the profile adopts from the device. */
export function computeProfileChanges(preferences: Preferences, user: User): ProfileChanges {
  const { language, cityId, tutorialSeen, locationAsked } = preferences;
  const city = findCityById(cityId);
  const hasOtherCity = city !== undefined && (city.lat !== user.lat || city.lng !== user.lng);

  return {
    ...(language !== user.language && { language }),
    ...(hasOtherCity && { city: city.en, lat: city.lat, lng: city.lng }),
    ...(tutorialSeen && !user.tutorialSeen && { tutorialSeen }),
    ...(locationAsked && !user.locationAsked && { locationAsked }),
  };
}
