import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, Mask, Rect } from 'react-native-svg';

import { useTheme } from '../../../ui/theme';

const NOTCH_RADIUS = 14;

/** The strip between the two halves of a ClaimCard. Its notches are transparent, so the pattern behind shows through. */
export function ClaimCardDivider(): ReactElement {
  const { colors } = useTheme();
  const maskId = useId();

  return (
    <View aria-hidden style={styles.strip}>
      <Svg width="100%" height="100%">
        <Defs>
          <Mask id={maskId}>
            <Rect width="100%" height="100%" fill="white" />
            <Circle cx={0} cy="50%" r={NOTCH_RADIUS} fill="black" />
            <Circle cx="100%" cy="50%" r={NOTCH_RADIUS} fill="black" />
          </Mask>
        </Defs>
        <Rect width="100%" height="100%" fill={colors.surface} mask={`url(#${maskId})`} />
        <Line
          x1="7%"
          x2="93%"
          y1="50%"
          y2="50%"
          stroke={colors.outline}
          strokeOpacity={0.45}
          strokeWidth={2}
          strokeDasharray="7 6"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The strip overlaps both halves, so that pixel rounding leaves no gap.
  strip: { height: 2 * NOTCH_RADIUS + 2, marginVertical: -1 },
});
