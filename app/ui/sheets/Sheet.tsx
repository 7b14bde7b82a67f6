import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useLayoutDirection } from '../../i18n/language';
import { useServices } from '../../services/services';
import { createThemedStyles } from '../theme';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/** A bottom sheet. iOS cannot present a modal while another is closing, so a flow of several steps uses one sheet. */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement {
  const styles = useStyles();
  const direction = useLayoutDirection();
  const { DirectionContainer } = useServices();

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={panelProps.onClose}
    >
      <GestureHandlerRootView>
        <DirectionContainer direction={direction}>
          <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
            <Pressable aria-hidden tabIndex={-1} onPress={() => panelProps.onClose()} style={StyleSheet.absoluteFill} />
            <SheetPanel {...panelProps} />
          </KeyboardAvoidingView>
        </DirectionContainer>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
}));
