import NativeGeolocation from '@react-native-community/geolocation';

import { nativeGeolocation } from './nativeGeolocation';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const MINUTE_MS = 60_000;
const NETWORK_POSITION = { lat: 52.5, lng: 13.4 };
const GPS_POSITION = { lat: 52.4839, lng: 13.4353 };

/** Answers as Android does, from the provider that the accuracy selects. A provider without an age has no position. */
function mockProviders({ networkAgeMs = Infinity, gpsAgeMs = Infinity }) {
  NativeGeolocation.getCurrentPosition.mockImplementation((onSuccess, onError, { enableHighAccuracy, maximumAge }) => {
    const [{ lat, lng }, ageMs] = enableHighAccuracy ? [GPS_POSITION, gpsAgeMs] : [NETWORK_POSITION, networkAgeMs];
    return ageMs < maximumAge ? onSuccess({ coords: { latitude: lat, longitude: lng } }) : onError({ code: 3 });
  });
}

describe('nativeGeolocation', () => {
  it("disables the library's own permission prompt", async () => {
    mockProviders({ networkAgeMs: 0 });

    await nativeGeolocation.getCurrentPosition();

    expect(NativeGeolocation.setRNConfiguration).toHaveBeenCalledWith({ skipPermissionRequests: true });
  });

  it('prefers low accuracy', async () => {
    mockProviders({ networkAgeMs: 0, gpsAgeMs: 0 });

    expect(await nativeGeolocation.getCurrentPosition()).toEqual(NETWORK_POSITION);
  });

  it('uses high accuracy when low accuracy gives no recent position', async () => {
    mockProviders({ networkAgeMs: 9 * MINUTE_MS, gpsAgeMs: 0 });

    expect(await nativeGeolocation.getCurrentPosition()).toEqual(GPS_POSITION);
  });

  it('accepts an older position when approximate permission gives no recent one', async () => {
    mockProviders({ networkAgeMs: 9 * MINUTE_MS });

    expect(await nativeGeolocation.getCurrentPosition()).toEqual(NETWORK_POSITION);
  });

  it("refuses yesterday's position", async () => {
    mockProviders({ networkAgeMs: 24 * 60 * MINUTE_MS });

    expect(await nativeGeolocation.getCurrentPosition()).toBeNull();
  });

  it('resolves to null when no provider gives a position', async () => {
    mockProviders({});

    expect(await nativeGeolocation.getCurrentPosition()).toBeNull();
  });
});
