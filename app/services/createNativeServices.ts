// Hermes has no crypto.getRandomValues, which the push token is generated with.
import 'react-native-get-random-values';

import { Platform } from 'react-native';

import { buildConfig } from './config/buildConfig';
import { nativeAppearance } from './device/appearance/nativeAppearance';
import { createNativeBackgroundScheduler } from './device/backgroundScheduler/nativeBackgroundScheduler';
import { storeKitModule } from './device/billing/specs/NativeStoreKitIOS';
import { createStoreKitBilling } from './device/billing/storeKitBilling';
import { NativeCachedImage } from './device/cachedImage/NativeCachedImage';
import { nativeClipboard } from './device/clipboard/nativeClipboard';
import { NativeDatePicker } from './device/datePicker/NativeDatePicker';
import { nativeDeviceId } from './device/deviceId/nativeDeviceId';
import { NativeDirectionContainer } from './device/direction/NativeDirectionContainer';
import { nativeFilePicker } from './device/filePicker/nativeFilePicker';
import { nativeGeolocation } from './device/geolocation/nativeGeolocation';
import { createNativeIdentityProviders } from './device/identity/nativeIdentityProviders';
import { nativeImagePicker } from './device/imagePicker/nativeImagePicker';
import { NativeMapView } from './device/map/NativeMapView';
import { nativePermissions } from './device/permissions/nativePermissions';
import { createWebSocketPush } from './device/push/webSocketPush';
import { nativeSharing } from './device/sharing/nativeSharing';
import { nativeSpeech } from './device/speech/nativeSpeech';
import { nativeSplash } from './device/splash/nativeSplash';
import { createNativeSystemNotifications } from './device/systemNotifications/nativeSystemNotifications';
import { nativeTokenStorage } from './device/tokenStorage/nativeTokenStorage';
import { NativeVideoPlayer } from './device/video/NativeVideoPlayer';
import type { Services } from './services';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    appearance: nativeAppearance,
    backgroundScheduler: createNativeBackgroundScheduler(),
    billing: storeKitModule ? createStoreKitBilling(storeKitModule) : null,
    clipboard: nativeClipboard,
    deviceId: nativeDeviceId,
    filePicker: nativeFilePicker,
    geolocation: nativeGeolocation,
    identityProviders: createNativeIdentityProviders(),
    imagePicker: nativeImagePicker,
    permissions: nativePermissions,
    push: createWebSocketPush(apiUrl, nativePermissions),
    sharing: nativeSharing,
    speech: nativeSpeech,
    splash: nativeSplash,
    systemNotifications: createNativeSystemNotifications(),
    tokenStorage: nativeTokenStorage,
    CachedImage: NativeCachedImage,
    DatePicker: NativeDatePicker,
    DirectionContainer: NativeDirectionContainer,
    MapView: Platform.OS === 'ios' || buildConfig.hasAndroidMapsKey ? NativeMapView : null,
    VideoPlayer: NativeVideoPlayer,
  };
}
