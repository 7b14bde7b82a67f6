import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { PressableScale } from '../../../ui/PressableScale';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { NotificationContent } from './NotificationContent';

/** Their body is a review or a reply, whose full text is on the screen that the row opens. */
const EXCERPT_KINDS: Schemas['NotificationKind'][] = ['review', 'review_changed', 'reply'];

interface NotificationRowProps {
  notification: Schemas['Notification'];
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, isRead } = notification;
  const isExcerpt = EXCERPT_KINDS.includes(kind);

  return (
    <PressableScale onPress={() => onPress()} style={[styles.row, !isRead && styles.unreadRow]}>
      <NotificationContent notification={notification} maxBodyLines={isExcerpt ? 2 : undefined} />
      {!isRead && <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  unreadRow: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  unreadDot: { width: 10, height: 10, marginTop: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
