import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Screen, type ScreenProps } from '../Screen';
import { spacing } from '../theme';

/** The space above the keyboard that the footer and a field's error message take. */
const FOCUSED_FIELD_CLEARANCE = 128;

interface FormScreenProps extends ScreenProps {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen that scrolls the focused field into view above the keyboard. */
export function FormScreen({ scrollRef, children, ...screenProps }: FormScreenProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});
