import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { PatternBackground } from '../../../../ui/PatternBackground';
import { type ColorName, ColorSchemeContext, lightColors, radii, shadows, spacing } from '../../../../ui/theme';

const CANVAS_WIDTH = 358;
const CANVAS_HEIGHT = 420;
const RING_RADII = [66, 112, 160];

interface IllustrationCanvasProps {
  topColor: ColorName;
  bottomColor: ColorName;
  /** The content of the card below the rings. */
  card: ReactNode;
  /** Elements from canvasElements.tsx, positioned on the rings. */
  children: ReactNode;
}

/** Scales a picture of a fixed size to the space available. The picture is the same in both colour schemes. */
export function IllustrationCanvas({ topColor, bottomColor, card, children }: IllustrationCanvasProps): ReactElement {
  const [scale, setScale] = useState(1);

  function fitCanvas({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / CANVAS_WIDTH, layout.height / CANVAS_HEIGHT));
  }

  return (
    <ColorSchemeContext value="light">
      <View aria-hidden onLayout={fitCanvas} style={styles.frame}>
        <PatternBackground topColor={topColor} bottomColor={bottomColor} />
        <View style={[styles.canvas, { transform: [{ scale }] }]}>
          <View>
            <Svg width={CANVAS_WIDTH} height={CANVAS_WIDTH}>
              <G fill={lightColors.surface} fillOpacity={0.14} stroke={lightColors.surface} strokeOpacity={0.7}>
                {RING_RADII.map(radius => (
                  <Circle key={radius} cx="50%" cy="50%" r={radius} />
                ))}
              </G>
            </Svg>
            {children}
          </View>
          <View style={styles.card}>{card}</View>
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
  canvas: { position: 'absolute', width: CANVAS_WIDTH, height: CANVAS_HEIGHT, pointerEvents: 'none' },
  card: {
    position: 'absolute',
    start: spacing.xxxl,
    end: spacing.xxxl,
    bottom: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 76,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: lightColors.surface,
    boxShadow: shadows.floating,
  },
});
