import AsyncStorage from '@react-native-async-storage/async-storage';
import notifee, { type Event, EventType, type Notification } from 'react-native-notify-kit';

import type { SystemNotifications, TapListener } from './systemNotifications';

const TAPPED_IDS_STORAGE_KEY = 'notifications.tappedIds';
const MAX_TAPPED_ID_COUNT = 20;

/**
 * Resolves to whether this is the first tap on `id`. A tap arrives both as an event and as the initial notification,
 * and Android repeats the latter whenever it recreates the activity, in a new process too.
 */
async function recordTap(id: string): Promise<boolean> {
  const tappedIds: string[] = JSON.parse((await AsyncStorage.getItem(TAPPED_IDS_STORAGE_KEY)) ?? '[]');
  if (tappedIds.includes(id)) {
    return false;
  }
  await AsyncStorage.setItem(TAPPED_IDS_STORAGE_KEY, JSON.stringify([id, ...tappedIds].slice(0, MAX_TAPPED_ID_COUNT)));
  return true;
}

/** Call it in the entry point, where the library requires its background handler to be set. */
export function createTapSubscription(): SystemNotifications['onTap'] {
  let listener: TapListener | undefined;
  let latestReport = Promise.resolve();

  // Each report waits for the previous one, because recordTap reads and then writes one stored value.
  function reportTap({ id, data }: Notification = {}): Promise<void> {
    latestReport = latestReport
      .catch(() => undefined)
      .then(async () => {
        if (listener && id && typeof data?.payload === 'string' && (await recordTap(id))) {
          listener?.(data.payload);
        }
      });
    return latestReport;
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      await reportTap(detail.notification);
    }
  }

  // A tap that brings the app to the foreground is a background event.
  notifee.onBackgroundEvent(handleEvent);

  return function subscribeToTaps(newListener) {
    listener = newListener;
    const unsubscribeFromEvents = notifee.onForegroundEvent(handleEvent);
    // On both platforms this is the latest tap, also one that arrived while there was no listener.
    notifee.getInitialNotification().then(initial => reportTap(initial?.notification));

    return () => {
      listener = undefined;
      unsubscribeFromEvents();
    };
  };
}
