export interface DeviceId {
  /** Constant for a device. The server uses it only to count a visit once a day. */
  getDeviceId: () => Promise<string>;
}
