import { useApiQuery } from '../../../services/api/queries';

export interface ClaimScope {
  storeId: string;
  itemId?: string;
  offerId?: string;
}

/** How many claims in `scope` can still be redeemed. It is 0 until the count arrives, and while `scope` is `null`. */
export function useOpenClaimCount(scope: ClaimScope | null): number {
  const countQuery = useApiQuery(
    '/stores/{id}/claims/open-count',
    scope && { path: { id: scope.storeId }, query: { itemId: scope.itemId, offerId: scope.offerId } },
  );
  return countQuery.data?.openClaimCount ?? 0;
}
