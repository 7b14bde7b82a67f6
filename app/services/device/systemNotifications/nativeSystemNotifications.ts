import { Platform } from 'react-native';
import notifee, { AndroidStyle } from 'react-native-notify-kit';

import { lightColors } from '../../../ui/theme';
import { createTapSubscription } from './nativeTaps';
import type { SystemNotification, SystemNotifications } from './systemNotifications';

const CHANNEL_ID = 'inbox';

/** On Android, the library parses a title and a body as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`).replace(/\n/g, '<br>')
    : text;
}

async function postNotification({ id, title, body, payload }: SystemNotification): Promise<void> {
  await notifee.displayNotification({
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: { payload },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      showTimestamp: true,
      // The style makes a long body expandable, and the library rejects it for an empty one.
      style: body === '' ? undefined : { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
    },
    ios: { sound: 'default' },
  });
}

export function createNativeSystemNotifications(): SystemNotifications {
  return {
    async saveChannel(name) {
      // A channel without `sound` is silent.
      await notifee.createChannel({ id: CHANNEL_ID, name, sound: 'default' });
    },
    postNotification,
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
    onTap: createTapSubscription(),
  };
}
