import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery, MAX_PAGE_SIZE } from '../../../services/api/queries';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';

/** The landmarks in the search area. No landmark matches a store filter or a search text. */
export function useAreaLandmarks({ lat, lng, radius, ...storeFilters }: StoreSearchQuery): Schemas['NearbyLandmark'][] {
  const isFiltered = Object.values(storeFilters).some(Boolean);
  const input = isFiltered ? null : { query: { lat, lng, radius, limit: MAX_PAGE_SIZE } };

  return useApiQuery('/landmarks', input).data?.data ?? [];
}
