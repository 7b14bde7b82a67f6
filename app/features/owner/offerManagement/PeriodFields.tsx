import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '../../../ui/forms/FieldRow';
import { Text } from '../../../ui/Text';
import { DateField } from './DateField';
import { computeLastDay, type OfferFormValues } from './offerFormValues';

export function PeriodFields({ form }: { form: UseFormReturn<OfferFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const firstDay = useWatch({ control, name: 'startsAt' });

  function moveLastDay(newFirstDay: string): void {
    setValue('endsAt', computeLastDay(getValues(), newFirstDay));
  }

  return (
    <View style={styles.period}>
      <FieldRow>
        <DateField
          control={control}
          name="startsAt"
          label={t('offerManagement.firstDay')}
          onBeforeChange={moveLastDay}
        />
        <DateField control={control} name="endsAt" label={t('offerManagement.lastDay')} minDate={firstDay} />
      </FieldRow>
      <Text variant="caption" color="textSecondary">
        {t('offerManagement.periodHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  period: { gap: 6 },
});
