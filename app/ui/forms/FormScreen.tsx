import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Screen, type ScreenProps } from '../Screen';
import { spacing } from '../theme';
import { useIsFormLocked } from './formLock';

/** The space for the focused field's error message and the footer's padding. */
const FOCUSED_FIELD_CLEARANCE = 76;

interface FormScreenProps extends ScreenProps {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen that scrolls the focused field into view above the keyboard. */
export function FormScreen({ scrollRef, footer, children, ...screenProps }: FormScreenProps): ReactElement {
  const isLocked = useIsFormLocked();
  // The footer sits on the keyboard, and grows with an error notice or larger text.
  const [footerHeight, setFooterHeight] = useState(0);
  const measuredFooter = footer && (
    <View onLayout={event => setFooterHeight(event.nativeEvent.layout.height)} style={styles.footer}>
      {footer}
    </View>
  );

  return (
    <Screen {...screenProps} footer={measuredFooter}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isLocked && styles.locked]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  locked: { pointerEvents: 'none' },
  footer: { gap: spacing.sm },
});
