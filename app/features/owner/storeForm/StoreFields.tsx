import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import fieldLimits from '../../../services/api/fieldLimits.json';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { SelectField } from '../../../ui/forms/SelectField';
import { Text } from '../../../ui/Text';
import { useCategoryOptions } from '../../common/categories/useCategoryOptions';
import { PhotoField } from '../../common/photoUpload/PhotoField';
import { SpecialHoursSection } from './hours/SpecialHoursSection';
import { ContactSection } from './sections/ContactSection';
import { DescriptionSection } from './sections/DescriptionSection';
import { FactsSection } from './sections/FactsSection';
import { HoursSection } from './sections/HoursSection';
import { LocationFields } from './sections/LocationFields';
import type { SectionProps } from './sections/sectionState';

const limits = fieldLimits.createStore;

export function StoreFields({ form, getFieldRef }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const categoryOptions = useCategoryOptions();
  const category = useController({ control, name: 'category' });

  return (
    <>
      <View ref={getFieldRef('photos')}>
        <PhotoField control={control} name="photos" maxCount={limits.photos.maxItems} />
      </View>
      <View ref={getFieldRef('name')}>
        <FormTextField
          control={control}
          name="name"
          label={t('storeForm.name')}
          isRequired
          limits={limits.name}
          autoCapitalize="words"
          autoComplete="organization"
          returnKeyType="done"
        />
      </View>
      <View ref={getFieldRef('category')}>
        <SelectField
          label={t('stores.category')}
          options={categoryOptions}
          value={category.field.value}
          errorMessage={category.fieldState.error?.message}
          onChange={category.field.onChange}
        />
      </View>
      <LocationFields form={form} getFieldRef={getFieldRef} />
      <Text variant="caption" color="textSecondary">
        {t('storeForm.optionalSections')}
      </Text>
      <ContactSection form={form} getFieldRef={getFieldRef} />
      <DescriptionSection form={form} getFieldRef={getFieldRef} />
      <FactsSection form={form} />
      <HoursSection form={form} getFieldRef={getFieldRef} />
      <SpecialHoursSection form={form} getFieldRef={getFieldRef} />
    </>
  );
}
