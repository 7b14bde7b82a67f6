import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { artwork, type ArtworkName } from '../artwork';
import { computeStarPoints } from '../starPolygon';
import { type ColorName, useTheme } from '../theme';

const STAR_POINTS = computeStarPoints(100);

interface IllustrationProps {
  name: ArtworkName;
  size: number;
  starColor?: ColorName;
}

/** A piece of artwork on the brand's star, inside a dashed ring. */
export function Illustration({ name, size, starColor = 'primaryContainer' }: IllustrationProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-9 -9 118 118">
        <Circle cx={50} cy={50} r={55} fill="none" stroke={colors.accent} strokeWidth={0.7} strokeDasharray="2 3" />
        <Polygon points={STAR_POINTS} fill={colors[starColor]} />
        <Circle cx={95} cy={18.5} r={3.5} fill={colors.accent} />
        <Circle cx={-1.7} cy={31.2} r={2.2} fill={colors.landmark} />
        <Circle cx={14.6} cy={92.1} r={2.8} fill={colors.accentSoft} />
      </Svg>
      <Image source={artwork[name]} style={[styles.artwork, { width: size / 2, height: size / 2 }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', alignSelf: 'center', justifyContent: 'center' },
  artwork: { position: 'absolute' },
});
