import type { Schemas } from '../../../services/api/apiTypes';
import { useOwnStores } from '../../marketplace/stores/useOwnStores';

/** The signed-in owner's published stores. The list is empty until they have loaded. */
export function usePublishedStores(): Schemas['Store'][] {
  const { data: page } = useOwnStores();

  return page?.data.filter(store => store.status === 'published') ?? [];
}
