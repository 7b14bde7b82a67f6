import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { LogoGlyph } from '../../../ui/Logo';

/** The coin is artwork, so it is the same in both colour schemes. */
const COIN_COLORS = { rim: '#FFCB47', face: '#E29A12', glyph: '#FFF8E1' };

export function Coin({ size, style }: { size: number; style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Circle cx={32} cy={32} r={31} fill={COIN_COLORS.rim} stroke={COIN_COLORS.face} strokeWidth={2} />
        <Circle cx={32} cy={32} r={23.5} fill={COIN_COLORS.face} />
        <G transform="translate(3.5 6.5) scale(0.9)">
          <LogoGlyph color={COIN_COLORS.glyph} />
        </G>
      </Svg>
    </View>
  );
}
