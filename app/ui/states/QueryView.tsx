import type { ReactNode } from 'react';

import { getVisibleData } from '../../services/api/visibleData';
import { ErrorState } from './ErrorState';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton: ReactNode;
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading state, error state or data. */
export function QueryView<Data>({ query, skeleton, isCompact, children: renderData }: QueryViewProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) {
    return renderData(data);
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} isCompact={isCompact} />;
  }
  return skeleton;
}
