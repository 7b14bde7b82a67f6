import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../../../services/api/fieldLimits.json';
import { FormTextField } from '../../../../ui/forms/FormTextField';
import type { StoreFormValues } from '../storeFormValues';

export function AddressField({ control }: { control: Control<StoreFormValues> }): ReactElement {
  const { t } = useTranslation();

  return (
    <FormTextField
      control={control}
      name="address"
      label={t('storeForm.address')}
      hint={t('common.optional')}
      placeholder={t('storeForm.addressPlaceholder')}
      icon="map-marker-outline"
      limits={fieldLimits.createStore.address}
      autoComplete="street-address"
      returnKeyType="done"
    />
  );
}
