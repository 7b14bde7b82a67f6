import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../i18n/errorMessages';
import type { Schemas } from '../../services/api/apiTypes';
import type { MapCluster, MapPin, MapViewProps, PinKind } from '../../services/device/map/map';
import { useAppSelector } from '../../state/hooks';
import { Notice } from '../../ui/Notice';
import { TextLink } from '../../ui/TextLink';
import { spacing } from '../../ui/theme';
import type { StoreSearchQuery } from '../discovery/useStoreSearchQuery';
import { ClusterSheet } from './ClusterSheet';
import { MapStatusPill } from './MapStatusPill';
import { MapToolbar } from './MapToolbar';
import { NoStoresCard } from './NoStoresCard';
import { computeClusterRegion, hasLeftArea, type SearchArea } from './regions';
import { getStoreLabel } from './storeLabel';
import { StorePreviewCard } from './StorePreviewCard';
import { useIsNarrowLayout } from './useIsNarrowLayout';
import { useMapCamera } from './useMapCamera';
import { useMapMarkers } from './useMapMarkers';
import { useSelection } from './useSelection';

/** The map provider's logo and legal link are at the bottom edge, and its terms forbid covering them. */
const ATTRIBUTION_HEIGHT = 32;

interface StoreMapContentProps {
  MapView: ComponentType<MapViewProps>;
  searchQuery: StoreSearchQuery;
  header: ReactNode;
  banner: ReactNode;
}

export function StoreMapContent({ MapView, searchQuery, header, banner }: StoreMapContentProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const isDeviceLocated = useAppSelector(state => state.location.device.status === 'located');
  const { mapRef, region, setRegion, showSearchArea, revealPosition, searchVisibleArea, centerOnDevice } =
    useMapCamera(searchQuery);
  const markers = useMapMarkers(searchQuery, region);
  const [selectedStore, setSelectedStore] = useSelection<Schemas['StoreMarker']>(searchQuery);
  const [clusterArea, setClusterArea] = useState<SearchArea | null>(null);

  function selectStore(store: Schemas['StoreMarker']): void {
    setSelectedStore(store);
    revealPosition(store);
  }

  function openCluster({ lat, lng, bounds, listRadius }: Schemas['ClusterMarker']): void {
    setSelectedStore(null);
    if (listRadius === null) {
      mapRef.current?.animateToRegion(computeClusterRegion(bounds));
    } else {
      setClusterArea({ lat, lng, radius: listRadius });
    }
  }

  function createPin(store: Schemas['StoreMarker'], kind: PinKind): MapPin {
    const { id, lat, lng } = store;
    return { id, lat, lng, kind, label: getStoreLabel(t, store), onPress: () => selectStore(store) };
  }

  function createCluster(cluster: Schemas['ClusterMarker']): MapCluster {
    const { id, lat, lng, count } = cluster;
    return { id, lat, lng, count, label: t('stores.storeCount', { count }), onPress: () => openCluster(cluster) };
  }

  const unselectedPins = markers.stores
    .filter(store => store.id !== selectedStore?.id)
    .map(store => createPin(store, store.isPromoted ? 'storePromoted' : 'store'));
  // The selected pin stays even if the server clusters its store for the next viewport.
  const pins = selectedStore ? [...unselectedPins, createPin(selectedStore, 'storeSelected')] : unselectedPins;

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        initialRegion={region}
        pins={pins}
        clusters={markers.clusters.map(createCluster)}
        circle={{ center: searchQuery, radiusKm: searchQuery.radius }}
        showsUserLocation={isDeviceLocated}
        onPress={() => setSelectedStore(null)}
        onRegionChange={setRegion}
      />
      {header}
      {!selectedStore && banner}
      <View style={styles.overlay}>
        <MapStatusPill
          isLoading={markers.isLoading}
          canSearchArea={!selectedStore && hasLeftArea(region, searchQuery)}
          canShowAll={markers.areResultsOutOfView}
          onSearchArea={searchVisibleArea}
          onShowAll={showSearchArea}
        />
        <View style={styles.footer}>
          {!(isNarrow && selectedStore) && <MapToolbar onLocate={centerOnDevice} />}
          {markers.error && (
            <Notice
              tone="error"
              message={getErrorMessage(markers.error)}
              action={<TextLink label={t('common.retry')} color="text" onPress={markers.refetch} />}
            />
          )}
          {markers.hasNoResults && <NoStoresCard />}
          {selectedStore && (
            <StorePreviewCard marker={selectedStore} origin={searchQuery} onClose={() => setSelectedStore(null)} />
          )}
        </View>
      </View>
      {clusterArea && (
        <ClusterSheet clusterArea={clusterArea} searchQuery={searchQuery} onClose={() => setClusterArea(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    pointerEvents: 'box-none',
  },
  footer: { gap: spacing.sm, marginTop: 'auto', marginBottom: ATTRIBUTION_HEIGHT, pointerEvents: 'box-none' },
});
