import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../../i18n/language';
import { Badge } from '../../../ui/Badge';
import { FieldRow } from '../../../ui/forms/FieldRow';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { SelectField } from '../../../ui/forms/SelectField';
import { getCountryCurrency, listCurrencyChoices } from './currencyLookup';

interface AmountFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  amountName: FieldPathByValue<Values, string>;
  currencyName: FieldPathByValue<Values, string>;
  label: string;
  /** The country whose currency is listed first. */
  countryCode: string | null;
}

/** A required amount beside its currency. */
export function AmountFields<Values extends FieldValues>({
  control,
  amountName,
  currencyName,
  label,
  countryCode,
}: AmountFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: currencyName });

  const currencyOptions = listCurrencyChoices([getCountryCurrency(countryCode), field.value]).map(currency => ({
    value: currency.code,
    label: currency[language],
    leading: <Badge label={currency.code} tone="primary" />,
  }));

  return (
    <FieldRow>
      <FormTextField
        control={control}
        name={amountName}
        label={label}
        isRequired
        inputMode="decimal"
        returnKeyType="done"
      />
      <SelectField<string>
        label={t('itemManagement.currency')}
        options={currencyOptions}
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChange={field.onChange}
      />
    </FieldRow>
  );
}
