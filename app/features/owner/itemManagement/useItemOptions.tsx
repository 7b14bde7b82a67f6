import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateText } from '../../../i18n/bidi';
import type { Schemas } from '../../../services/api/apiTypes';
import { usePagedApiQuery } from '../../../services/api/queries';
import { Button } from '../../../ui/Button';
import { SearchField } from '../../../ui/forms/SearchField';
import { useDebouncedText } from '../../../ui/forms/useDebouncedText';
import { Text } from '../../../ui/Text';
import { MAX_ITEM_SEARCH_LENGTH } from '../../marketplace/items/useCatalogue';

const MAX_UNSEARCHED_ITEM_COUNT = 10;

interface ItemOptions {
  items: Schemas['Item'][];
  /** Searches and pages `items`. It is `null` when the store's few items are all loaded. */
  sheetFooter: ReactElement | null;
}

/** The content of a sheet that selects one of a store's items. */
export function useItemOptions(storeId: string): ItemOptions {
  const { t } = useTranslation();
  const [inputText, setInputText] = useState('');
  const q = useDebouncedText(inputText);
  const itemsQuery = usePagedApiQuery(
    '/stores/{id}/items',
    { path: { id: storeId }, query: q ? { q } : undefined },
    { keepsPreviousData: true },
  );
  const items = itemsQuery.data ?? [];
  const canLoad = itemsQuery.hasNextPage || !itemsQuery.isSuccess;
  const isFiltered = inputText !== '' || q !== '' || itemsQuery.isPlaceholderData;

  const sheetFooter = (
    <>
      {q !== '' && itemsQuery.data?.length === 0 && (
        <Text color="textSecondary">{t('items.noMatchTitle', { text: isolateText(q) })}</Text>
      )}
      {canLoad && (
        <Button
          label={t(itemsQuery.isError ? 'itemManagement.retryItems' : 'itemManagement.moreItems')}
          variant="tonal"
          isLoading={itemsQuery.isFetching}
          onPress={itemsQuery.hasNextPage ? itemsQuery.fetchNextPage : itemsQuery.refetch}
        />
      )}
      <SearchField
        placeholder={t('items.search')}
        value={inputText}
        maxLength={MAX_ITEM_SEARCH_LENGTH}
        onChangeText={setInputText}
      />
    </>
  );
  const hasFooter = canLoad || isFiltered || items.length > MAX_UNSEARCHED_ITEM_COUNT;
  return { items, sheetFooter: hasFooter ? sheetFooter : null };
}
