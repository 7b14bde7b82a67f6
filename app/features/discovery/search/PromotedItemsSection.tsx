import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useApiQuery } from '../../../services/api/queries';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { PromotedItemsRow } from './PromotedItemsRow';

const MAX_ITEM_COUNT = 10;
const MAX_ITEM_COUNT_PER_STORE = 2;

interface PromotedItemsSectionProps {
  searchQuery: StoreSearchQuery | null;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing until a promoted item matches `searchQuery`. */
export function PromotedItemsSection({ searchQuery, style }: PromotedItemsSectionProps): ReactElement | null {
  const input = searchQuery && {
    query: { ...searchQuery, limit: MAX_ITEM_COUNT, perStoreLimit: MAX_ITEM_COUNT_PER_STORE },
  };
  const items = useApiQuery('/promotions/items', input, { keepsPreviousData: true }).data?.data ?? [];

  return searchQuery && <PromotedItemsRow items={items} searchQuery={searchQuery} style={style} />;
}
