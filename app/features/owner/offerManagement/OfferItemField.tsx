import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { usePagedApiQuery } from '../../../services/api/queries';
import { Button } from '../../../ui/Button';
import { SelectField } from '../../../ui/forms/SelectField';
import { IconTile } from '../../../ui/IconTile';
import { Photo } from '../../../ui/Photo';
import { radii } from '../../../ui/theme';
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
  const itemsQuery = usePagedApiQuery('/stores/{id}/items', { path: { id: storeId } });
  const otherItems = itemsQuery.data?.filter(item => item.id !== savedItem?.id) ?? [];

  const options = [
    { value: null, label: t('offers.wholeStore'), leading: <IconTile icon="storefront-outline" size={32} /> },
    ...(savedItem ? [savedItem, ...otherItems] : otherItems).map(item => ({
      value: item.id,
      label: item.title,
      leading: <Photo url={item.thumbnailUrl} placeholderIcon="shopping-outline" style={styles.photo} />,
    })),
  ];

  const loadButton = (itemsQuery.hasNextPage || !itemsQuery.isSuccess) && (
    <Button
      label={t(itemsQuery.isError ? 'offerManagement.retryItems' : 'itemManagement.moreItems')}
      variant="tonal"
      isLoading={itemsQuery.isFetching}
      onPress={itemsQuery.hasNextPage ? itemsQuery.fetchNextPage : itemsQuery.refetch}
    />
  );

  return (
    <SelectField<string | null>
      label={t('offers.appliesTo')}
      options={options}
      value={field.value}
      errorMessage={fieldState.error?.message}
      sheetFooter={loadButton}
      onChange={field.onChange}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 32, height: 32, borderRadius: radii.badge },
});
