// The check can run without the component tree, so it reads the session from storage and has its own API client.
import { noop } from '@tanstack/react-query';

import type { Language } from '../../../i18n/language';
import { createApiClient } from '../../../services/api/apiClient';
import { hasErrorCode } from '../../../services/api/apiError';
import type { Schemas } from '../../../services/api/apiTypes';
import type { Services } from '../../../services/services';
import { isAppInBackground } from '../../../services/useIsInBackground';
import { readStoredSlice } from '../../../state/store';
import { preferencesSlice } from '../session/preferencesSlice';
import { markAsAnnounced, readAnnouncedTime } from './announcedTime';
import { CHECK_PAGE_SIZE, composeSystemNotifications } from './systemNotificationContent';

type Notification = Schemas['Notification'];

/** Resolves to `null` if the session has ended, on this device or on the server. */
async function fetchInbox(
  { apiUrl, tokenStorage }: Services,
  language: Language,
  signal: AbortSignal,
): Promise<Notification[] | null> {
  const token = await tokenStorage.readToken();
  // The iOS keychain outlives an uninstall, and the stored user does not.
  if (!token || !(await readStoredSlice('currentUser'))) {
    return null;
  }

  const api = createApiClient({
    baseUrl: apiUrl,
    getToken: () => token,
    onTokenRejected: noop,
    onEmailUnverified: noop,
  });
  try {
    return (await api.get('/me/notifications', { query: { language, limit: CHECK_PAGE_SIZE } }, signal)).data;
  } catch (error) {
    if (hasErrorCode(error, 'unauthenticated')) {
      return null;
    }
    throw error;
  }
}

/** The server applies the member's toggles when it fills the inbox. */
async function listNewNotifications(inbox: Notification[]): Promise<Notification[]> {
  const announcedTime = await readAnnouncedTime();
  // Without an announced time, the inbox may hold what arrived before the sign-in.
  return announcedTime === null
    ? []
    : inbox.filter(({ isRead, createdAt }) => !isRead && Date.parse(createdAt) > announcedTime);
}

async function checkInbox(services: Services, signal: AbortSignal): Promise<'repeat' | 'stop'> {
  const { permissions, systemNotifications } = services;
  if (!isAppInBackground() || (await permissions.checkPermission('notifications')) !== 'granted') {
    return 'repeat';
  }

  const { language } = (await readStoredSlice('preferences')) ?? preferencesSlice.getInitialState();
  const inbox = await fetchInbox(services, language, signal);
  if (!inbox) {
    await systemNotifications.clearNotifications();
    return 'stop';
  }

  // The member can open the app during the request.
  if (isAppInBackground() && !signal.aborted) {
    for (const notification of composeSystemNotifications(await listNewNotifications(inbox), language)) {
      await systemNotifications.postNotification(notification);
    }
    await markAsAnnounced(inbox);
  }
  return 'repeat';
}

/** Every entry point calls it before it mounts the app. */
export function registerInboxCheck(services: Services): void {
  services.backgroundScheduler.registerTask(signal => checkInbox(services, signal));
}
