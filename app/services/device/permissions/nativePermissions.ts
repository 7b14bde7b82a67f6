import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  type PermissionStatus as NativePermissionStatus,
  openSettings,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from './permissions';

function listNativePermissions(name: 'location' | 'speech'): Permission[] {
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

async function checkStatuses(name: PermissionName): Promise<NativePermissionStatus[]> {
  return name === 'notifications'
    ? [(await checkNotifications()).status]
    : Object.values(await checkMultiple(listNativePermissions(name)));
}

async function requestStatuses(name: PermissionName): Promise<NativePermissionStatus[]> {
  return name === 'notifications'
    ? [(await requestNotifications(['alert', 'badge', 'sound'])).status]
    : Object.values(await requestMultiple(listNativePermissions(name)));
}

export const nativePermissions: Permissions = {
  checkPermission: async name => combineStatuses(name, await checkStatuses(name)),
  requestPermission: async name => combineStatuses(name, await requestStatuses(name)),
  openSettings: () => openSettings('application'),
};
