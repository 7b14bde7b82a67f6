import type { ReactElement, ReactNode } from 'react';

import { useServices } from '../../services/services';
import { useStoreSearchQuery } from '../discovery/useStoreSearchQuery';
import { NoOriginView } from './NoOriginView';
import { StoreListFallback } from './StoreListFallback';
import { StoreMapContent } from './StoreMapContent';

interface StoreMapProps {
  searchText?: string;
  /** Floats above the top of the map. */
  header?: ReactNode;
  /** Follows `header`, and is hidden while a preview card is open. */
  banner?: ReactNode;
}

/** The stores that match the current origin and filters: on a map, or in a list where there is no map. */
export function StoreMap({ searchText, header, banner }: StoreMapProps): ReactElement {
  const { MapView } = useServices();
  const searchQuery = useStoreSearchQuery(searchText);

  if (searchQuery && MapView) {
    return <StoreMapContent MapView={MapView} searchQuery={searchQuery} header={header} banner={banner} />;
  }
  return (
    <>
      {header}
      {banner}
      {searchQuery ? <StoreListFallback searchQuery={searchQuery} /> : <NoOriginView />}
    </>
  );
}
