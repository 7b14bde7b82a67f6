import type { RequestBody } from '../../../services/api/apiTypes';
import { findProfileCity, findProfileCityId } from '../../common/location/profileCity';
import type { Preferences } from '../../common/session/preferencesSlice';
import type { User } from '../../common/session/sessionSlices';
import type { UnsavedPreferences } from './unsavedPreferencesSlice';

/**
 * What the device adopts from the profile during a session. That excludes `language`, which would switch under the
 * reader, and `locationAsked`, which would suppress the device's prompt.
 */
export function computePreferenceChanges(
  preferences: Preferences,
  unsavedPreferences: UnsavedPreferences,
  user: User,
): Partial<Preferences> {
  const cityId = unsavedPreferences.cityId ?? findProfileCityId(user);

  return {
    ...(cityId !== undefined && cityId !== preferences.cityId && { cityId }),
    ...(user.tutorialSeen && !preferences.tutorialSeen && { tutorialSeen: true }),
  };
}

/** What the profile adopts from the device. */
export function computeProfileChanges(
  { tutorialSeen, locationAsked }: Preferences,
  { language, cityId = null }: UnsavedPreferences,
  user: User,
): RequestBody<'updateProfile'> {
  return {
    ...(language && { language }),
    ...findProfileCity(cityId),
    ...(tutorialSeen && !user.tutorialSeen && { tutorialSeen }),
    ...(locationAsked && !user.locationAsked && { locationAsked }),
  };
}
