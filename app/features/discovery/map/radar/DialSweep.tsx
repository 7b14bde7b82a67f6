import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../../../ui/theme';
import { computeDialPoint } from './dialLayout';

const ROTATION_TIMING = { duration: 4000, easing: Easing.linear };
/** In the units of the view box, whose radius is 100. */
const LEADING_EDGE = computeDialPoint(100, 60);

/** Fills its square parent. Under reduced motion, Reanimated skips the rotation. */
export function DialSweep(): ReactElement {
  const { colors } = useTheme();
  const rotationDegrees = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotationDegrees.get()}deg` }] }));

  useFocusEffect(
    useCallback(() => {
      rotationDegrees.set(0);
      rotationDegrees.set(withRepeat(withTiming(360, ROTATION_TIMING), -1));
      return () => cancelAnimation(rotationDegrees);
    }, [rotationDegrees]),
  );

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
        <Defs>
          <LinearGradient id="sweep" gradientUnits="userSpaceOnUse" x1={20} y1={-80} x2={65} y2={-38}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0.5} />
          </LinearGradient>
        </Defs>
        <Path d={`M0 0V-100A100 100 0 0 1 ${LEADING_EDGE.x} ${LEADING_EDGE.y}Z`} fill="url(#sweep)" />
        <Line x2={LEADING_EDGE.x} y2={LEADING_EDGE.y} stroke={colors.accent} />
      </Svg>
    </Animated.View>
  );
}
