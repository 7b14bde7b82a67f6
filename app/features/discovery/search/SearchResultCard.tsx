import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import type { Schemas } from '../../../services/api/apiTypes';
import { useAppDispatch } from '../../../state/hooks';
import { StoreRowCard } from '../../marketplace/stores/StoreRowCard';
import { MatchedItemRow } from './MatchedItemRow';
import { addRecentSearch } from './recentSearchesSlice';

interface SearchResultCardProps {
  store: Schemas['NearbyStore'];
  /** Becomes a recent search when the store or its item is opened. */
  searchText: string;
}

export const SearchResultCard = memo(({ store, searchText }: SearchResultCardProps): ReactElement => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { matchedItem } = store;

  function saveSearch(): void {
    dispatch(addRecentSearch(searchText));
  }

  function openItem(itemId: string): void {
    saveSearch();
    navigation.navigate('ItemDetail', { itemId });
  }

  return (
    <StoreRowCard
      store={store}
      footer={matchedItem && <MatchedItemRow item={matchedItem} onPress={() => openItem(matchedItem.id)} />}
      onOpen={saveSearch}
    />
  );
});
