import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Pattern, Polygon, Rect, Stop } from 'react-native-svg';

import { computeStarPoints } from './starPolygon';
import { type ColorName, useTheme } from './theme';

const TILE_SIZE = 48;
const STAR_POINTS = computeStarPoints(TILE_SIZE);

interface PatternBackgroundProps {
  topColor?: ColorName;
  bottomColor?: ColorName;
  patternColor?: ColorName;
  patternOpacity?: number;
}

/** Fills its parent with a gradient under the brand's star pattern. */
export function PatternBackground({
  topColor = 'accentSoft',
  bottomColor = 'accent',
  patternColor = 'onInverseSurface',
  patternOpacity = 0.25,
}: PatternBackgroundProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const patternId = useId();

  return (
    <View style={styles.background}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors[topColor]} />
            <Stop offset={1} stopColor={colors[bottomColor]} />
          </LinearGradient>
          <Pattern id={patternId} width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
            <Polygon points={STAR_POINTS} fill="none" stroke={colors[patternColor]} strokeOpacity={patternOpacity} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
