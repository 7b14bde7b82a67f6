import { createSelector } from '@reduxjs/toolkit';

import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { useAppSelector } from '../../../state/hooks';
import type { RootState } from '../../../state/store';
import { type City, findCityById, findNearestCity } from './cityLookup';

export interface SearchOrigin extends Coordinates {
  source: 'pickedCity' | 'mapArea' | 'device' | 'profileCity';
  /** The listed city at or near the origin. */
  city: City | undefined;
}

function createOrigin(source: SearchOrigin['source'], { lat, lng }: Coordinates): SearchOrigin {
  return { source, lat, lng, city: findNearestCity({ lat, lng }) };
}

const selectSearchOrigin = createSelector(
  [
    (state: RootState) => state.location.pickedOrigin,
    (state: RootState) => state.location.device.position ?? state.lastPosition,
    (state: RootState) => state.preferences.cityId,
  ],
  (pickedOrigin, devicePosition, cityId): SearchOrigin | null => {
    if (pickedOrigin) {
      return createOrigin(pickedOrigin.source, pickedOrigin);
    }
    if (devicePosition) {
      return createOrigin('device', devicePosition);
    }
    const profileCity = findCityById(cityId);
    return profileCity ? createOrigin('profileCity', profileCity) : null;
  },
);

/** The point that distances are measured from: a picked one, else the device's position, else the profile city. */
export function useSearchOrigin(): SearchOrigin | null {
  return useAppSelector(selectSearchOrigin);
}
