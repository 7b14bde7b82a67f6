import { CommonActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries, useRefreshScreen } from '../../../services/api/invalidation';
import { useApiQuery } from '../../../services/api/queries';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { Sheet } from '../../../ui/sheets/Sheet';
import { EmptyState } from '../../../ui/states/EmptyState';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { Text } from '../../../ui/Text';
import { TextLink } from '../../../ui/TextLink';
import { MIN_TOUCH_TARGET, spacing } from '../../../ui/theme';
import { InboxSkeleton } from './InboxSkeleton';
import { NotificationRow } from './NotificationRow';
import { NotificationToggles } from './NotificationToggles';
import { PermissionRequestNotice } from './PermissionRequestNotice';
import { useInbox } from './useInbox';
import { useOpenNotification } from './useOpenNotification';
import { usePushPermission } from './usePushPermission';

function getPeriod({ createdAt }: Schemas['Notification']): 'today' | 'week' | 'earlier' {
  const elapsedDays = differenceInCalendarDays(Date.now(), createdAt);
  if (elapsedDays <= 0) {
    return 'today';
  }
  return elapsedDays < 7 ? 'week' : 'earlier';
}

/** `until` excludes the notifications that arrived after the list was loaded. */
function MarkAllReadLink({ until }: { until: string }): ReactElement | null {
  const { t } = useTranslation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('notification');
  const unreadCount = useApiQuery('/me/notifications/unread-count', {}).data?.unreadCount;
  const { mutate: markAllRead, isPending } = useMutation({
    mutationFn: () => api.post('/me/notifications/read', { body: { until } }),
    onSuccess: invalidateQueries,
  });

  return unreadCount && !isPending ? <TextLink label={t('notifications.markAllRead')} onPress={markAllRead} /> : null;
}

function InboxPermissionRequest(): ReactElement | null {
  const { isUnanswered, requestPermission } = usePushPermission();

  return isUnanswered ? <PermissionRequestNotice onRequest={requestPermission} style={styles.notice} /> : null;
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { systemNotifications } = useServices();
  const inboxQuery = useInbox();
  const refreshScreen = useRefreshScreen();
  const openNotification = useOpenNotification(CommonActions.navigate);
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);
  const openSettings = (): void => setAreSettingsOpen(true);

  // The list shows everything that the system notifications announce.
  useEffect(() => {
    systemNotifications.clearNotifications();
  }, [systemNotifications]);

  function renderRow(notification: Schemas['Notification'], index: number): ReactElement {
    const period = getPeriod(notification);
    const previousNotification = inboxQuery.data?.[index - 1];

    return (
      <>
        {(!previousNotification || getPeriod(previousNotification) !== period) && (
          <View style={styles.periodHeading}>
            <Text role="heading" variant="subtitle">
              {t(`notifications.periods.${period}`)}
            </Text>
            {index === 0 && <MarkAllReadLink until={notification.createdAt} />}
          </View>
        )}
        <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
      </>
    );
  }

  return (
    <Screen
      title={t('notifications.title')}
      headerActions={<IconButton icon="cog-outline" label={t('notifications.settingsTitle')} onPress={openSettings} />}
    >
      <PaginatedList
        query={inboxQuery}
        renderItem={renderRow}
        // The sheet has its own request, and this one reads the answer when it mounts again.
        header={areSettingsOpen || inboxQuery.isLoadingError ? undefined : <InboxPermissionRequest />}
        isCompact={false}
        rowGap={spacing.sm}
        onRefresh={refreshScreen}
        skeleton={<InboxSkeleton />}
        emptyState={
          <EmptyState
            illustration="bell"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          >
            <Button label={t('notifications.chooseNotifications')} onPress={openSettings} />
          </EmptyState>
        }
      />
      <Sheet
        isVisible={areSettingsOpen}
        title={t('notifications.settingsTitle')}
        onClose={() => setAreSettingsOpen(false)}
      >
        <NotificationToggles />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  periodHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_TARGET,
  },
});
