import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../../services/services';
import { useIsInBackground } from '../../../services/useIsInBackground';
import { markAsAnnounced } from './announcedTime';
import { NOTIFICATION_KINDS } from './notificationKinds';
import { parseTapPayload } from './systemNotificationContent';
import { useInbox } from './useInbox';
import { useOpenNotification } from './useOpenNotification';

/** Opens the subject of a tapped system notification. Without a subject it opens the inbox, which has the full text. */
export function useSystemNotificationTaps(): void {
  const { systemNotifications } = useServices();
  const navigation = useNavigation();
  const openNotification = useOpenNotification(StackActions.push);

  const handleTap = useEffectEvent((payload: string) => {
    const notification = parseTapPayload(payload);
    if (notification) {
      openNotification(notification);
    }
    if (!notification || !NOTIFICATION_KINDS[notification.kind].getRoute(notification)) {
      navigation.navigate('Inbox');
    }
  });

  useEffect(() => systemNotifications.onTap(payload => handleTap(payload)), [systemNotifications]);
}

/** The bell announces what the inbox holds while the app is open, so a later check must not post it. */
export function useAnnouncedTimeSync(): void {
  const { data: inbox } = useInbox();
  const isInBackground = useIsInBackground();

  useEffect(() => {
    if (inbox && !isInBackground) {
      markAsAnnounced(inbox);
    }
  }, [inbox, isInBackground]);
}
