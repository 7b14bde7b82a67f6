import { getUniqueId } from 'react-native-device-info';

import type { DeviceId } from './deviceId';

export const nativeDeviceId: DeviceId = {
  getDeviceId: getUniqueId,
};
