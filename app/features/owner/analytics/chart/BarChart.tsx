import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../ui/Text';
import { spacing, typography } from '../../../../ui/theme';
import type { AnalyticsDay } from '../statistics';
import { ChartBars } from './ChartBars';
import { ChartColumn } from './ChartColumn';
import {
  computeAxisMaximum,
  computeBarHeight,
  computeValueHeight,
  isDenseChart,
  listTicks,
  MAX_LABEL_SCALE,
  PLOT_HEIGHT,
} from './chartLayout';
import { DateAxis, PromotedDayLegend } from './DateAxis';

/** The labels of larger values are wider than their columns. */
const MAX_LABELLED_VALUE = 10_000;

const DIGIT_WIDTH = 8;

export interface DaySelectionProps {
  days: AnalyticsDay[];
  selectedDay: AnalyticsDay;
  onSelect: (date: string) => void;
}

export function BarChart({ days, selectedDay, onSelect }: DaySelectionProps): ReactElement {
  const axisMaximum = computeAxisMaximum(days.map(day => day.views));

  return (
    <View style={styles.chart}>
      <View aria-hidden style={[styles.valueAxis, { width: String(axisMaximum).length * DIGIT_WIDTH }]}>
        {listTicks(axisMaximum).map(tick => (
          <Text
            key={tick}
            variant="labelSmall"
            weight="regular"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={[styles.tick, { bottom: computeValueHeight(tick, axisMaximum) }]}
          >
            {tick}
          </Text>
        ))}
      </View>
      <View style={styles.plotArea}>
        <View role="radiogroup" style={styles.plot}>
          <ChartBars days={days} selectedDate={selectedDay.date} axisMaximum={axisMaximum} />
          {days.map(day => (
            <ChartColumn
              key={day.date}
              day={day}
              barHeight={computeBarHeight(day.views, axisMaximum)}
              isSelected={day === selectedDay}
              hasValueLabel={!isDenseChart(days.length) && axisMaximum <= MAX_LABELLED_VALUE}
              onSelect={() => onSelect(day.date)}
            />
          ))}
        </View>
        <DateAxis days={days} selectedDate={selectedDay.date} />
        {days.some(day => day.isPromoted) && <PromotedDayLegend />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xs },
  valueAxis: { height: PLOT_HEIGHT },
  tick: { position: 'absolute', start: 0, marginBottom: -typography.labelSmall.lineHeight / 2 },
  plotArea: { flex: 1, marginEnd: spacing.xs },
  plot: { flexDirection: 'row', height: PLOT_HEIGHT },
});
