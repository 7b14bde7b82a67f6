import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LimitedFontScale } from './fontScale';
import { MIN_TOUCH_TARGET, spacing } from './theme';

/** The top row of a screen, below the status bar. */
export function ScreenHeader({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { marginTop: insets.top }, style]}>
      <LimitedFontScale>{children}</LimitedFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET + 2 * spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
});
