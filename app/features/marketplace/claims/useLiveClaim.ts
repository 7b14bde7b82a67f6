import { useEffect } from 'react';

import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { useApiQuery } from '../../../services/api/queries';
import { getVisibleData } from '../../../services/api/visibleData';
import { useClaims } from './useClaims';

interface LiveClaim {
  claim: Schemas['Claim'] | undefined;
  error: Error | null;
  refetch: () => void;
}

/** Polls an active claim, because its code is on screen at the moment that the store redeems it. */
export function useLiveClaim(claimId: string): LiveClaim {
  const invalidateQueries = useInvalidateQueries('claim');
  const { data, error, refetch } = useApiQuery(
    '/me/claims/{id}',
    { path: { id: claimId } },
    { shouldPoll: claim => claim.status === 'active' },
  );
  // The list is always cached, so it supplies a claim that is first opened offline.
  const listedClaim = useClaims('active').data?.find(claim => claim.id === claimId);
  const isListOutdated =
    listedClaim !== undefined &&
    data !== undefined &&
    (data.status !== 'active' || data.isStoreAvailable !== listedClaim.isStoreAvailable);

  useEffect(() => {
    if (isListOutdated) {
      invalidateQueries();
    }
  }, [isListOutdated, invalidateQueries]);

  return { claim: getVisibleData({ data: data ?? listedClaim, error }), error, refetch };
}
