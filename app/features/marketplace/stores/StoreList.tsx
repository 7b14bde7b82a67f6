import type { ReactElement, ReactNode } from 'react';

import type { Schemas } from '../../../services/api/apiTypes';
import { usePagedApiQuery } from '../../../services/api/queries';
import { PaginatedList, type PaginatedListProps } from '../../../ui/states/PaginatedList';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { ServiceAreaSection } from './ServiceAreaSection';
import { StoreRowCard } from './StoreRowCard';
import { StoreRowSkeleton } from './StoreRowSkeleton';

interface StoreListProps extends Omit<PaginatedListProps<Schemas['NearbyStore']>, 'renderItem' | 'rowGap' | 'footer'> {
  /** The input of `query`. With it, the stores that serve its origin from outside its radius follow the last page. */
  searchQuery?: StoreSearchQuery | null;
  /** `rowIndex` is absent for the stores outside the radius. */
  renderStore?: (store: Schemas['NearbyStore'], rowIndex?: number) => ReactNode;
}

function renderDefaultRow(store: Schemas['NearbyStore']): ReactElement {
  return <StoreRowCard store={store} />;
}

export function StoreList({
  query,
  searchQuery,
  renderStore = renderDefaultRow,
  skeleton = <StoreRowSkeleton />,
  emptyState,
  ...listProps
}: StoreListProps): ReactElement {
  const isComplete = query.data !== undefined && !query.isPlaceholderData && !query.hasNextPage;
  const serviceAreaQuery = usePagedApiQuery(
    '/service-area-stores',
    searchQuery && isComplete ? { query: searchQuery } : null,
  );
  const isSearching = query.isPlaceholderData || (serviceAreaQuery.isLoading && serviceAreaQuery.failureCount === 0);
  const serviceAreaSection =
    searchQuery && serviceAreaQuery.data?.length ? (
      <ServiceAreaSection query={serviceAreaQuery} radiusKm={searchQuery.radius} renderStore={renderStore} />
    ) : null;

  return (
    <PaginatedList
      query={query}
      renderItem={renderStore}
      rowGap={0}
      skeleton={skeleton}
      emptyState={isSearching ? skeleton : (serviceAreaSection ?? emptyState)}
      footer={query.data?.length ? serviceAreaSection : null}
      {...listProps}
    />
  );
}
