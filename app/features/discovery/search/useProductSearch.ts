import type { Schemas } from '../../../services/api/apiTypes';
import { type PagedQuery, usePagedApiQuery } from '../../../services/api/queries';
import { useStoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { type Interpretation, useInterpretation } from './useInterpretation';

export const PRODUCT_SORTS = ['distance', 'price', 'unitPrice'] as const;

export type ProductSort = (typeof PRODUCT_SORTS)[number];

interface ProductSearch extends Interpretation {
  itemsQuery: PagedQuery<Schemas['NearbyItem']>;
}

/** The store filters apply to each product's store. `searchText` must not be empty. */
export function useProductSearch(searchText: string, sort: ProductSort): ProductSearch {
  const storeQuery = useStoreSearchQuery();
  const input = storeQuery && { query: { ...storeQuery, q: searchText, sort } };
  const itemsQuery = usePagedApiQuery('/items', input, { keepsPreviousData: true });

  return { ...useInterpretation('/items', input), itemsQuery };
}
