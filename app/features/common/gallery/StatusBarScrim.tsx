import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { MIN_TOUCH_TARGET, useTheme } from '../../../ui/theme';

/** Darkens the top of a photo, so that a light status bar is legible on any photo. */
export function StatusBarScrim(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const height = useSafeAreaInsets().top + MIN_TOUCH_TARGET;

  return (
    <View style={[styles.scrim, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.inverseSurface} stopOpacity={0.6} />
            <Stop offset={1} stopColor={colors.inverseSurface} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
});
