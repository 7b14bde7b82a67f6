import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import fieldLimits from '../../../../services/api/fieldLimits.json';
import { OptionalSection } from '../../../../ui/forms/OptionalSection';
import { Text } from '../../../../ui/Text';
import { type SectionProps, useSectionState } from '../sections/sectionState';
import { SpecialHoursPresets } from './SpecialHoursPresets';
import { SpecialRangeCard } from './SpecialRangeCard';

export function SpecialHoursSection({ form, getFieldRef }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const sectionState = useSectionState(form, ['specialHours']);
  const { fields: ranges, append, remove } = useFieldArray({ control: form.control, name: 'specialHours' });

  return (
    <OptionalSection
      icon="weather-night"
      title={t('specialHours.title')}
      summary={t('specialHours.form.summary')}
      {...sectionState}
    >
      <Text variant="caption" color="textSecondary">
        {t('specialHours.form.hint')}
      </Text>
      {ranges.map(({ id }, index) => (
        <View key={id} ref={getFieldRef(`specialHours.${index}`)}>
          <SpecialRangeCard control={form.control} index={index} onRemove={() => remove(index)} />
        </View>
      ))}
      {ranges.length < fieldLimits.createStore.specialHours.maxItems && (
        <SpecialHoursPresets ranges={ranges} onAdd={range => append(range, { shouldFocus: false })} />
      )}
    </OptionalSection>
  );
}
