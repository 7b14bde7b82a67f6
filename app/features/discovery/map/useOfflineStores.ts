import type { Schemas } from '../../../services/api/apiTypes';
import { useIsOnline } from '../../../services/api/connectivity';
import { type PagedQuery, usePagedApiQuery } from '../../../services/api/queries';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';

/** While offline, the list that Home or Search cached for `searchQuery`. It has no data while online. */
export function useOfflineStores(searchQuery: StoreSearchQuery): PagedQuery<Schemas['NearbyStore']> {
  const input = useIsOnline() ? null : { query: searchQuery };
  // Home applies no filter, so it has no list for a searchQuery with one.
  const homeQuery = usePagedApiQuery('/home', input, { isPaused: true });
  const resultsQuery = usePagedApiQuery('/stores', input);

  return homeQuery.dataUpdatedAt > resultsQuery.dataUpdatedAt ? homeQuery : resultsQuery;
}
