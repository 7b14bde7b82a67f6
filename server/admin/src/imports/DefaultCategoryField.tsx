import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

import { englishStoreMessages } from '../i18n/englishStoreMessages.ts';
import { SelectField, type SelectFieldProps } from '../ui/SelectField.tsx';

export function DefaultCategoryField(props: Pick<SelectFieldProps, 'value' | 'onChange'>): ReactElement {
  const translate = useTranslate();
  const categories = Object.keys(englishStoreMessages.storeForm.categories).map(value => ({
    value,
    label: translate(`storeForm.categories.${value}`),
  }));
  const options = [{ value: '', label: translate('store-imports.noCategory') }, ...categories];
  return <SelectField label={translate('store-imports.defaultCategory')} options={options} {...props} />;
}
