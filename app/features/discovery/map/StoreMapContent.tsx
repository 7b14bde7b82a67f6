import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import type { MapRegion, MapViewProps } from '../../../services/device/map/map';
import { useAppSelector } from '../../../state/hooks';
import { LimitedFontScale } from '../../../ui/fontScale';
import { spacing } from '../../../ui/theme';
import { useIsNarrowLayout, useIsExtraNarrowLayout } from '../../../ui/useIsNarrowLayout';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { useRecordVisit } from '../../marketplace/stores/useRecordVisit';
import { ATTRIBUTION_HEIGHT } from './attribution';
import { ClusterSheet } from './ClusterSheet';
import { LandmarkPreviewCard } from './LandmarkPreviewCard';
import { MapCredit } from './MapCredit';
import { MapStatusPill } from './MapStatusPill';
import { MapToolbar } from './MapToolbar';
import { MarkersNotice } from './MarkersNotice';
import { computeClusterRegion, hasLeftArea, type SearchArea } from './regions';
import { StorePreviewCard } from './StorePreviewCard';
import { useAreaLandmarks } from './useAreaLandmarks';
import { useMapCamera } from './useMapCamera';
import { type MapMarkers, useMapMarkers } from './useMapMarkers';
import { type MapSelection, useMarkerLayers } from './useMarkerLayers';
import { useSelection } from './useSelection';

/** The stores of a list that the caller has loaded. */
export interface StoreListing {
  markers: MapMarkers;
  /** Renders, in a store's preview, why it is listed. */
  renderMatch: (storeId: string) => ReactNode;
}

interface StoreMapContentProps {
  MapView: ComponentType<MapViewProps>;
  searchQuery: StoreSearchQuery;
  listing: StoreListing | undefined;
  header: ReactNode;
  banner: ReactNode;
}

export function StoreMapContent({ MapView, searchQuery, listing, header, banner }: StoreMapContentProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const isExtraNarrow = useIsExtraNarrowLayout();
  const devicePosition = useAppSelector(state => state.location.device.position);
  const { mapRef, region, setRegion, showSearchArea, revealPosition, searchVisibleArea, centerOnDevice } =
    useMapCamera(searchQuery);
  const markers = useMapMarkers(searchQuery, region, listing?.markers);
  const landmarks = useAreaLandmarks(searchQuery);
  const recordVisit = useRecordVisit();
  const [selection, setSelection] = useSelection<MapSelection>(searchQuery);
  const [clusterArea, setClusterArea] = useState<SearchArea | null>(null);

  // Above a preview, or above both the location banner and the empty state, the toolbar would reach the header.
  const hasTwoCards = devicePosition === null && markers.hasNoResults;
  const isToolbarHidden = (isNarrow && selection !== null) || (isExtraNarrow && hasTwoCards);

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

  function zoomToRegion(targetRegion: MapRegion): void {
    clearSelection();
    mapRef.current?.animateToRegion(targetRegion);
  }

  function openCluster({ lat, lng, bounds, listRadius }: Schemas['ClusterMarker']): void {
    if (listRadius === null) {
      zoomToRegion(computeClusterRegion(bounds));
    } else {
      clearSelection();
      setClusterArea({ lat, lng, radius: listRadius });
    }
  }

  const { pins, clusters } = useMarkerLayers({
    region,
    markers,
    landmarks,
    selection,
    onStorePress: selectStore,
    onLandmarkPress: selectLandmark,
    onClusterPress: openCluster,
    onZoomIn: zoomToRegion,
  });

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
      <LimitedFontScale>
        <View style={styles.overlay}>
          <MapStatusPill
            isLoading={markers.isLoading}
            canSearchArea={!selection && hasLeftArea(region, searchQuery)}
            canShowAll={markers.areResultsOutOfView}
            onSearchArea={searchVisibleArea}
            onShowAll={showSearchArea}
          />
          <View style={styles.footer}>
            {!isToolbarHidden && <MapToolbar onLocate={centerOnDevice} />}
            {!selection && banner}
            {!selection && <MarkersNotice markers={markers} searchQuery={searchQuery} />}
            {selection?.store && (
              <StorePreviewCard
                marker={selection.store}
                origin={searchQuery}
                openAt={searchQuery.openAt}
                match={listing?.renderMatch(selection.store.id)}
                onClose={clearSelection}
              />
            )}
            {selection?.landmark && (
              <LandmarkPreviewCard landmark={selection.landmark} origin={searchQuery} onClose={clearSelection} />
            )}
            {markers.hasOpenStreetMapData && <MapCredit />}
          </View>
        </View>
      </LimitedFontScale>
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
