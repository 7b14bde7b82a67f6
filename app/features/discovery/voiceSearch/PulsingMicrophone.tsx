import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { IconTile } from '../../../ui/IconTile';
import { applyOpacity, createThemedStyles, radii } from '../../../ui/theme';

const PULSE_DURATION_MS = 1200;
const WINDOW_HEIGHT_FRACTION = 0.2;

export function PulsingMicrophone(): ReactElement {
  const styles = useStyles();
  const size = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(0.86, { duration: PULSE_DURATION_MS / 2 }), -1, true));
  }, [scale]);

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Animated.View style={[styles.outerRing, pulseStyle]}>
        <View style={styles.innerRing} />
      </Animated.View>
      <IconTile icon="microphone" tone="primaryFilled" size={size * 0.52} isRound />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { alignItems: 'center', alignSelf: 'center', justifyContent: 'center' },
  outerRing: { position: 'absolute', inset: 0, borderRadius: radii.pill, backgroundColor: colors.primaryContainer },
  innerRing: {
    position: 'absolute',
    inset: '12%',
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.accent, 0.3),
  },
}));
