import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { SelectField } from '../../../ui/forms/SelectField';
import { IconTile } from '../../../ui/IconTile';
import { Photo } from '../../../ui/Photo';
import { radii } from '../../../ui/theme';
import { useItemOptions } from '../itemManagement/useItemOptions';
import type { OfferFormValues } from './offerFormValues';

interface OfferItemFieldProps {
  control: Control<OfferFormValues>;
  storeId: string;
  /** The item of the offer being edited, which may be on a page that is not loaded. */
  savedItem: Schemas['Offer']['item'];
}

export function OfferItemField({ control, storeId, savedItem }: OfferItemFieldProps): ReactElement {
  const { t } = useTranslation();
  // Another item clears the server's error about an amount above the price, which is on `value`.
  const { field, fieldState } = useController({ control, name: 'itemId', rules: { deps: 'value' } });
  // It stays among the options, whatever is searched for.
  const [chosenItem, setChosenItem] = useState<Pick<Schemas['Item'], 'id' | 'title' | 'thumbnailUrl'> | null>(
    savedItem,
  );
  const { items, sheetFooter } = useItemOptions(storeId);
  const otherItems = items.filter(item => item.id !== chosenItem?.id);

  function selectItem(itemId: string | null): void {
    setChosenItem(otherItems.find(item => item.id === itemId) ?? chosenItem);
    field.onChange(itemId);
  }

  const options = [
    { value: null, label: t('offers.wholeStore'), leading: <IconTile icon="storefront-outline" size={32} /> },
    ...(chosenItem ? [chosenItem, ...otherItems] : otherItems).map(item => ({
      value: item.id,
      label: item.title,
      leading: <Photo url={item.thumbnailUrl} placeholderIcon="shopping-outline" style={styles.photo} />,
    })),
  ];

  return (
    <SelectField<string | null>
      label={t('offers.appliesTo')}
      options={options}
      value={field.value}
      errorMessage={fieldState.error?.message}
      sheetFooter={sheetFooter}
      onChange={selectItem}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 32, height: 32, borderRadius: radii.badge },
});
