import type { Schemas } from '../../../services/api/apiTypes';
import { useOwnStores } from '../../marketplace/stores/useOwnStores';

/** The published stores on which the member may perform `action`. The list is empty until they have loaded. */
export function usePublishedStores(action: Schemas['StoreAction']): Schemas['Store'][] {
  const { data: page } = useOwnStores();

  return page?.data.filter(store => store.status === 'published' && store.allowedActions.includes(action)) ?? [];
}
