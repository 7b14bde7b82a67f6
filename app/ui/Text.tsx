import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, Platform, type TextStyle } from 'react-native';

import { markTextDirection } from '../i18n/textDirection';
import { useMaxFontScale } from './fontScale';
import { type ColorName, fonts, typography, useTheme } from './theme';

// iOS mirrors 'left' in a right-to-left layout. Android aligns to the start of the layout by default.
const START_ALIGNMENT: TextStyle['textAlign'] = Platform.select({ ios: 'left' });

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof fonts;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale(typography[variant].fontSize);
  const textAlign = isCentered ? 'center' : START_ALIGNMENT;

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[typography[variant], weight && { fontFamily: fonts[weight] }, { color: colors[color], textAlign }, style]}
      {...textProps}
    >
      {/* Marks, because Android ignores the writingDirection style. */}
      {typeof children === 'string' ? markTextDirection(children) : children}
    </NativeText>
  );
}
