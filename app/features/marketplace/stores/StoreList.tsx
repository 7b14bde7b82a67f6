import type { ReactElement, ReactNode } from 'react';

import type { Schemas } from '../../../services/api/apiTypes';
import { usePagedApiQuery } from '../../../services/api/queries';
import { PaginatedList, type PaginatedListProps } from '../../../ui/states/PaginatedList';
import { SuggestStoreCard } from '../../common/filters/SuggestStoreCard';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { ServiceAreaSection } from './ServiceAreaSection';
import { SourceCredit } from './SourceCredit';
import { StoreRowCard } from './StoreRowCard';
import { StoreRowSkeleton } from './StoreRowSkeleton';

interface StoreListProps extends Omit<PaginatedListProps<Schemas['NearbyStore']>, 'renderItem' | 'rowGap'> {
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
  header,
  footer,
  isCompact = header !== undefined,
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
  const stores = query.data ?? [];
  const hasAnyStore = stores.length > 0 || serviceAreaSection !== null;

  return (
    <PaginatedList
      query={query}
      renderItem={renderStore}
      rowGap={0}
      skeleton={skeleton}
      emptyState={isSearching ? skeleton : (serviceAreaSection ?? emptyState)}
      isCompact={isCompact}
      header={
        <>
          {header}
          <SourceCredit stores={[...stores, ...(serviceAreaQuery.data ?? [])]} />
        </>
      }
      footer={
        <>
          {stores.length > 0 && serviceAreaSection}
          {searchQuery && isComplete && hasAnyStore && <SuggestStoreCard />}
          {footer}
        </>
      }
      {...listProps}
    />
  );
}
