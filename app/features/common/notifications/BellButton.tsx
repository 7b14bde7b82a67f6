import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isolateLtr } from '../../../i18n/bidi';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { useRequireMember } from '../session/useRequireMember';
import { useUnreadCount } from './unreadCount';

const MAX_BADGE_COUNT = 99;

/** With `isAwaitingCount`, another response is about to supply the unread count, so it is not requested. */
export function BellButton({ isAwaitingCount = false }: { isAwaitingCount?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const unreadCount = useUnreadCount(isAwaitingCount);

  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={unreadCount > 0 ? t('notifications.bellLabel', { count: unreadCount }) : t('notifications.title')}
        onPress={() => requireMember(t('notifications.signInReason'), () => navigation.navigate('Inbox'))}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="labelSmall" weight="bold" color="onPrimary" numberOfLines={1}>
            {unreadCount > MAX_BADGE_COUNT ? isolateLtr(`${MAX_BADGE_COUNT}+`) : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    end: -spacing.xs,
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
