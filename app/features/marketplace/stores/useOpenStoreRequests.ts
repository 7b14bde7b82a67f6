import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import { useCurrentUser } from '../../common/session/useCurrentUser';

/** The member's undecided requests. It is empty for a visitor, and until they have loaded. */
export function useOpenStoreRequests(): Schemas['StoreRequest'][] {
  const user = useCurrentUser();
  return useApiQuery('/me/store-requests', user ? {} : null).data?.data ?? [];
}
