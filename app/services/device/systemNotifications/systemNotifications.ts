export interface SystemNotification {
  /** A notification replaces a posted one with the same `id`. */
  id: string;
  /** `title` and `body` are plain text. */
  title: string;
  body: string;
  /** Passed to the tap listener. */
  payload: string;
}

export type TapListener = (payload: string) => void;

/** The notifications that the phone shows outside the app. Posting needs the 'notifications' permission. */
export interface SystemNotifications {
  /** Creates or renames the channel that Android lists in its settings. Android drops what is posted before it exists. */
  saveChannel: (name: string) => Promise<void>;
  postNotification: (notification: SystemNotification) => Promise<void>;
  clearNotifications: () => Promise<void>;
  /** Reports each tap once, including one that preceded the subscription. Returns the function that unsubscribes. */
  onTap: (listener: TapListener) => () => void;
}
