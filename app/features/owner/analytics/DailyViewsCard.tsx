import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { BarChart } from './chart/BarChart';
import { isDenseChart } from './chart/chartLayout';
import { DayStepper } from './chart/DayStepper';
import { computeAverageViews, findPeakDay } from './statistics';

export function DailyViewsCard({ analytics: { days, totals } }: { analytics: Schemas['Analytics'] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [selectedDate, setSelectedDate] = useState<string>();
  const peakDay = findPeakDay(days);
  const selectedDay = days.find(day => day.date === selectedDate) ?? peakDay;

  const summary = t('analytics.chartSummary', {
    total: t('analytics.viewCount', { count: totals.views }),
    date: formatDate(peakDay.date, 'EEEE d MMMM'),
    peak: t('analytics.viewCount', { count: peakDay.views }),
  });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" aria-label={totals.views > 0 ? summary : undefined} variant="title">
          {t('analytics.chartTitle')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('analytics.average', { average: computeAverageViews(days) })}
        </Text>
      </View>
      <BarChart days={days} selectedDay={selectedDay} onSelect={setSelectedDate} />
      {isDenseChart(days.length) && <DayStepper days={days} selectedDay={selectedDay} onSelect={setSelectedDate} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
