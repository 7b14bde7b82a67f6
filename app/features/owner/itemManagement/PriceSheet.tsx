import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { Sheet } from '../../../ui/sheets/Sheet';
import { toPriceText } from './itemFormValues';
import { useUpdateListedItem } from './useUpdateListedItem';

/** Changes the amount of a price from the owner's list. It is mounted only while it is open. */
export function PriceSheet({ item, onClose }: { item: Schemas['Item']; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const updateListedItem = useUpdateListedItem(item.id);
  const form = useForm({ defaultValues: { price: toPriceText(item) } });
  const { currency, priceUnit } = item;

  const submitForm = useFormSubmit(form, async ({ price }) => {
    await updateListedItem({ price, currency, priceKind: item.priceKind === 'from' ? 'from' : 'fixed' });
    onClose();
  });

  return (
    <Sheet isVisible title={item.title} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="price"
        label={t('itemManagement.price')}
        hint={priceUnit ? t(`items.pricePer.${priceUnit}`, { price: currency }) : currency}
        isRequired
        autoFocus
        selectTextOnFocus
        inputMode="decimal"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label={t('itemManagement.savePrice')} onPress={submitForm} />
    </Sheet>
  );
}
