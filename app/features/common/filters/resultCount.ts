import type { TFunction } from 'i18next';

import type { PagedQuery } from '../../../services/api/queries';

/** The API returns no total, so the count is a lower bound while pages remain. */
export function formatResultCount(t: TFunction, query: PagedQuery<unknown>): string {
  return t(query.hasNextPage ? 'discovery.partialResultCount' : 'common.resultCount', {
    count: query.data?.length ?? 0,
  });
}
