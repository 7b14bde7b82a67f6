import type { ComponentRef, ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { useIsRtl } from '../../i18n/language';
import { createThemedStyles, fonts, useTheme } from '../theme';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<ComponentRef<typeof NativeTextInput>> };

/** An input without a frame, in the app's font and colours. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  // Unlike that of a Text, the alignment of a TextInput is physical.
  const textAlign = useIsRtl() ? 'right' : 'left';

  return (
    <NativeTextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionColor={colors.accent}
      keyboardAppearance={colorScheme}
      style={[styles.input, { textAlign }, inputProps.inputMode === 'tel' && styles.phone, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 15,
  },
  phone: { writingDirection: 'ltr' },
}));
