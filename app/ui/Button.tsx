import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { type ColorPair, createThemedStyles, radii, spacing, useTheme } from './theme';

const VARIANT_COLORS = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  neutral: { background: 'inputBackground', foreground: 'text' },
  outline: { background: 'transparent', foreground: 'text' },
  text: { background: 'transparent', foreground: 'primary' },
  inverse: { background: 'inverseSurface', foreground: 'onInverseSurface' },
  contrast: { background: 'contrastSurface', foreground: 'onContrastSurface' },
  destructive: { background: 'error', foreground: 'onPrimary' },
} satisfies Record<string, ColorPair>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** A mark that the icon font lacks, instead of `icon`. */
  leading?: ReactNode;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  leading,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isSmall ? spacing.xs : 0}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        variant === 'outline' && styles.outline,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={isSmall ? 18 : 20} color={foreground} />}
      {!isLoading && leading}
      <Text variant={isSmall ? 'label' : 'subtitle'} color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  regular: { minHeight: 52, gap: spacing.sm, paddingHorizontal: spacing.lg },
  small: { minHeight: 36, gap: 6, paddingHorizontal: spacing.md },
  outline: { borderWidth: 1, borderColor: colors.outline },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
