import type { Schemas } from '../../../services/api/apiTypes';
import { type PagedQuery, usePagedApiQuery } from '../../../services/api/queries';

export function useStoreItems(storeId: string): PagedQuery<Schemas['Item']> {
  return usePagedApiQuery('/stores/{id}/items', { path: { id: storeId } });
}
