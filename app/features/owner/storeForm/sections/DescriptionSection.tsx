import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import fieldLimits from '../../../../services/api/fieldLimits.json';
import { FormTextField } from '../../../../ui/forms/FormTextField';
import { OptionalSection } from '../../../../ui/forms/OptionalSection';
import { type SectionProps, useSectionState } from './sectionState';

const limits = fieldLimits.createStore;

export function DescriptionSection({ form, getFieldRef }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const sectionState = useSectionState(form, ['specialty', 'description']);

  return (
    <OptionalSection
      icon="text-box-outline"
      title={t('storeForm.about.title')}
      summary={t('storeForm.about.summary')}
      {...sectionState}
    >
      <View ref={getFieldRef('specialty')}>
        <FormTextField
          control={form.control}
          name="specialty"
          label={t('storeForm.specialty')}
          hint={t('storeForm.specialtyHint')}
          placeholder={t('storeForm.specialtyPlaceholder')}
          limits={limits.specialty}
          returnKeyType="done"
        />
      </View>
      <View ref={getFieldRef('description')}>
        <FormTextField
          control={form.control}
          name="description"
          label={t('storeForm.description')}
          placeholder={t('storeForm.descriptionPlaceholder')}
          limits={limits.description}
          multiline
        />
      </View>
    </OptionalSection>
  );
}
