import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../ui/Text';
import { TextLink } from '../../../../ui/TextLink';
import { spacing } from '../../../../ui/theme';
import { WEEKDAYS } from '../../../marketplace/stores/openingHours';
import type { StoreFormValues } from '../storeFormValues';
import type { GetFieldRef } from '../useScrollToFirstError';
import { DayHoursRow } from './DayHoursRow';
import type { Period } from './formHours';

interface HoursFieldProps {
  form: UseFormReturn<StoreFormValues>;
  getFieldRef: GetFieldRef;
}

export function HoursField({ form, getFieldRef }: HoursFieldProps): ReactElement {
  const { t } = useTranslation();
  const hours = useWatch({ control: form.control, name: 'hours' });
  const firstOpenDayPeriods = WEEKDAYS.map(weekday => hours[weekday]).find(periods => periods.length > 0);

  function applyToAllDays(periods: Period[]): void {
    for (const weekday of WEEKDAYS) {
      form.setValue(`hours.${weekday}`, periods, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
    }
  }

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text variant="label">{t('storeForm.hours.label')}</Text>
        {firstOpenDayPeriods && (
          <TextLink label={t('storeForm.hours.applyToAll')} onPress={() => applyToAllDays(firstOpenDayPeriods)} />
        )}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('storeForm.hours.unknownHint')}
      </Text>
      {WEEKDAYS.map(weekday => (
        <DayHoursRow
          key={weekday}
          ref={getFieldRef(`hours.${weekday}`)}
          control={form.control}
          name={`hours.${weekday}`}
          dayName={t(`stores.weekdays.${weekday}`)}
          // With every day switched off, the hours are unknown.
          showsClosedBadge={firstOpenDayPeriods !== undefined}
          defaultPeriods={firstOpenDayPeriods}
          onApplyToAllDays={applyToAllDays}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
