import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { useIsTextLarge } from '../../../ui/fontScale';
import { MetaRow } from '../../../ui/MetaRow';
import { Stars } from '../../../ui/Stars';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { NotificationThumbnail } from './NotificationThumbnail';

interface NotificationContentProps {
  notification: Schemas['Notification'];
  maxTitleLines?: number;
  maxBodyLines?: number;
}

export function NotificationContent({
  notification,
  maxTitleLines,
  maxBodyLines,
}: NotificationContentProps): ReactElement {
  const { formatRelativeTime } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const { title, body, stars, createdAt } = notification;

  return (
    <View style={styles.content}>
      {!isTextLarge && <NotificationThumbnail notification={notification} />}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={maxTitleLines}>
          {title}
        </Text>
        {body !== '' && (
          <Text color="textSecondary" numberOfLines={maxBodyLines}>
            {body}
          </Text>
        )}
        <MetaRow>
          {stars !== null && <Stars value={stars} />}
          {formatRelativeTime(createdAt)}
        </MetaRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
