import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isolateLtr } from '../../../i18n/bidi';
import { useApiQuery } from '../../../services/api/queries';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { useCurrentUser } from '../session/useCurrentUser';
import { useRequireMember } from '../session/useRequireMember';

const MAX_BADGE_COUNT = 99;

export function BellButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const user = useCurrentUser();
  const unreadCount = useApiQuery('/me/notifications/unread-count', user && {}).data?.unreadCount ?? 0;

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
