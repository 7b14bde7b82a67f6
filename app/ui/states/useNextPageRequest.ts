import { useEffect, useState } from 'react';

import type { PagedQuery } from '../../services/api/queries';

/** Returns a list's `onEndReached`. A list reports its end only once, so a request during a refetch waits for it. */
export function useNextPageRequest(query: PagedQuery<unknown>): () => void {
  const { hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError, fetchNextPage } = query;
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (isRequested && !isFetching) {
      setIsRequested(false);
      fetchNextPage();
    }
  }, [isRequested, isFetching, fetchNextPage]);

  return () => setIsRequested(hasNextPage && !isFetchingNextPage && !isFetchNextPageError);
}
