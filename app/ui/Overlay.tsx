import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useLayoutDirection } from '../i18n/language';
import { useServices } from '../services/services';
import { MAX_FONT_SCALE, MaxFontScaleContext } from './fontScale';

interface OverlayProps {
  isVisible: boolean;
  /** Called for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A layer over the whole window. A Modal is a separate native root, with its own gestures, insets and direction. */
export function Overlay({ isVisible, onClose, children }: OverlayProps): ReactElement | null {
  const direction = useLayoutDirection();
  const { DirectionContainer } = useServices();

  // On iOS, a Modal that is only hidden keeps updating its content while it fades. An unmounted one fades a snapshot.
  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      visible
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <DirectionContainer direction={direction}>
            <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
          </DirectionContainer>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
