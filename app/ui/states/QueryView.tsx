import type { ReactNode } from 'react';

import { hasErrorCode } from '../../services/api/apiError';
import { ErrorState } from './ErrorState';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton: ReactNode;
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading state, error state or data. Cached data outlasts every error except `not_found`. */
export function QueryView<Data>({ query, skeleton, isCompact, children: renderData }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined && !hasErrorCode(query.error, 'not_found')) {
    return renderData(query.data);
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} isCompact={isCompact} />;
  }
  return skeleton;
}
