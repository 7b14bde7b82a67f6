import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../../../ui/theme';
import { computeDialOffset, computeDialPoint, RING_DISTANCE_RATIOS } from './dialLayout';

const TICK_INTERVAL_DEGREES = 5;
const MAJOR_TICK_INTERVAL_DEGREES = 30;

function createTicksPath(radius: number): string {
  return Array.from({ length: 360 / TICK_INTERVAL_DEGREES }, (_, tickIndex) => {
    const bearingDegrees = tickIndex * TICK_INTERVAL_DEGREES;
    const tickLength = bearingDegrees % MAJOR_TICK_INTERVAL_DEGREES === 0 ? 8 : 4;
    const start = computeDialPoint(radius, bearingDegrees);
    const end = computeDialPoint(radius - tickLength, bearingDegrees);
    return `M${start.x.toFixed(1)} ${start.y.toFixed(1)}L${end.x.toFixed(1)} ${end.y.toFixed(1)}`;
  }).join('');
}

/** The dial's rings, ticks and axes. */
export function DialFace({ radius }: { radius: number }): ReactElement {
  const { colors } = useTheme();
  const extent = radius + 1;

  return (
    <Svg width={2 * extent} height={2 * extent} viewBox={`${-extent} ${-extent} ${2 * extent} ${2 * extent}`}>
      <Circle r={radius} fill={colors.background} fillOpacity={0.7} />
      <G fill="none" stroke={colors.accent} strokeOpacity={0.6}>
        {RING_DISTANCE_RATIOS.map(distanceRatio => (
          <Circle key={distanceRatio} r={computeDialOffset(distanceRatio, radius)} />
        ))}
        <Path d={createTicksPath(radius)} />
        <Path d={`M${-radius} 0H${radius}M0 ${-radius}V${radius}`} strokeDasharray="2 5" />
      </G>
    </Svg>
  );
}
