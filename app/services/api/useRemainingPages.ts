import { useEffect } from 'react';

import type { PagedQuery } from './queries';

/** Loads the following pages of `query` without a scroll, for as long as `isEnabled`. It stops at a failure. */
export function useRemainingPages(query: PagedQuery<unknown>, isEnabled = true): void {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const shouldFetch = isEnabled && hasNextPage && fetchStatus === 'idle' && !isError;

  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage();
    }
  }, [shouldFetch, data, fetchNextPage]);
}
