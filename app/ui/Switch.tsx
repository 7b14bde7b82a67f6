import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useIsRtl } from '../i18n/language';
import { PressableScale } from './PressableScale';
import { createThemedStyles, radii, spacing } from './theme';

const THUMB_TRAVEL = 18;

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The native switch takes its direction from the phone's language, not from the app's. */
export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const styles = useStyles();
  const checkedOffset = useIsRtl() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? checkedOffset : 0, { duration: 150 }) }],
  }));

  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      hitSlop={spacing.sm}
      onPress={() => onChange(!value)}
      style={[styles.track, value && styles.checkedTrack]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', width: 46, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
