import type { ReactElement, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LimitedFontScale } from './fontScale';
import { createThemedStyles, spacing } from './theme';

/** Holds a screen's main actions above the home indicator, or above the keyboard while that is open. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}
    >
      <LimitedFontScale>{children}</LimitedFontScale>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
