import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import type { Schemas } from '../../../services/api/apiTypes';
import { usePagedApiQuery } from '../../../services/api/queries';
import { Button } from '../../../ui/Button';
import { SearchField } from '../../../ui/forms/SearchField';
import { SelectField } from '../../../ui/forms/SelectField';
import { useDebouncedText } from '../../../ui/forms/useDebouncedText';
import { IconTile } from '../../../ui/IconTile';
import { Photo } from '../../../ui/Photo';
import { Text } from '../../../ui/Text';
import { radii } from '../../../ui/theme';
import { MAX_ITEM_SEARCH_LENGTH } from '../../marketplace/items/useCatalogue';
import type { OfferFormValues } from './offerFormValues';

const MAX_UNSEARCHED_ITEM_COUNT = 10;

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
  const [inputText, setInputText] = useState('');
  const q = useDebouncedText(inputText);
  const itemsQuery = usePagedApiQuery(
    '/stores/{id}/items',
    { path: { id: storeId }, query: q ? { q } : undefined },
    { keepsPreviousData: true },
  );
  const otherItems = itemsQuery.data?.filter(item => item.id !== chosenItem?.id) ?? [];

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

  const loadButton = (itemsQuery.hasNextPage || !itemsQuery.isSuccess) && (
    <Button
      label={t(itemsQuery.isError ? 'offerManagement.retryItems' : 'itemManagement.moreItems')}
      variant="tonal"
      isLoading={itemsQuery.isFetching}
      onPress={itemsQuery.hasNextPage ? itemsQuery.fetchNextPage : itemsQuery.refetch}
    />
  );
  const sheetFooter = (loadButton || inputText !== '' || otherItems.length > MAX_UNSEARCHED_ITEM_COUNT) && (
    <>
      {q !== '' && itemsQuery.data?.length === 0 && (
        <Text color="textSecondary">{t('items.noMatchTitle', { text: isolateText(q) })}</Text>
      )}
      {loadButton}
      <SearchField
        placeholder={t('items.search')}
        value={inputText}
        maxLength={MAX_ITEM_SEARCH_LENGTH}
        onChangeText={setInputText}
      />
    </>
  );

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
