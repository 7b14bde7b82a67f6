import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useIsRtl } from '../../../../i18n/language';
import { useTheme } from '../../../../ui/theme';
import type { AnalyticsDay } from '../statistics';
import {
  computeBarHeight,
  computeColumnSpan,
  computeValueHeight,
  isDenseChart,
  listTicks,
  PLOT_HEIGHT,
} from './chartLayout';

const BAR_FILL_RATIO = 0.64;
/** The dark primary colour is too close to the gradient to mark the selected bar by itself. */
const UNSELECTED_OPACITIES = { light: 1, dark: 0.75 };

interface ChartBarsProps {
  days: AnalyticsDay[];
  selectedDate: string;
  axisMaximum: number;
}

/** Fills its parent with the grid lines and the bars. */
export function ChartBars({ days, selectedDate, axisMaximum }: ChartBarsProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const isRtl = useIsRtl();
  const gradientId = useId();
  const cornerRadius = isDenseChart(days.length) ? 2 : 8;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={PLOT_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.accent} />
            <Stop offset={1} stopColor={colors.accentSoft} />
          </LinearGradient>
        </Defs>
        {listTicks(axisMaximum).map(tick => {
          const y = PLOT_HEIGHT - 0.5 - computeValueHeight(tick, axisMaximum);
          const dashes = tick > 0 ? '3 4' : undefined;
          return <Line key={tick} x1={0} x2="100%" y1={y} y2={y} stroke={colors.divider} strokeDasharray={dashes} />;
        })}
        {days.map(({ date, views }, index) => {
          const height = computeBarHeight(views, axisMaximum);
          // The rectangle extends below the canvas, which clips its two lower corners.
          return (
            <Rect
              key={date}
              {...computeColumnSpan({ index, count: days.length, isRtl }, BAR_FILL_RATIO)}
              y={PLOT_HEIGHT - height}
              height={height + cornerRadius}
              rx={Math.min(cornerRadius, height)}
              fill={date === selectedDate ? colors.primary : `url(#${gradientId})`}
              fillOpacity={date === selectedDate ? 1 : UNSELECTED_OPACITIES[colorScheme]}
            />
          );
        })}
      </Svg>
    </View>
  );
}
