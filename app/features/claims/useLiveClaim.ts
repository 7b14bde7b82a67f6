import type { UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../../services/api/apiTypes';
import { useApiQuery } from '../../services/api/queries';

const POLL_INTERVAL_MS = 5000;

/** Polls an active claim, because its ticket is on screen at the moment that the store redeems it. */
export function useLiveClaim(claimId: string): UseQueryResult<Schemas['Claim']> {
  const input = { path: { id: claimId } };
  const claimQuery = useApiQuery('/me/claims/{id}', input);
  const isActive = claimQuery.data?.status === 'active';

  useApiQuery('/me/claims/{id}', isActive ? input : null, { refetchIntervalMs: POLL_INTERVAL_MS });
  return claimQuery;
}
