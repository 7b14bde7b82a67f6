import { StackActions } from '@react-navigation/native';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Schemas } from '../../services/api/apiTypes';
import { useServices } from '../../services/services';
import type { User } from '../session/sessionSlices';
import { useCurrentUser } from '../session/useCurrentUser';
import { NotificationBanner } from './NotificationBanner';
import { useOpenNotification } from './useOpenNotification';
import { usePushMessages } from './usePushMessages';

const BANNER_DURATION_MS = 8000;

function invalidateInbox(queryClient: QueryClient): void {
  queryClient.invalidateQueries({ queryKey: ['/me/notifications'] });
  queryClient.invalidateQueries({ queryKey: ['/me/notifications/unread-count'] });
}

function MemberNotificationHost({ user }: { user: User }): ReactElement | null {
  const { push } = useServices();
  const queryClient = useQueryClient();
  // 'navigate' would replace the params of the current screen when that is of the subject's route.
  const openNotification = useOpenNotification(StackActions.push);
  const [notification, setNotification] = useState<Schemas['Notification'] | null>(null);

  usePushMessages(async message => {
    if (message.type !== 'notification') {
      invalidateInbox(queryClient);
      return;
    }
    // The open screen may show the notification's subject, such as a store that has a new review.
    queryClient.invalidateQueries();
    if (!(await push.isPermissionRefused())) {
      setNotification(message.notification);
    }
  });

  // The server composes the inbox in the language of the profile.
  useEffect(() => invalidateInbox(queryClient), [queryClient, user.language]);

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

/** Receives the signed-in member's push messages, and shows the latest one over the current screen. */
export function NotificationHost(): ReactElement | null {
  const user = useCurrentUser();

  return user && <MemberNotificationHost key={user.id} user={user} />;
}
