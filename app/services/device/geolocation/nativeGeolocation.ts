import NativeGeolocation, { type GeolocationOptions } from '@react-native-community/geolocation';

import type { Coordinates, Geolocation } from './geolocation';

const POSITION_TIMEOUT_MS = 6_000;
const MAX_POSITION_AGE_MS = 60_000;

function requestPosition(options: GeolocationOptions): Promise<Coordinates | null> {
  return new Promise(resolve => {
    NativeGeolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      { timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS, ...options },
    );
  });
}

export const nativeGeolocation: Geolocation = {
  async getCurrentPosition() {
    NativeGeolocation.setRNConfiguration({ skipPermissionRequests: true });
    // Low accuracy is fast, and works with approximate permission. An Android phone without a network provider has only GPS.
    return (await requestPosition({ enableHighAccuracy: false })) ?? requestPosition({ enableHighAccuracy: true });
  },
};
