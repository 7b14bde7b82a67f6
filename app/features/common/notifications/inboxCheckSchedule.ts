import { i18n } from '../../../i18n/i18n';
import type { Services } from '../../../services/services';
import type { AppStore } from '../../../state/store';
import { subscribeToValue } from '../../../state/subscribeToValue';
import { deleteAnnouncedTime } from './announcedTime';

/** Schedules the inbox check while a member is signed in, and removes what it left when the session ends. */
export function syncInboxCheckSchedule(store: AppStore, { backgroundScheduler, systemNotifications }: Services): void {
  function saveChannel(): Promise<void> {
    const t = i18n.getFixedT(store.getState().preferences.language);
    return systemNotifications.saveChannel(t('notifications.system.channelName'));
  }

  async function applySession(bearerToken: string | null): Promise<void> {
    if (bearerToken) {
      await backgroundScheduler.startSchedule();
    } else {
      // A check that is in progress can post until the schedule has stopped.
      await backgroundScheduler.stopSchedule();
      await Promise.all([systemNotifications.clearNotifications(), deleteAnnouncedTime()]);
    }
  }

  saveChannel();
  subscribeToValue(store, state => state.preferences.language, saveChannel);
  applySession(store.getState().bearerToken);
  subscribeToValue(store, state => state.bearerToken, applySession);
}
