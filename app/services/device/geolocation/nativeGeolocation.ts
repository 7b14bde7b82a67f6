import NativeGeolocation, { type GeolocationOptions } from '@react-native-community/geolocation';

import type { Coordinates, Geolocation } from './geolocation';

const FRESH_POSITION = { timeout: 6_000, maximumAge: 60_000 };

const ATTEMPTS: GeolocationOptions[] = [
  // Low accuracy is fast, and works with approximate permission.
  { ...FRESH_POSITION, enableHighAccuracy: false },
  // An Android phone without a network provider has only GPS.
  { ...FRESH_POSITION, enableHighAccuracy: true },
  // With approximate permission, Android refuses GPS and delivers a new position only about every 10 minutes.
  { timeout: 1_000, maximumAge: 3_600_000, enableHighAccuracy: false },
];

function requestPosition(options: GeolocationOptions): Promise<Coordinates | null> {
  return new Promise(resolve => {
    NativeGeolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      options,
    );
  });
}

export const nativeGeolocation: Geolocation = {
  async getCurrentPosition() {
    NativeGeolocation.setRNConfiguration({ skipPermissionRequests: true });
    for (const options of ATTEMPTS) {
      const position = await requestPosition(options);
      if (position) {
        return position;
      }
    }
    return null;
  },
};
