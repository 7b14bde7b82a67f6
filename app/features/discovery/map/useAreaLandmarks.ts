import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';

/** The API's largest page. */
export const MAX_LANDMARK_PIN_COUNT = 50;

/** The landmarks in the search area. No landmark matches a store filter or a search text. */
export function useAreaLandmarks({ lat, lng, radius, ...storeFilters }: StoreSearchQuery): Schemas['NearbyLandmark'][] {
  const isFiltered = Object.values(storeFilters).some(Boolean);
  const input = isFiltered ? null : { query: { lat, lng, radius, limit: MAX_LANDMARK_PIN_COUNT } };

  return useApiQuery('/landmarks', input).data?.data ?? [];
}
