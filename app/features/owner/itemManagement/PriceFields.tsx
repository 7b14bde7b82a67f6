import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../../ui/forms/Field';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { AmountFields } from './AmountFields';
import type { ItemFormValues } from './itemFormValues';

const PRICE_KINDS = ['fixed', 'from', 'on_request'] as const;
const PRICE_UNITS = [null, 'kg', 'hour', 'person'] as const;

interface PriceFieldsProps {
  control: Control<ItemFormValues>;
  countryCode: string | null;
}

export function PriceFields({ control, countryCode }: PriceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: kindField } = useController({ control, name: 'priceKind' });
  const { field: unitField } = useController({ control, name: 'priceUnit' });

  return (
    <>
      <Field label={t('itemManagement.priceKind')}>
        <SegmentedControl
          options={PRICE_KINDS.map(value => ({ value, label: t(`itemManagement.priceKinds.${value}`) }))}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      </Field>
      {kindField.value !== 'on_request' && (
        <>
          <AmountFields
            control={control}
            amountName="price"
            currencyName="currency"
            label={t('itemManagement.price')}
            countryCode={countryCode}
          />
          <Field label={t('itemManagement.priceUnit')}>
            <SegmentedControl
              options={PRICE_UNITS.map(value => ({ value, label: t(`itemManagement.priceUnits.${value ?? 'item'}`) }))}
              value={unitField.value}
              onChange={unitField.onChange}
            />
          </Field>
        </>
      )}
    </>
  );
}
