import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Pattern, Polygon, Rect, Stop } from 'react-native-svg';

import { computeStarPoints } from './starPolygon';

interface StarPatternProps {
  topColor: string;
  bottomColor: string;
  patternColor: string;
  patternOpacity: number;
  cellSize: number;
}

/** Fills its parent with a gradient under the brand's star pattern. */
export function StarPattern({
  topColor,
  bottomColor,
  patternColor,
  patternOpacity,
  cellSize,
}: StarPatternProps): ReactElement {
  const gradientId = useId();
  const patternId = useId();

  return (
    <View style={styles.background}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={topColor} />
            <Stop offset={1} stopColor={bottomColor} />
          </LinearGradient>
          <Pattern id={patternId} width={cellSize} height={cellSize} patternUnits="userSpaceOnUse">
            <Polygon
              points={computeStarPoints(cellSize)}
              fill="none"
              stroke={patternColor}
              strokeOpacity={patternOpacity}
            />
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
