import { Platform } from 'react-native';
import {
  checkMultiple,
  type PermissionStatus as NativePermissionStatus,
  openSettings,
  type Permission,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from './permissions';

function listNativePermissions(name: PermissionName): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return name === 'location' ? [IOS.LOCATION_WHEN_IN_USE] : [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION];
  }
  return name === 'location' ? [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION] : [ANDROID.RECORD_AUDIO];
}

function isGranted(status: NativePermissionStatus): boolean {
  return status === 'granted' || status === 'limited';
}

function combineStatuses(name: PermissionName, statuses: NativePermissionStatus[]): PermissionStatus {
  // Approximate location alone is sufficient, whereas speech needs each of its permissions.
  if (name === 'location' ? statuses.some(isGranted) : statuses.every(isGranted)) {
    return 'granted';
  }
  return statuses.includes('blocked') || statuses.includes('unavailable') ? 'blocked' : 'requestable';
}

export const nativePermissions: Permissions = {
  checkPermission: async name => combineStatuses(name, Object.values(await checkMultiple(listNativePermissions(name)))),
  requestPermission: async name =>
    combineStatuses(name, Object.values(await requestMultiple(listNativePermissions(name)))),
  openSettings: () => openSettings('application'),
};
