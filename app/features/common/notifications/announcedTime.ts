// The announced time is the `createdAt` of the newest notification that this device has announced, in the app or as a
// system notification. It is a time of the server, so the device's clock does not matter.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Schemas } from '../../../services/api/apiTypes';

const STORAGE_KEY = 'notifications.announcedTime';

/** Resolves to milliseconds since the epoch, or to `null` until the signed-in member's inbox has been loaded. */
export async function readAnnouncedTime(): Promise<number | null> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null');
}

export async function markAsAnnounced(notifications: Schemas['Notification'][]): Promise<void> {
  const creationTimes = notifications.map(({ createdAt }) => Date.parse(createdAt));
  const announcedTime = Math.max((await readAnnouncedTime()) ?? 0, ...creationTimes);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(announcedTime));
}

export function deleteAnnouncedTime(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
