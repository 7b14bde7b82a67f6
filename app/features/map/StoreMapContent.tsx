import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../i18n/errorMessages';
import type { Schemas } from '../../services/api/apiTypes';
import type { MapCluster, MapPin, MapViewProps } from '../../services/device/map/map';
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
import { useMapCamera } from './useMapCamera';
import { useMapMarkers } from './useMapMarkers';

/** The map provider's logo and legal link are at the bottom edge, and its terms forbid covering them. */
const ATTRIBUTION_HEIGHT = 32;

interface StoreMapContentProps {
  MapView: ComponentType<MapViewProps>;
  searchQuery: StoreSearchQuery;
  header: ReactNode;
}

export function StoreMapContent({ MapView, searchQuery, header }: StoreMapContentProps): ReactElement {
  const { t } = useTranslation();
  const isDeviceLocated = useAppSelector(state => state.location.device.status === 'located');
  const { mapRef, region, setRegion, showSearchArea, searchVisibleArea, centerOnDevice } = useMapCamera(searchQuery);
  const markers = useMapMarkers(searchQuery, region);
  const [selectedStoreId, setSelectedStoreId] = useState<string | null>(null);
  const [clusterArea, setClusterArea] = useState<SearchArea | null>(null);
  const selectedStore = markers.stores.find(store => store.id === selectedStoreId);

  function openCluster({ lat, lng, bounds, listRadius }: Schemas['ClusterMarker']): void {
    setSelectedStoreId(null);
    if (listRadius === null) {
      mapRef.current?.animateToRegion(computeClusterRegion(bounds));
    } else {
      setClusterArea({ lat, lng, radius: listRadius });
    }
  }

  function createPin(store: Schemas['StoreMarker']): MapPin {
    const { id, lat, lng } = store;
    const unselectedKind = store.isPromoted ? 'storePromoted' : 'store';
    const kind = id === selectedStoreId ? 'storeSelected' : unselectedKind;
    return { id, lat, lng, kind, label: getStoreLabel(t, store), onPress: () => setSelectedStoreId(id) };
  }

  function createCluster(cluster: Schemas['ClusterMarker']): MapCluster {
    const { id, lat, lng, count } = cluster;
    return { id, lat, lng, count, label: t('stores.storeCount', { count }), onPress: () => openCluster(cluster) };
  }

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        initialRegion={region}
        pins={markers.stores.map(createPin)}
        clusters={markers.clusters.map(createCluster)}
        circle={{ center: searchQuery, radiusKm: searchQuery.radius }}
        showsUserLocation={isDeviceLocated}
        onPress={() => setSelectedStoreId(null)}
        onRegionChange={setRegion}
      />
      {header}
      <View style={styles.overlay}>
        <MapStatusPill
          isLoading={markers.isLoading}
          canSearchArea={hasLeftArea(region, searchQuery)}
          canShowAll={markers.areResultsOutOfView}
          onSearchArea={searchVisibleArea}
          onShowAll={showSearchArea}
        />
        <View style={styles.footer}>
          <MapToolbar onLocate={centerOnDevice} />
          {markers.error && (
            <Notice
              tone="error"
              message={getErrorMessage(markers.error)}
              action={<TextLink label={t('common.retry')} color="text" onPress={markers.refetch} />}
            />
          )}
          {markers.hasNoResults && <NoStoresCard />}
          {selectedStore && (
            <StorePreviewCard marker={selectedStore} origin={searchQuery} onClose={() => setSelectedStoreId(null)} />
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
  overlay: { flex: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, pointerEvents: 'box-none' },
  footer: { gap: spacing.sm, marginTop: 'auto', marginBottom: ATTRIBUTION_HEIGHT, pointerEvents: 'box-none' },
});
