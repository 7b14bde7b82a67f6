import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import fieldLimits from '../../../../services/api/fieldLimits.json';
import { FormTextField } from '../../../../ui/forms/FormTextField';
import { SelectField } from '../../../../ui/forms/SelectField';
import { useCategoryOptions } from '../../../common/categories/useCategoryOptions';
import type { SectionProps } from './sectionState';

export function IdentityFields({ form: { control }, getFieldRef }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  const category = useController({ control, name: 'category' });

  return (
    <>
      <View ref={getFieldRef('name')}>
        <FormTextField
          control={control}
          name="name"
          label={t('storeForm.name')}
          isRequired
          limits={fieldLimits.createStore.name}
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
    </>
  );
}
