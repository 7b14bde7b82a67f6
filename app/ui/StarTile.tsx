import { memo, type ReactElement, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Polygon, Rect, Stop } from 'react-native-svg';

import { Icon, type IconName } from './Icon';
import { computeStarPoints } from './starPolygon';
import { lightColors, radii } from './theme';

// The drawing is wider than any tile and is cropped at its sides, so its scale follows the tile's height.
const CELL_SIZE = 30;
const ROW_COUNT = 3;
const COLUMN_COUNT = 11;
const WIDTH = COLUMN_COUNT * CELL_SIZE;
const HEIGHT = ROW_COUNT * CELL_SIZE;
const STAR_SIZE = HEIGHT * 0.74;
const STAR_POINTS = computeStarPoints(STAR_SIZE, (WIDTH - STAR_SIZE) / 2, (HEIGHT - STAR_SIZE) / 2);
// One path, because an SVG pattern allocates a bitmap for each tile of a list.
const PATTERN_PATH = Array.from({ length: ROW_COUNT * COLUMN_COUNT }, (_, cellIndex) => {
  const left = (cellIndex % COLUMN_COUNT) * CELL_SIZE;
  const top = Math.floor(cellIndex / COLUMN_COUNT) * CELL_SIZE;
  return `M${computeStarPoints(CELL_SIZE, left, top)}Z`;
}).join('');

/** The `style` of a tile that is the fallback of a `Photo`. */
export const FILL_PHOTO_STYLE: ViewStyle = { position: 'absolute', width: '100%', height: '100%', borderRadius: 0 };

interface StarTileProps {
  icon: IconName;
  iconColor?: string;
  tintColor?: string;
  /** The height, and the width unless `style` sets one. */
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** An icon on a star pattern, in place of a photo. Like a photo, it does not follow the colour scheme. */
export const StarTile = memo(function StarTileView({
  icon,
  iconColor = lightColors.primary,
  tintColor = lightColors.accentSoft,
  size,
  style,
}: StarTileProps): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden testID="pattern-tile" style={[styles.tile, { width: size, height: size }, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMid slice">
          <Defs>
            <LinearGradient id={gradientId} x1={0.35} y1={0} x2={0.65} y2={1}>
              <Stop offset={0} stopColor={tintColor} stopOpacity={0.3} />
              <Stop offset={1} stopColor={tintColor} stopOpacity={0.75} />
            </LinearGradient>
          </Defs>
          <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
          <Path d={PATTERN_PATH} fill="none" stroke={lightColors.surface} strokeOpacity={0.55} />
          <Polygon points={STAR_POINTS} fill={lightColors.surface} />
        </Svg>
      </View>
      <Icon name={icon} size={Math.round(size * 0.36)} style={{ color: iconColor }} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: lightColors.surface,
  },
});
