import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { IconTile } from '../../../ui/IconTile';
import { Photo } from '../../../ui/Photo';
import { createThemedStyles, radii } from '../../../ui/theme';
import { NOTIFICATION_KINDS } from './notificationKinds';

export const THUMBNAIL_SIZE = 52;

export function NotificationThumbnail({ notification }: { notification: Schemas['Notification'] }): ReactElement {
  const styles = useStyles();
  const { icon, tone } = NOTIFICATION_KINDS[notification.kind];
  if (!notification.thumbnailUrl) {
    return <IconTile icon={icon} tone={tone} size={THUMBNAIL_SIZE} />;
  }

  return (
    <View>
      <Photo url={notification.thumbnailUrl} style={styles.photo} />
      <View style={styles.kindBadge}>
        <IconTile icon={icon} tone={tone} size={22} isRound />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  photo: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
  kindBadge: {
    position: 'absolute',
    end: -6,
    bottom: -6,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
