import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatCount } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import type { IconName } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { Text } from '../../../ui/Text';
import { spacing, type Tone } from '../../../ui/theme';
import { ChangeLabel } from './ChangeLabel';

const ICON_SIZE = 36;
const MIN_TILE_WIDTH = 80;
const MIN_ROW_SUMMARY_WIDTH = 180;

interface Metric {
  label: string;
  value: string;
  detail: ReactNode;
}

export function Totals({ analytics: { totals, previousTotals } }: { analytics: Schemas['Analytics'] }): ReactElement {
  const { t } = useTranslation();
  const isRated = totals.ratingCount > 0;

  function getMetric(countName: keyof Schemas['AnalyticsCounts']): Metric {
    return {
      label: t(`analytics.counts.${countName}`),
      value: formatCount(totals[countName]),
      detail: <ChangeLabel count={totals[countName]} previousCount={previousTotals[countName]} />,
    };
  }

  const ratingMetric: Metric = {
    label: t('analytics.ratingAvg'),
    value: isRated ? totals.ratingAvg.toFixed(1) : '–',
    detail: (
      <Text variant="caption" color="textSecondary">
        {isRated ? t('ratings.ratingCount', { count: totals.ratingCount }) : t('analytics.noRatings')}
      </Text>
    ),
  };

  return (
    <>
      <View style={styles.tileRow}>
        <MetricTile icon="eye-outline" tone="primary" metric={getMetric('views')} />
        <MetricTile icon="map-marker-outline" tone="landmark" metric={getMetric('mapTaps')} />
      </View>
      <View style={styles.tileRow}>
        <MetricTile icon="ticket-confirmation-outline" tone="success" metric={getMetric('claims')} />
        <MetricTile icon="star-outline" tone="warning" metric={ratingMetric} />
      </View>
      <Card style={styles.list}>
        <MetricRow icon="phone-outline" metric={getMetric('calls')} />
        <Divider />
        <MetricRow icon="whatsapp" metric={getMetric('whatsappTaps')} />
        <Divider />
        <MetricRow icon="directions" metric={getMetric('directions')} />
        <Divider />
        <MetricRow icon="check-decagram-outline" metric={getMetric('redemptions')} />
      </Card>
    </>
  );
}

function MetricTile({ icon, tone, metric }: { icon: IconName; tone: Tone; metric: Metric }): ReactElement {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <Card style={[styles.tile, { flexBasis }]}>
      <View accessible aria-label={`${metric.label}: ${metric.value}`}>
        <View style={styles.tileHeader}>
          <Text variant="headline">{metric.value}</Text>
          <IconTile icon={icon} tone={tone} size={ICON_SIZE} />
        </View>
        <Text color="textSecondary">{metric.label}</Text>
      </View>
      {metric.detail}
    </Card>
  );
}

function MetricRow({ icon, metric }: { icon: IconName; metric: Metric }): ReactElement {
  const flexBasis = MIN_ROW_SUMMARY_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      <View accessible aria-label={`${metric.label}: ${metric.value}`} style={[styles.rowSummary, { flexBasis }]}>
        <IconTile icon={icon} tone="neutral" size={ICON_SIZE} />
        <Text style={styles.rowLabel}>{metric.label}</Text>
        <Text variant="title">{metric.value}</Text>
      </View>
      <View style={styles.rowDetail}>{metric.detail}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tileRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, padding: spacing.md },
  tileHeader: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center', justifyContent: 'space-between' },
  list: { paddingHorizontal: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  rowSummary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowLabel: { flex: 1 },
  rowDetail: { alignItems: 'flex-end', minWidth: 60 },
});
