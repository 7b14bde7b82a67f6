import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Notice } from './Notice';
import { shadows, spacing } from './theme';

/** Clears the tab bar and a screen's BottomBar. */
const BOTTOM_OFFSET = 88;

const toastConfig: ToastConfig = {
  success: ({ text1 = '' }) => (
    <Notice tone="success" icon="check-circle" message={text1} isAnnounced style={styles.toast} />
  ),
  error: ({ text1 = '' }) => <Notice tone="error" message={text1} style={styles.toast} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The library's avoidKeyboard works on iOS only, and Android does not resize an edge-to-edge window for the keyboard.
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const bottomOffset = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;

  return <Toast config={toastConfig} position="bottom" bottomOffset={bottomOffset} avoidKeyboard={false} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: spacing.lg, boxShadow: shadows.floating },
});
