import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import fieldLimits from '../../../services/api/fieldLimits.json';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { SelectField } from '../../../ui/forms/SelectField';
import { useCategoryOptions } from '../../common/categories/useCategoryOptions';
import { PhotoField } from '../../common/photoUpload/PhotoField';
import { HoursField } from './hours/HoursField';
import { PhoneField } from './PhoneField';
import { PositionField } from './position/PositionField';
import type { StoreFormValues } from './storeFormValues';
import type { GetFieldRef } from './useScrollToFirstError';

const limits = fieldLimits.createStore;

interface StoreFieldsProps {
  form: UseFormReturn<StoreFormValues>;
  getFieldRef: GetFieldRef;
}

export function StoreFields({ form, getFieldRef }: StoreFieldsProps): ReactElement {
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
      <View ref={getFieldRef('description')}>
        <FormTextField
          control={control}
          name="description"
          label={t('storeForm.description')}
          placeholder={t('storeForm.descriptionPlaceholder')}
          limits={limits.description}
          multiline
        />
      </View>
      <View ref={getFieldRef('address')}>
        <FormTextField
          control={control}
          name="address"
          label={t('storeForm.address')}
          hint={t('common.optional')}
          placeholder={t('storeForm.addressPlaceholder')}
          icon="map-marker-outline"
          limits={limits.address}
          autoComplete="street-address"
          returnKeyType="done"
        />
      </View>
      <View ref={getFieldRef('position')}>
        <PositionField control={control} />
      </View>
      <View ref={getFieldRef('phone')}>
        <PhoneField control={control} />
      </View>
      <HoursField form={form} getFieldRef={getFieldRef} />
    </>
  );
}
