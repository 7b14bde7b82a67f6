import { Image } from 'react-native';

import { NativeDirectionContainer } from '../../app/services/device/direction/NativeDirectionContainer';
import { createFakeBilling } from './fakeBilling';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeIdentityProviders } from './fakeIdentityProviders';
import { FakeMapView } from './FakeMapView';
import { createFakePush } from './fakePush';
import { createFakeSpeech } from './fakeSpeech';
import { createFakeSystemNotifications } from './fakeSystemNotifications';
import { FakeVideoPlayer } from './FakeVideoPlayer';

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
  let unrevokedTokens = [];
  return {
    readToken: async () => storedToken,
    writeToken: async token => {
      storedToken = token;
    },
    readUnrevokedTokens: async () => unrevokedTokens,
    writeUnrevokedTokens: async tokens => {
      unrevokedTokens = tokens;
    },
  };
}

function FakeCachedImage({ url, onLoad, onError }) {
  return <Image testID={url} source={{ uri: url }} onLoad={onLoad} onError={onError} />;
}

export function createFakeServices(overrides = {}) {
  return {
    apiUrl: 'https://api.example.com',
    appearance: { setColorScheme: jest.fn() },
    backgroundScheduler: {
      registerTask: jest.fn(),
      startSchedule: jest.fn(async () => {}),
      stopSchedule: jest.fn(async () => {}),
    },
    billing: createFakeBilling(),
    clipboard: { copyText: jest.fn() },
    deviceId: { getDeviceId: async () => 'device-1' },
    filePicker: { pickSpreadsheet: jest.fn(async () => null) },
    geolocation: { getCurrentPosition: jest.fn(async () => DEVICE_POSITION) },
    identityProviders: createFakeIdentityProviders(),
    imagePicker: { pickImages: jest.fn(async () => []) },
    permissions: createFakePermissions(),
    push: createFakePush(),
    sharing: {
      shareLink: jest.fn(async () => {}),
      shareTextFile: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    speech: createFakeSpeech(),
    splash: { hideSplash: jest.fn(async () => {}) },
    systemNotifications: createFakeSystemNotifications(),
    tokenStorage: createFakeTokenStorage(),
    CachedImage: FakeCachedImage,
    DatePicker: FakeDatePicker,
    DirectionContainer: NativeDirectionContainer,
    MapView: FakeMapView,
    VideoPlayer: FakeVideoPlayer,
    ...overrides,
  };
}
