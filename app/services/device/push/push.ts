import type { Schemas } from '../../api/apiTypes';

/** 'connected' follows every gap in delivery. The notifications of the gap are in the inbox only. */
export type PushMessage = { type: 'connected' } | { type: 'notification'; notification: Schemas['Notification'] };

export type PushListener = (message: PushMessage) => void;

export interface Push {
  /** Shows the system prompt where it can. Resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Never prompts. A permission that has not been requested yet is not refused. */
  isPermissionRefused: () => Promise<boolean>;
  /** The secret that identifies this device to the server. */
  getToken: () => Promise<string>;
  /** The next getToken call returns a new token. */
  deleteToken: () => void;
  /** Call it after the server has stored the token. Returns the function that unsubscribes. */
  onMessage: (listener: PushListener) => () => void;
}
