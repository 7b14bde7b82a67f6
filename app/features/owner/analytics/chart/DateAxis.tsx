import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../../../i18n/formatters';
import { Icon } from '../../../../ui/Icon';
import { Text } from '../../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../../ui/theme';
import type { AnalyticsDay } from '../statistics';
import { canFitWeekdayNames, isDenseChart, MAX_LABEL_SCALE } from './chartLayout';

const DENSE_LABEL_INTERVAL = 7;

/** The dates under the bars, below a line that marks the promoted days. */
export function DateAxis({ days, selectedDate }: { days: AnalyticsDay[]; selectedDate: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const hasWeekdayNames = canFitWeekdayNames(useWindowDimensions());

  function getLabel(date: string, elapsedDayCount: number): string | null {
    if (elapsedDayCount === 0) {
      return t('analytics.today');
    }
    if (isDenseChart(days.length)) {
      return elapsedDayCount % DENSE_LABEL_INTERVAL === 0 ? formatDate(date, 'd/M') : null;
    }
    return formatDate(date, hasWeekdayNames ? t('analytics.weekdayPattern') : 'd');
  }

  return (
    <View aria-hidden style={styles.axis}>
      {days.map(({ date, isPromoted }, index) => (
        <View key={date} style={styles.column}>
          {isPromoted && <View style={styles.promotedMark} />}
          <Text
            variant="labelSmall"
            weight={date === selectedDate ? 'bold' : 'regular'}
            color={date === selectedDate ? 'text' : 'textSecondary'}
            isCentered
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={styles.label}
          >
            {getLabel(date, days.length - 1 - index)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function PromotedDayLegend(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.legend}>
      <View style={[styles.promotedMark, styles.legendMark]} />
      <Icon name="lightning-bolt" size={13} color="warning" />
      <Text variant="labelSmall" color="warning">
        {t('analytics.promotedDay')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  axis: { flexDirection: 'row', height: 30, paddingTop: 3 },
  column: { flex: 1, alignItems: 'center' },
  promotedMark: { width: '100%', height: 4, backgroundColor: colors.rating },
  label: { position: 'absolute', top: spacing.sm, width: 56 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  legendMark: { width: spacing.lg, borderRadius: radii.pill },
}));
