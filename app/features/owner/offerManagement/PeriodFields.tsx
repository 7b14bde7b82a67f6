import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '../../../ui/forms/FieldRow';
import { Text } from '../../../ui/Text';
import { DateField } from './DateField';
import type { OfferFormValues } from './offerFormValues';

export function PeriodFields({ control }: { control: Control<OfferFormValues> }): ReactElement {
  const { t } = useTranslation();
  const [firstDay, lastDay] = useWatch({ control, name: ['startsAt', 'endsAt'] });
  // iOS would show a value below minDate as minDate, without reporting a change.
  const minLastDay = firstDay <= lastDay ? firstDay : undefined;

  return (
    <View style={styles.period}>
      <FieldRow>
        <DateField control={control} name="startsAt" label={t('offerManagement.firstDay')} />
        <DateField control={control} name="endsAt" label={t('offerManagement.lastDay')} minDate={minLastDay} />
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
