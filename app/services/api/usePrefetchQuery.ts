import { useQueryClient } from '@tanstack/react-query';
import { millisecondsInWeek } from 'date-fns/constants';
import { useCallback } from 'react';

import { useApi } from './apiClient';
import type { ApiInput, ApiPath } from './apiTypes';

type PrefetchQuery = <Path extends ApiPath<'get'>>(pathTemplate: Path, input: ApiInput<'get', Path>) => void;

/**
 * Returns the function that caches a response for offline use, unless the cached one is less than a week old.
 * The query has `meta.isPrefetched` until a screen uses it.
 */
export function usePrefetchQuery(): PrefetchQuery {
  const api = useApi();
  const queryClient = useQueryClient();

  return useCallback<PrefetchQuery>(
    (pathTemplate, input) => {
      const queryKey = [pathTemplate, input];
      // staleTime cannot express this, because every restored query is invalidated.
      const ageMs = Date.now() - (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0);
      if (ageMs > millisecondsInWeek) {
        queryClient.prefetchQuery({
          queryKey,
          queryFn: ({ signal }) => api.get(pathTemplate, input, signal),
          meta: { isPrefetched: true },
        });
      }
    },
    [api, queryClient],
  );
}
