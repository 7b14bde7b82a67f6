import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/language';
import { Badge } from '../../ui/Badge';
import { SelectField } from '../../ui/forms/SelectField';
import { getCountryCurrency, listCurrencyChoices } from './currencyLookup';

interface CurrencyFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The country whose currency is listed first. */
  countryCode: string | null;
}

export function CurrencyField<Values extends FieldValues>({
  control,
  name,
  countryCode,
}: CurrencyFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name });

  const options = listCurrencyChoices([getCountryCurrency(countryCode), field.value]).map(currency => ({
    value: currency.code,
    label: currency[language],
    leading: <Badge label={currency.code} tone="primary" />,
  }));

  return (
    <SelectField<string>
      label={t('itemManagement.currency')}
      options={options}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
