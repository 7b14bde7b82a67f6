import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../ui/Text';
import { spacing } from '../../../../ui/theme';
import { classifyPeriod, parsePeriod, type Period } from './formHours';
import { TimeInput } from './TimeInput';

interface PeriodRowProps {
  period: Period;
  dayName: string;
  index: number;
  /** Marks the inputs if the period is invalid. */
  showsError: boolean;
  action: ReactNode;
  onChange: (period: Period) => void;
}

export function PeriodRow({ period, dayName, index, showsError, action, onChange }: PeriodRowProps): ReactElement {
  const { t } = useTranslation();
  const labelValues = { weekday: dayName, number: index + 1 };
  const hasError = showsError && parsePeriod(period) === null;
  const periodKind = classifyPeriod(period);

  return (
    <View>
      <View style={styles.row}>
        <TimeInput
          label={t('storeForm.hours.startLabel', labelValues)}
          value={period.start}
          hasError={hasError}
          onChange={start => onChange({ ...period, start })}
        />
        <Text variant="caption" color="textSecondary">
          {t('storeForm.hours.to')}
        </Text>
        <TimeInput
          label={t('storeForm.hours.endLabel', labelValues)}
          value={period.end}
          hasError={hasError}
          onChange={end => onChange({ ...period, end })}
        />
        {action}
      </View>
      {periodKind && (
        <Text variant="caption" color="textSecondary">
          {t(`storeForm.hours.${periodKind}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
