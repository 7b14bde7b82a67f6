import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { LimitedFontScale } from './fontScale';
import { Notice } from './Notice';
import { shadows, spacing } from './theme';

/** Clears the tab bar and a screen's BottomBar. */
const BOTTOM_OFFSET = 88;

// The library keeps the last toast mounted while it is hidden.
const toastConfig: ToastConfig = {
  success: ({ text1 = '', isVisible }) => (
    <Notice tone="success" icon="check-circle" message={text1} isAnnounced={isVisible} style={styles.toast} />
  ),
  pending: ({ text1 = '', isVisible }) => (
    <Notice icon="clock-outline" message={text1} isAnnounced={isVisible} style={styles.toast} />
  ),
  error: ({ text1 = '', isVisible }) => (
    <Notice tone="error" message={text1} isAnnounced={isVisible} style={styles.toast} />
  ),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  // The library's avoidKeyboard works on iOS only, and Android does not resize an edge-to-edge window for the keyboard.
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <LimitedFontScale>
        <Toast
          config={toastConfig}
          position="bottom"
          bottomOffset={insets.bottom + BOTTOM_OFFSET}
          avoidKeyboard={false}
        />
      </LimitedFontScale>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  // A toast slides in across the screen's main button, and must not take a tap that is meant for it.
  toast: { alignSelf: 'stretch', marginHorizontal: spacing.lg, boxShadow: shadows.floating, pointerEvents: 'none' },
});
