import { StackActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { invalidateEntity } from '../../../services/api/invalidation';
import { useServices } from '../../../services/services';
import { useCurrentUser } from '../session/useCurrentUser';
import { markAsAnnounced } from './announcedTime';
import { NotificationBanner } from './NotificationBanner';
import { NOTIFICATION_KINDS } from './notificationKinds';
import { useOpenNotification } from './useOpenNotification';
import { usePushMessages } from './usePushMessages';
import { useAnnouncedTimeSync, useSystemNotificationTaps } from './useSystemNotifications';

const BANNER_DURATION_MS = 8000;

function MemberNotificationHost(): ReactElement | null {
  const { push } = useServices();
  const queryClient = useQueryClient();
  // 'navigate' would replace the params of the current screen when that is of the subject's route.
  const openNotification = useOpenNotification(StackActions.push);
  const [notification, setNotification] = useState<Schemas['Notification'] | null>(null);

  useSystemNotificationTaps();
  useAnnouncedTimeSync();
  usePushMessages(async message => {
    invalidateEntity(queryClient, 'notification');
    if (message.type !== 'notification') {
      return;
    }
    // The open screen may show the notification's subject, such as a store that has a new review.
    invalidateEntity(queryClient, NOTIFICATION_KINDS[message.notification.kind].changedEntity);
    if (!(await push.isPermissionRefused())) {
      setNotification(message.notification);
      await markAsAnnounced([message.notification]);
    }
  });

  useEffect(() => {
    if (!notification) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(notification.title);
    const timer = setTimeout(() => setNotification(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  return (
    notification && (
      <NotificationBanner
        key={notification.id}
        notification={notification}
        onPress={() => {
          setNotification(null);
          openNotification(notification);
        }}
        onDismiss={() => setNotification(null)}
      />
    )
  );
}

/** Receives the signed-in member's push messages and taps, and shows the latest message over the current screen. */
export function NotificationHost(): ReactElement | null {
  const user = useCurrentUser();

  return user && <MemberNotificationHost key={user.id} />;
}
