import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateText } from '../../../../i18n/bidi';
import { Card } from '../../../../ui/Card';
import { DatePickerField } from '../../../../ui/forms/DatePickerField';
import { FieldRow } from '../../../../ui/forms/FieldRow';
import { FormTextField } from '../../../../ui/forms/FormTextField';
import { Icon } from '../../../../ui/Icon';
import { IconButton } from '../../../../ui/IconButton';
import { Text } from '../../../../ui/Text';
import { spacing } from '../../../../ui/theme';
import { getSpecialHoursHeading } from '../../../marketplace/stores/specialHoursHeading';
import type { StoreFormValues } from '../storeFormValues';
import { DayHoursRow } from './DayHoursRow';

// A change of any date can resolve an overlap that the server reported on another range.
const DATE_RULES = { deps: 'specialHours' } as const;

interface SpecialRangeCardProps {
  control: Control<StoreFormValues>;
  index: number;
  onRemove: () => void;
}

export function SpecialRangeCard({ control, index, onRemove }: SpecialRangeCardProps): ReactElement {
  const { t } = useTranslation();
  const name = `specialHours.${index}` as const;
  const [label, hours] = useWatch({ control, name: [`${name}.label`, `${name}.hours`] });
  const startDate = useController({ control, name: `${name}.startDate`, rules: DATE_RULES });
  const endDate = useController({ control, name: `${name}.endDate`, rules: DATE_RULES });
  const { icon, title } = getSpecialHoursHeading(t, label, hours.length === 0);

  function changeStartDate(date: string): void {
    startDate.field.onChange(date);
    if (date > endDate.field.value) {
      endDate.field.onChange(date);
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} size={22} color="landmark" />
        <Text variant="subtitle" numberOfLines={2} style={styles.title}>
          {isolateText(title)}
        </Text>
        <IconButton
          variant="plain"
          color="textSecondary"
          size={32}
          icon="trash-can-outline"
          label={t('specialHours.form.remove', { title })}
          onPress={onRemove}
        />
      </View>
      <FieldRow>
        <DatePickerField
          label={t('specialHours.form.firstDay')}
          value={startDate.field.value}
          errorMessage={startDate.fieldState.error?.message}
          onChange={changeStartDate}
        />
        <DatePickerField
          label={t('specialHours.form.lastDay')}
          value={endDate.field.value}
          minDate={startDate.field.value}
          errorMessage={endDate.fieldState.error?.message}
          onChange={endDate.field.onChange}
        />
      </FieldRow>
      <DayHoursRow
        control={control}
        name={`${name}.hours`}
        dayName={title}
        switchText={t('specialHours.form.open')}
        showsClosedBadge
      />
      <FormTextField
        control={control}
        name={`${name}.label`}
        label={t('specialHours.form.label')}
        returnKeyType="done"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
