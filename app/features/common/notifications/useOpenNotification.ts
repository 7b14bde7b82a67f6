import { type NavigationAction, StackActions, useNavigation } from '@react-navigation/native';
import { noop, useMutation } from '@tanstack/react-query';

import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { NOTIFICATION_KINDS } from './notificationKinds';

/** Returns the function that marks a notification as read and opens its subject with `createAction`. */
export function useOpenNotification(
  createAction: (routeName: string, params?: object) => NavigationAction,
): (notification: Schemas['Notification']) => void {
  const api = useApi();
  const navigation = useNavigation();
  const invalidateQueries = useInvalidateQueries('notification');
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) => api.post('/me/notifications/{id}/read', { path: { id } }),
    onSuccess: invalidateQueries,
    // The subject still opens, and the row stays unread.
    onError: noop,
  });

  return function openNotification(notification) {
    if (!notification.isRead) {
      markRead(notification.id);
    }
    const route = NOTIFICATION_KINDS[notification.kind].getRoute(notification);
    if (route) {
      // The tabs are the stack's first screen, and must not be mounted twice.
      const createRouteAction = route.name === 'Tabs' ? StackActions.popTo : createAction;
      navigation.dispatch(createRouteAction(route.name, route.params));
    }
  };
}
