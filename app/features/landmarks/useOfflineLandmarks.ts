import { useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '../../services/api/apiTypes';
import { useIsOnline } from '../../services/api/connectivity';

/** While offline, the landmarks whose guides open from the cache, in any city. Empty while online. */
export function useOfflineLandmarks(): Schemas['Landmark'][] {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  if (isOnline) {
    return [];
  }
  return queryClient
    .getQueriesData<Schemas['Landmark']>({ queryKey: ['/landmarks/{id}'] })
    .flatMap(([, landmark]) => landmark ?? []);
}
