import type { Schemas } from '../../../services/api/apiTypes';
import { type PagedQuery, usePagedApiQuery } from '../../../services/api/queries';

/** The active offers of a store. */
export function useStoreOffers(storeId: string): PagedQuery<Schemas['Offer']> {
  return usePagedApiQuery('/stores/{id}/offers', { path: { id: storeId } });
}
