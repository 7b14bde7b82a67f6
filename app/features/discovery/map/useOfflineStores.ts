import type { Schemas } from '../../../services/api/apiTypes';
import { useIsOnline } from '../../../services/api/connectivity';
import { type PagedQuery, usePagedApiQuery } from '../../../services/api/queries';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';

/** While offline, the list that Home or Search cached for `searchQuery`. It has no data while online. */
export function useOfflineStores(searchQuery: StoreSearchQuery): PagedQuery<Schemas['NearbyStore']> {
  const isOnline = useIsOnline();

  return usePagedApiQuery('/stores', isOnline ? null : { query: searchQuery });
}
