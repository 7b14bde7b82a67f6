import type { ComponentRef, ReactElement, Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  type TextStyle,
} from 'react-native';

import { useIsRtl } from '../../i18n/language';
import { useMaxFontScale } from '../fontScale';
import { createThemedStyles, fonts, useTheme } from '../theme';
import { useIsFormLocked } from './formLock';

export type TextInputProps = NativeTextInputProps & {
  ref?: Ref<ComponentRef<typeof NativeTextInput>>;
  /** Preserves the order of digit groups, as in a phone number, in a right-to-left layout. */
  isLeftToRight?: boolean;
};

const FONT_SIZE = 15;

// Android ignores writingDirection.
const LEFT_TO_RIGHT_STYLE = Platform.select<TextStyle>({
  android: { direction: 'ltr' },
  default: { writingDirection: 'ltr' },
});

/** An input without a frame, in the app's font and colours. */
export function TextInput({ isLeftToRight, style, onChangeText, ...inputProps }: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const maxFontScale = useMaxFontScale(FONT_SIZE);
  const isLocked = useIsFormLocked();
  // Unlike that of a Text, the alignment of a TextInput is physical.
  const textAlign = useIsRtl() ? 'right' : 'left';

  return (
    <NativeTextInput
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionColor={colors.accent}
      keyboardAppearance={colorScheme}
      style={[styles.input, { textAlign }, isLeftToRight && LEFT_TO_RIGHT_STYLE, style]}
      onChangeText={isLocked ? undefined : onChangeText}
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
    fontSize: FONT_SIZE,
  },
}));
