import type {
  SystemNotifications,
  TapListener,
} from '../../../app/services/device/systemNotifications/systemNotifications';
import { closeSystemDialogs, showSystemDialog } from '../systemDialog';

const listeners = new Set<TapListener>();

/** Shows each notification as a dialog, whose Open button is the tap. */
export const previewSystemNotifications: SystemNotifications = {
  saveChannel: async () => undefined,
  async postNotification({ title, body, payload }) {
    showSystemDialog(`${title}\n${body}`, ['Open', 'Dismiss']).then(answer => {
      if (answer === 'Open') {
        listeners.forEach(listener => listener(payload));
      }
    });
  },
  clearNotifications: async () => closeSystemDialogs(),
  onTap(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
