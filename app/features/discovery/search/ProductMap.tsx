import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { Schemas } from '../../../services/api/apiTypes';
import type { PagedQuery } from '../../../services/api/queries';
import { useRemainingPages } from '../../../services/api/useRemainingPages';
import { hasOpenStreetMapStore } from '../../marketplace/stores/SourceCredit';
import { StoreMap } from '../map/StoreMap';
import type { MapMarkers } from '../map/useMapMarkers';
import { MatchedItemRow } from './MatchedItemRow';

/** A map has no scroll that would load the next page, and the first page can be from one store. */
const MAPPED_ITEM_COUNT = 100;

interface ProductMapProps {
  searchText: string;
  itemsQuery: PagedQuery<Schemas['NearbyItem']>;
}

function listStoreMarkers(items: Schemas['NearbyItem'][]): Schemas['StoreMarker'][] {
  const markersById = new Map<string, Schemas['StoreMarker']>();
  for (const { store, isPromoted } of items) {
    const { id, name, lat, lng, serviceRadiusKm } = store;
    if (lat !== null && lng !== null && !markersById.has(id)) {
      markersById.set(id, { kind: 'store', id, name, lat, lng, serviceRadiusKm, isPromoted });
    }
  }
  return [...markersById.values()];
}

/** The stores of the listed products. A store's preview shows the first of its products in the list's order. */
export function ProductMap({ searchText, itemsQuery }: ProductMapProps): ReactElement {
  const navigation = useNavigation();
  const items = itemsQuery.data ?? [];
  const isLoading = itemsQuery.isPending || itemsQuery.isPlaceholderData;
  useRemainingPages(itemsQuery, items.length < MAPPED_ITEM_COUNT);

  const markers: MapMarkers = {
    stores: listStoreMarkers(items),
    clusters: [],
    isClustered: false,
    hasOpenStreetMapData: hasOpenStreetMapStore(items.map(item => item.store)),
    isLoading,
    hasNoResults: !isLoading && itemsQuery.data?.length === 0,
    areResultsOutOfView: false,
    error: itemsQuery.error,
    refetch: itemsQuery.refetch,
  };

  function renderMatch(storeId: string): ReactNode {
    const [item, ...otherItems] = items.filter(({ store }) => store.id === storeId);
    return (
      item && (
        <MatchedItemRow
          item={{ ...item, matchedWords: [], otherMatchCount: otherItems.length }}
          onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
        />
      )
    );
  }

  return <StoreMap searchText={searchText} listing={{ markers, renderMatch }} />;
}
