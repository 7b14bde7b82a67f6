import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from '../Overlay';
import { createThemedStyles } from '../theme';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/**
 * A bottom sheet. iOS cannot present a modal while another is closing, so a flow of several steps uses one sheet.
 * If it has a text input, a scroll view around it needs `keyboardShouldPersistTaps`, or the first tap is lost.
 */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement {
  const styles = useStyles();
  // The keyboard covers the bottom inset, for which the panel already has padding.
  const keyboardOffset = -useSafeAreaInsets().bottom;

  return (
    <Overlay isVisible={isVisible} onClose={panelProps.onClose}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={() => panelProps.onClose()} style={StyleSheet.absoluteFill} />
        <SheetPanel {...panelProps} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
}));
