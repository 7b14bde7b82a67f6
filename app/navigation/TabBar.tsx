import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIMITED_FONT_SCALE } from '../ui/fontScale';
import { Icon, type IconName } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import { createThemedStyles, radii, spacing } from '../ui/theme';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, { active: IconName; inactive: IconName }> = {
  Offers: { active: 'tag', inactive: 'tag-outline' },
  Map: { active: 'map', inactive: 'map-outline' },
  Home: { active: 'home-variant', inactive: 'home-variant-outline' },
  Explore: { active: 'compass', inactive: 'compass-outline' },
  Account: { active: 'account-circle', inactive: 'account-circle-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab({ key, name }: { key: string; name: string }): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      {state.routes.map((route, routeIndex) => {
        const tabName = route.name as keyof TabRoutes;
        const isActive = routeIndex === state.index;
        const color = isActive ? 'primary' : 'textSecondary';
        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-selected={isActive}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon name={TAB_ICONS[tabName][isActive ? 'active' : 'inactive']} size={23} color={color} />
            </View>
            <Text
              variant="labelSmall"
              weight={isActive ? 'bold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {t(`common.tabs.${tabName}`)}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', minHeight: 50, paddingTop: 5 },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    width: 56,
    height: 30,
    borderRadius: radii.pill,
  },
  activePill: { backgroundColor: colors.primaryContainer },
}));
