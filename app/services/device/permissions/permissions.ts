/** 'speech' covers the microphone and, on iOS, speech recognition. */
export type PermissionName = 'location' | 'speech' | 'notifications';

/** 'requestable' can still show the system prompt; 'blocked' can change only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  /** Never prompts. Android reports a blocked permission as 'requestable' here. */
  checkPermission: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}
