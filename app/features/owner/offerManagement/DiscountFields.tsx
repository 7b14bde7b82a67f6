import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { Field } from '../../../ui/forms/Field';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { Icon } from '../../../ui/Icon';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { AmountFields } from '../itemManagement/AmountFields';
import type { OfferFormValues } from './offerFormValues';

const DISCOUNT_TYPES: Schemas['DiscountType'][] = ['percent', 'fixed', 'free'];

interface DiscountFieldsProps {
  form: UseFormReturn<OfferFormValues>;
  countryCode: string | null;
}

export function DiscountFields({ form: { control, setValue }, countryCode }: DiscountFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: typeField } = useController({ control, name: 'discountType', rules: { deps: 'value' } });
  const typeOptions = DISCOUNT_TYPES.map(value => ({ value, label: t(`offerManagement.discountTypes.${value}`) }));

  function changeType(discountType: Schemas['DiscountType']): void {
    if (discountType !== typeField.value) {
      setValue('value', '');
      typeField.onChange(discountType);
    }
  }

  return (
    <>
      <Field label={t('offerManagement.discountType')}>
        <SegmentedControl options={typeOptions} value={typeField.value} onChange={changeType} />
      </Field>
      {typeField.value === 'percent' && (
        <FormTextField
          control={control}
          name="value"
          label={t('offerManagement.percent')}
          trailing={<Icon name="percent-outline" color="textSecondary" />}
          isRequired
          inputMode="decimal"
          returnKeyType="done"
        />
      )}
      {typeField.value === 'fixed' && (
        <AmountFields
          control={control}
          amountName="value"
          currencyName="currency"
          label={t('offerManagement.amount')}
          countryCode={countryCode}
        />
      )}
    </>
  );
}
