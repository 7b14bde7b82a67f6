import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { lightColors } from './theme';

const PIN_PATH =
  'M32 1C17.6 1 6 12.4 6 26.6c0 14.2 12.6 26.5 23.4 35.4a4.1 4.1 0 0 0 5.2 0C45.4 53.1 58 40.8 58 26.6 58 12.4 46.4 1 32 1Z';

/** The letter ق, for an Svg with a 64×64 view box. Its centre is at (32, 28). */
export function LogoGlyph({ color }: { color: string }): ReactElement {
  return (
    <>
      <G fill="none" stroke={color} strokeWidth={4.2} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={37} cy={25.5} r={5.4} />
        <Path d="M42.4 25.5v6.7c0 6.7-4.5 10.8-11 10.8s-10.9-4-10.9-9.8q0-2.2.8-4.2" />
      </G>
      <Circle cx={32.8} cy={13} r={2.6} fill={color} />
      <Circle cx={39.8} cy={13} r={2.6} fill={color} />
    </>
  );
}

export function Logo({ size }: { size: number }): ReactElement {
  const gradientId = useId();

  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Defs>
        <LinearGradient id={gradientId} x1={0.2} y1={0} x2={0.7} y2={1}>
          <Stop offset={0} stopColor={lightColors.accent} />
          <Stop offset={1} stopColor={lightColors.primary} />
        </LinearGradient>
      </Defs>
      <Path d={PIN_PATH} fill={`url(#${gradientId})`} />
      <LogoGlyph color={lightColors.onPrimary} />
    </Svg>
  );
}
