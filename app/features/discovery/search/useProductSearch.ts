import type { Schemas } from '../../../services/api/apiTypes';
import { type PagedQuery, usePagedApiQuery } from '../../../services/api/queries';
import { useStoreSearchQuery } from '../../common/filters/useStoreSearchQuery';

export const PRODUCT_SORTS = ['distance', 'price', 'unitPrice'] as const;

export type ProductSort = (typeof PRODUCT_SORTS)[number];

/** The store filters apply to each product's store. `searchText` must not be empty. */
export function useProductSearch(searchText: string, sort: ProductSort): PagedQuery<Schemas['NearbyItem']> {
  const storeQuery = useStoreSearchQuery();
  const input = storeQuery && { query: { ...storeQuery, q: searchText, sort } };

  return usePagedApiQuery('/items', input, { keepsPreviousData: true });
}
