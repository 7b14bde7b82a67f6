import type { DeviceId } from '../../../app/services/device/deviceId/deviceId';

const STORAGE_KEY = 'device.id';

export const previewDeviceId: DeviceId = {
  async getDeviceId() {
    const deviceId = localStorage.getItem(STORAGE_KEY) ?? crypto.randomUUID();
    localStorage.setItem(STORAGE_KEY, deviceId);
    return deviceId;
  },
};
