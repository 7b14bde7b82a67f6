import type { Schemas } from '../../../services/api/apiTypes';
import { type PagedQuery, usePagedApiQuery } from '../../../services/api/queries';
import { useCurrentUser } from '../../common/session/useCurrentUser';

/** The query is idle for a visitor. */
export function useFavoriteStores(): PagedQuery<Schemas['StoreSummary']> {
  const user = useCurrentUser();

  return usePagedApiQuery('/me/favorites', user && {});
}
