import NativeGeolocation from '@react-native-community/geolocation';

import { nativeGeolocation } from './nativeGeolocation';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const reportPosition = onSuccess => onSuccess({ coords: { latitude: 52.5, longitude: 13.4 } });
const reportFailure = (_onSuccess, onError) => onError({ code: 2 });

describe('nativeGeolocation', () => {
  it("disables the library's own permission prompt", async () => {
    NativeGeolocation.getCurrentPosition.mockImplementation(reportPosition);

    await nativeGeolocation.getCurrentPosition();

    expect(NativeGeolocation.setRNConfiguration).toHaveBeenCalledWith({ skipPermissionRequests: true });
  });

  it('uses high accuracy when low accuracy gives no position', async () => {
    NativeGeolocation.getCurrentPosition.mockImplementationOnce(reportFailure).mockImplementationOnce(reportPosition);

    expect(await nativeGeolocation.getCurrentPosition()).toEqual({ lat: 52.5, lng: 13.4 });
  });

  it('resolves to null when no provider gives a position', async () => {
    NativeGeolocation.getCurrentPosition.mockImplementation(reportFailure);

    expect(await nativeGeolocation.getCurrentPosition()).toBeNull();
  });
});
