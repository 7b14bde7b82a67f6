import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { type ColorName, createThemedStyles, MIN_TOUCH_TARGET, radii, shadows } from './theme';

/** 'floating' sits on a photo or a map. */
export type IconButtonVariant = 'neutral' | 'floating' | 'plain';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  color,
  size = MIN_TOUCH_TARGET,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <PressableScale
      aria-label={label}
      hitSlop={Math.max(0, MIN_TOUCH_TARGET - size) / 2}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
    >
      <Icon name={icon} size={Math.max(16, size * 0.54)} color={color} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  neutral: { backgroundColor: colors.inputBackground },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  plain: { backgroundColor: colors.transparent },
}));
