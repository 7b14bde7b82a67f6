import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import type { MapRegion } from '../../../services/device/map/map';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { hasOpenStreetMapStore } from '../../marketplace/stores/SourceCredit';
import { computeBounds } from './regions';
import { useOfflineStores } from './useOfflineStores';

export interface MapMarkers {
  stores: Schemas['StoreMarker'][];
  clusters: Schemas['ClusterMarker'][];
  /** False for a list of `stores`, whose pins can overlap. */
  isClustered: boolean;
  hasOpenStreetMapData: boolean;
  isLoading: boolean;
  /** Nothing in the whole search area matches. */
  hasNoResults: boolean;
  /** Some stores match, and all of them are outside the visible region. */
  areResultsOutOfView: boolean;
  error: Error | null;
  refetch: () => void;
}

/** Returns `listedMarkers`, if given, without a request. */
export function useMapMarkers(
  searchQuery: StoreSearchQuery,
  visibleRegion: MapRegion,
  listedMarkers?: MapMarkers,
): MapMarkers {
  const markersQuery = useApiQuery(
    '/map/markers',
    listedMarkers ? null : { query: { ...searchQuery, ...computeBounds(visibleRegion) } },
    { keepsPreviousData: true },
  );
  const markers = markersQuery.data?.data ?? [];
  const isLoading = markersQuery.isPending || markersQuery.isPlaceholderData;
  const isRegionEmpty = markersQuery.data?.data.length === 0;
  const firstResultQuery = useApiQuery('/stores', isRegionEmpty ? { query: { ...searchQuery, limit: 1 } } : null);
  const firstResultCount = firstResultQuery.data?.data.length;
  const offlineStores = useOfflineStores(searchQuery).data;

  if (listedMarkers) {
    return listedMarkers;
  }
  // Only the server can expand a cluster or answer for a new region, so a cached list replaces the markers.
  if (offlineStores) {
    return {
      stores: offlineStores.map(store => ({ ...store, kind: 'store' })),
      clusters: [],
      isClustered: false,
      hasOpenStreetMapData: hasOpenStreetMapStore(offlineStores),
      isLoading: false,
      hasNoResults: false,
      areResultsOutOfView: false,
      error: null,
      refetch: markersQuery.refetch,
    };
  }
  return {
    stores: markers.filter(marker => marker.kind === 'store'),
    clusters: markers.filter(marker => marker.kind === 'cluster'),
    isClustered: true,
    hasOpenStreetMapData: markers.length > 0 && Boolean(markersQuery.data?.hasOpenStreetMapData),
    isLoading,
    hasNoResults: firstResultCount === 0,
    areResultsOutOfView: !isLoading && firstResultCount === 1,
    error: markersQuery.error ?? firstResultQuery.error,
    refetch: markersQuery.error ? markersQuery.refetch : firstResultQuery.refetch,
  };
}
