import { useApiQuery } from '../../../services/api/queries';

export interface ClaimScope {
  storeId: string;
  itemId?: string;
  offerId?: string;
}

/** How many claims in `scope` can still be redeemed. It is `null` while the count is unknown or being refetched. */
export function useOpenClaimCount(scope: ClaimScope | null): number | null {
  const countQuery = useApiQuery(
    '/stores/{id}/claims/open-count',
    scope && { path: { id: scope.storeId }, query: { itemId: scope.itemId, offerId: scope.offerId } },
  );
  return countQuery.isSuccess && !countQuery.isFetching ? countQuery.data.openClaimCount : null;
}
