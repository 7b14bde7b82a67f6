import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../services/api/apiTypes';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Photo } from '../../ui/Photo';
import { createThemedStyles, radii, type Tone } from '../../ui/theme';

export const THUMBNAIL_SIZE = 52;

const KIND_ICONS: Record<Schemas['NotificationKind'], { icon: IconName; tone: Tone }> = {
  review: { icon: 'star', tone: 'warning' },
  reply: { icon: 'reply', tone: 'landmark' },
  offer: { icon: 'tag', tone: 'primaryFilled' },
  article: { icon: 'newspaper-variant-outline', tone: 'landmark' },
  video: { icon: 'play', tone: 'landmark' },
  promotion_ending: { icon: 'lightning-bolt', tone: 'warning' },
  store_hidden: { icon: 'eye-off', tone: 'error' },
  store_restored: { icon: 'check-bold', tone: 'success' },
  rating_hidden: { icon: 'eye-off', tone: 'error' },
  rating_restored: { icon: 'check-bold', tone: 'success' },
};

export function NotificationThumbnail({ notification }: { notification: Schemas['Notification'] }): ReactElement {
  const styles = useStyles();
  const kindIcon = KIND_ICONS[notification.kind];
  if (!notification.thumbnailUrl) {
    return <IconTile {...kindIcon} size={THUMBNAIL_SIZE} />;
  }

  return (
    <View>
      <Photo url={notification.thumbnailUrl} style={styles.photo} />
      <View style={styles.kindBadge}>
        <IconTile {...kindIcon} size={22} isRound />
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
