import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldErrorMessage } from '../../../../i18n/errorMessages';
import { FormTextField } from '../../../../ui/forms/FormTextField';
import { SubmitButton } from '../../../../ui/forms/SubmitButton';
import { useFormSubmit } from '../../../../ui/forms/useFormSubmit';
import { ListRow } from '../../../../ui/ListRow';
import { Sheet } from '../../../../ui/sheets/Sheet';
import { Switch } from '../../../../ui/Switch';
import type { ImportRow, ItemImport } from '../itemImport';
import { useImportWrites } from './useImportWrites';

/** Each is shown only for a row that has a problem with it. */
const OPTIONAL_FIELDS = ['currency', 'section', 'barcode', 'sku'] as const;

interface CorrectionSheetProps {
  itemImport: ItemImport;
  row: ImportRow;
  onClose: () => void;
}

export function CorrectionSheet({ itemImport, row, onClose }: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { correctRow } = useImportWrites(itemImport.id);
  const { rowNumber, problems, fields } = row;
  const optionalFields = OPTIONAL_FIELDS.filter(field => problems.some(({ path }) => path === field));
  const defaultValues = Object.fromEntries(
    ['title', 'price', ...optionalFields].map(field => [field, fields.values[field] ?? '']),
  );
  const [isOnRequest, setIsOnRequest] = useState(false);
  const form = useForm({ defaultValues });
  const { control, setError } = form;

  useEffect(() => {
    problems.forEach(problem => setError(problem.path, { message: getFieldErrorMessage(problem) }));
  }, [problems, setError]);

  // An unchanged price is not sent, because a corrected one replaces the row's sale price.
  const submitForm = useFormSubmit(form, async values => {
    const changes = Object.fromEntries(
      Object.entries(values).filter(([field, value]) => value !== defaultValues[field]),
    );
    await correctRow({ rowNumber, ...changes, ...(isOnRequest && { price: '', priceKind: 'on_request' }) });
    onClose();
  });

  function changeIsOnRequest(value: boolean): void {
    setIsOnRequest(value);
    form.clearErrors('price');
  }

  return (
    <Sheet
      isVisible
      title={t('itemImport.rowTitle', { rowNumber })}
      onClose={onClose}
      footer={<SubmitButton control={control} label={t('itemImport.saveRow')} onPress={submitForm} />}
    >
      <FormTextField control={control} name="title" label={t('itemImport.fields.title')} isRequired />
      {optionalFields.map(field => (
        <FormTextField
          key={field}
          control={control}
          name={field}
          label={t(`itemImport.fields.${field}`)}
          autoCorrect={false}
        />
      ))}
      {!isOnRequest && (
        <FormTextField control={control} name="price" label={t('itemImport.fields.price')} inputMode="decimal" />
      )}
      <ListRow
        icon="chat-question-outline"
        label={t('itemImport.priceOnRequest')}
        trailing={<Switch label={t('itemImport.priceOnRequest')} value={isOnRequest} onChange={changeIsOnRequest} />}
      />
    </Sheet>
  );
}
