import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApi } from '../services/api/apiClient';
import { useIsOnline } from '../services/api/connectivity';
import { LimitedFontScale } from '../ui/fontScale';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { createThemedStyles, MIN_TOUCH_TARGET, spacing } from '../ui/theme';

function OfflineBar({ topInset }: { topInset: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const api = useApi();
  const message = t('offline.bar');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={[styles.bar, { paddingTop: topInset, minHeight: topInset + MIN_TOUCH_TARGET }]}>
      <Icon name="wifi-off" color="onInverseSurface" />
      <Text role="status" variant="label" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      <TextLink label={t('offline.reconnect')} color="accentSoft" onPress={api.checkConnection} />
    </View>
  );
}

/** Shows the offline bar above `children`. The bar covers the status bar, so `children` then get no top inset. */
export function OfflineFrame({ children }: { children: ReactNode }): ReactElement {
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(() => (isOnline ? insets : { ...insets, top: 0 }), [insets, isOnline]);

  return (
    <>
      <LimitedFontScale>{!isOnline && <OfflineBar topInset={insets.top} />}</LimitedFontScale>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1 },
}));
