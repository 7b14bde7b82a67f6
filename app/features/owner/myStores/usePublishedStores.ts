import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';

const MAX_STORES_PER_OWNER = 50;

/** The signed-in owner's published stores. The list is empty until they have loaded. */
export function usePublishedStores(): Schemas['Store'][] {
  const { data: page } = useApiQuery('/me/stores', { query: { limit: MAX_STORES_PER_OWNER } });

  return page?.data.filter(store => store.status === 'published') ?? [];
}
