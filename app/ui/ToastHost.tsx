import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Notice } from './Notice';
import { shadows, spacing } from './theme';

/** Clears the tab bar and a screen's BottomBar. */
const BOTTOM_OFFSET = 88;

const toastConfig: ToastConfig = {
  success: ({ text1 = '' }) => <Notice tone="success" icon="check-circle" message={text1} style={styles.toast} />,
  error: ({ text1 = '' }) => <Notice tone="error" icon="alert-circle" message={text1} style={styles.toast} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  return <Toast config={toastConfig} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: spacing.lg, boxShadow: shadows.floating },
});
