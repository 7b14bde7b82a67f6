import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schemas } from '../../services/api/apiTypes';
import type { MapCluster, MapPin, MapViewProps, PinKind } from '../../services/device/map/map';
import { useAppSelector } from '../../state/hooks';
import { spacing } from '../../ui/theme';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import type { StoreSearchQuery } from '../discovery/useStoreSearchQuery';
import { useRecordVisit } from '../visits/useRecordVisit';
import { ATTRIBUTION_HEIGHT } from './attribution';
import { layOutClusters } from './clusterLayout';
import { ClusterSheet } from './ClusterSheet';
import { createLandmarkPin } from './landmarkPin';
import { LandmarkPreviewCard } from './LandmarkPreviewCard';
import { MapStatusPill } from './MapStatusPill';
import { MapToolbar } from './MapToolbar';
import { MarkersNotice } from './MarkersNotice';
import { computeClusterRegion, hasLeftArea, type SearchArea } from './regions';
import { getStoreLabel } from './storeLabel';
import { StorePreviewCard } from './StorePreviewCard';
import { useAreaLandmarks } from './useAreaLandmarks';
import { useMapCamera } from './useMapCamera';
import { useMapMarkers } from './useMapMarkers';
import { useSelection } from './useSelection';

/** Exactly one property is set. */
interface MapSelection {
  store?: Schemas['StoreMarker'];
  landmark?: Schemas['NearbyLandmark'];
}

interface StoreMapContentProps {
  MapView: ComponentType<MapViewProps>;
  searchQuery: StoreSearchQuery;
  header: ReactNode;
  banner: ReactNode;
}

export function StoreMapContent({ MapView, searchQuery, header, banner }: StoreMapContentProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { width: mapWidth } = useWindowDimensions();
  const devicePosition = useAppSelector(state => state.location.device.position);
  const { mapRef, region, setRegion, showSearchArea, revealPosition, searchVisibleArea, centerOnDevice } =
    useMapCamera(searchQuery);
  const markers = useMapMarkers(searchQuery, region);
  const landmarks = useAreaLandmarks(searchQuery);
  const recordVisit = useRecordVisit();
  const [selection, setSelection] = useSelection<MapSelection>(searchQuery);
  const [clusterArea, setClusterArea] = useState<SearchArea | null>(null);

  function selectStore(store: Schemas['StoreMarker']): void {
    setSelection({ store });
    revealPosition(store);
    recordVisit(store.id, 'mapTap');
  }

  function selectLandmark(landmark: Schemas['NearbyLandmark']): void {
    setSelection({ landmark });
    revealPosition(landmark);
  }

  function clearSelection(): void {
    setSelection(null);
  }

  function openCluster({ lat, lng, bounds, listRadius }: Schemas['ClusterMarker']): void {
    clearSelection();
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
    const { id, lat, lng, count, isCountExact } = cluster;
    const label = t(isCountExact ? 'stores.storeCount' : 'map.minimumStoreCount', { count });
    return { id, lat, lng, count, isCountExact, label, onPress: () => openCluster(cluster) };
  }

  const unselectedPins = markers.stores
    .filter(store => store.id !== selection?.store?.id)
    .map(store => createPin(store, store.isPromoted ? 'storePromoted' : 'store'));
  // The selected pin stays even if the server clusters its store for the next viewport.
  const storePins = selection?.store
    ? [...unselectedPins, createPin(selection.store, 'storeSelected')]
    : unselectedPins;
  const landmarkPins = landmarks.map(landmark =>
    createLandmarkPin(t, landmark, {
      isSelected: landmark.id === selection?.landmark?.id,
      onPress: () => selectLandmark(landmark),
    }),
  );
  const pins = [...landmarkPins, ...storePins];
  const fixedMarkers = devicePosition ? [...pins, devicePosition] : pins;
  const clusters = layOutClusters(markers.clusters.map(createCluster), fixedMarkers, region.lngDelta / mapWidth);

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        initialRegion={region}
        pins={pins}
        clusters={clusters}
        circle={{ center: searchQuery, radiusKm: searchQuery.radius }}
        showsUserLocation={devicePosition !== null}
        onPress={clearSelection}
        onRegionChange={setRegion}
      />
      {header}
      <View style={styles.overlay}>
        <MapStatusPill
          isLoading={markers.isLoading}
          canSearchArea={!selection && hasLeftArea(region, searchQuery)}
          canShowAll={markers.areResultsOutOfView}
          onSearchArea={searchVisibleArea}
          onShowAll={showSearchArea}
        />
        <View style={styles.footer}>
          {!(isNarrow && selection) && <MapToolbar onLocate={centerOnDevice} />}
          {!selection && banner}
          {!selection && <MarkersNotice markers={markers} />}
          {selection?.store && (
            <StorePreviewCard marker={selection.store} origin={searchQuery} onClose={clearSelection} />
          )}
          {selection?.landmark && (
            <LandmarkPreviewCard landmark={selection.landmark} origin={searchQuery} onClose={clearSelection} />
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
