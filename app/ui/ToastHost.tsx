import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { LimitedFontScale } from './fontScale';
import type { IconName } from './Icon';
import { Notice } from './Notice';
import { shadows, spacing, type Tone } from './theme';

/** Clears the tab bar and a screen's BottomBar. */
const BOTTOM_OFFSET = 88;

/** The library keeps the last toast mounted while it is hidden. */
function renderToast({ text1 = '', isVisible }: ToastConfigParams<unknown>, tone: Tone, icon: IconName): ReactElement {
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Notice tone={tone} icon={icon} message={text1} isAnnounced={isVisible} style={styles.notice} />
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: params => renderToast(params, 'success', 'check-circle'),
  pending: params => renderToast(params, 'warning', 'clock-outline'),
  error: params => renderToast(params, 'error', 'alert-circle'),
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
  toast: { alignSelf: 'stretch', marginHorizontal: spacing.lg, pointerEvents: 'none' },
  notice: { boxShadow: shadows.floating },
});
