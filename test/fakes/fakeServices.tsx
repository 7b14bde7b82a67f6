import { Image } from 'react-native';

import { NativeDirectionContainer } from '../../app/services/device/direction/NativeDirectionContainer';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeIdentityProviders } from './fakeIdentityProviders';
import { FakeMapView } from './FakeMapView';
import { createFakeSpeech } from './fakeSpeech';

export const DEVICE_POSITION = { lat: 52.4839, lng: 13.4353 };

/** `status` is what a check reports. A request changes it to `answer`. */
export function createFakePermissions({ status = 'granted', answer = status } = {}) {
  let currentStatus = status;
  return {
    checkPermission: jest.fn(async () => currentStatus),
    requestPermission: jest.fn(async () => {
      currentStatus = answer;
      return answer;
    }),
    openSettings: jest.fn(async () => {}),
  };
}

function createFakeTokenStorage() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    writeToken: async token => {
      storedToken = token;
    },
  };
}

function FakeCachedImage({ url }) {
  return <Image testID={url} source={{ uri: url }} />;
}

export function createFakeServices(overrides = {}) {
  return {
    apiUrl: 'https://api.example.com',
    clipboard: { copyText: jest.fn() },
    geolocation: { getCurrentPosition: jest.fn(async () => DEVICE_POSITION) },
    identityProviders: createFakeIdentityProviders(),
    imagePicker: { pickImages: jest.fn(async () => []) },
    permissions: createFakePermissions(),
    sharing: { shareLink: jest.fn(async () => {}) },
    speech: createFakeSpeech(),
    splash: { hideSplash: jest.fn(async () => {}) },
    tokenStorage: createFakeTokenStorage(),
    CachedImage: FakeCachedImage,
    DatePicker: FakeDatePicker,
    DirectionContainer: NativeDirectionContainer,
    MapView: FakeMapView,
    ...overrides,
  };
}
