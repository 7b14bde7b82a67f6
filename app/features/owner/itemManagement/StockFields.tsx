import type { ReactElement } from 'react';
import { type Control, useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../../services/api/fieldLimits.json';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { OptionalSection } from '../../../ui/forms/OptionalSection';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { Switch } from '../../../ui/Switch';
import type { ItemFormValues } from './itemFormValues';

const limits = fieldLimits.createItem;

/** An item's availability and codes. */
export function StockFields({ control }: { control: Control<ItemFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'isAvailable' });
  const codes = useWatch({ control, name: ['barcode', 'sku'] });
  const { errors } = useFormState({ control });
  const switchLabel = t('itemManagement.isAvailable');

  return (
    <>
      <ListGroup>
        <ListRow
          icon="package-variant-closed"
          label={switchLabel}
          trailing={<Switch label={switchLabel} value={field.value} onChange={field.onChange} />}
        />
      </ListGroup>
      <OptionalSection
        icon="barcode"
        title={t('itemManagement.codes')}
        summary={t('itemManagement.codesSummary')}
        hasValues={codes.some(code => code !== '')}
        needsAttention={Boolean(errors.barcode ?? errors.sku)}
      >
        <FormTextField
          control={control}
          name="barcode"
          label={t('itemManagement.barcode')}
          limits={limits.barcode}
          isLeftToRight
          inputMode="numeric"
          returnKeyType="done"
        />
        <FormTextField
          control={control}
          name="sku"
          label={t('itemManagement.sku')}
          limits={limits.sku}
          isLeftToRight
          autoCapitalize="none"
          autoCorrect={false}
        />
      </OptionalSection>
    </>
  );
}
