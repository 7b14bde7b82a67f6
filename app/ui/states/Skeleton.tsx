import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radii, useTheme } from '../theme';

const PULSE_DURATION_MS = 1200;

/** A loading state: it pulses the SkeletonBlocks inside it. */
export function Skeleton({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS / 2 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[style, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  borderRadius = radii.control,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();

  return <View style={{ width, height, borderRadius, backgroundColor: colors.divider }} />;
}
