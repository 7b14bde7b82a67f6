import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLocation } from 'react-router-dom';

import type { ResourceName } from '../layout/resourceIcons.ts';
import { sendRequest } from './httpClient.ts';
import type { Schemas } from './types.ts';

const REFETCH_INTERVAL_MS = 60_000;

/** Reloads periodically and on each navigation, because the sidebar that shows its counts never remounts. */
export function useOverview(): UseQueryResult<Schemas['AdminOverview']> {
  const location = useLocation();
  const overviewQuery = useQuery({
    queryKey: ['overview'],
    queryFn: () => sendRequest<Schemas['AdminOverview']>('GET', '/admin/api/overview'),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const { refetch } = overviewQuery;

  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [location, refetch]);

  return overviewQuery;
}

/** The number of entries that await an administrator, for each resource that has a queue. */
export function getWaitingCounts(overview: Schemas['AdminOverview']): Partial<Record<ResourceName, number>> {
  return {
    reports: overview.openReportCount,
    ratings: overview.pendingRatingCount,
    appeals: overview.openAppealCount,
    'ownership-requests': overview.openOwnershipRequestCount,
    'duplicate-reviews': overview.openDuplicateReviewCount,
    suggestions: overview.openSuggestionCount,
    'unplaced-stores': overview.unplacedStoreCount,
  };
}

/** The path of the list that shows the entries counted for `resource`. */
export function getQueuePath(resource: ResourceName): string {
  const pendingQuery = new URLSearchParams({ filter: JSON.stringify({ status: 'pending' }) });
  return resource === 'ratings' ? `/ratings?${pendingQuery}` : `/${resource}`;
}
