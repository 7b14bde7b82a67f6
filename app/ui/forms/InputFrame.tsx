import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';

interface InputFrameProps {
  isFocused?: boolean;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function InputFrame({ isFocused, hasError, style, children }: InputFrameProps): ReactElement {
  const styles = useStyles();

  return <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: 10,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.control,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderColor: colors.error },
}));
