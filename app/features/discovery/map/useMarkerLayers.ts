import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import type { MapCluster, MapPin, MapRegion } from '../../../services/device/map/map';
import { useAppSelector } from '../../../state/hooks';
import { layOutMarkers } from './markerLayout';
import { createLandmarkPin } from './landmarkPin';
import { getStoreLabel } from './storeLabel';
import { type MarkerLayer, useClusterPins } from './useClusterPins';
import type { MapMarkers } from './useMapMarkers';

const EXACT_PIN_KINDS = { regular: 'store', promoted: 'storePromoted', selected: 'storeSelected' } as const;
const APPROXIMATE_PIN_KINDS = {
  regular: 'serviceArea',
  promoted: 'serviceAreaPromoted',
  selected: 'serviceAreaSelected',
} as const;

/** Exactly one property is set. */
export interface MapSelection {
  store?: Schemas['StoreMarker'];
  landmark?: Schemas['NearbyLandmark'];
}

interface MarkerLayerOptions {
  region: MapRegion;
  markers: MapMarkers;
  landmarks: Schemas['NearbyLandmark'][];
  selection: MapSelection | null;
  onStorePress: (store: Schemas['StoreMarker']) => void;
  onLandmarkPress: (landmark: Schemas['NearbyLandmark']) => void;
  onClusterPress: (cluster: Schemas['ClusterMarker']) => void;
  onZoomIn: (region: MapRegion) => void;
}

/** Merges the store layer and the landmark layer into the pins and clusters that a MapView draws. */
export function useMarkerLayers({
  region,
  markers,
  landmarks,
  selection,
  onStorePress,
  onLandmarkPress,
  onClusterPress,
  onZoomIn,
}: MarkerLayerOptions): MarkerLayer {
  const { t } = useTranslation();
  const { width: mapWidth } = useWindowDimensions();
  const devicePosition = useAppSelector(state => state.location.device.position);
  const clusterPins = useClusterPins(region, onZoomIn);

  function createPin(store: Schemas['StoreMarker'], variant: keyof typeof EXACT_PIN_KINDS): MapPin {
    const { id, lat, lng, serviceRadiusKm } = store;
    const kind = (serviceRadiusKm ? APPROXIMATE_PIN_KINDS : EXACT_PIN_KINDS)[variant];
    return { id, lat, lng, kind, label: getStoreLabel(t, store), onPress: () => onStorePress(store) };
  }

  function createCluster(cluster: Schemas['ClusterMarker']): MapCluster {
    const { id, lat, lng, count, isCountExact, hasPromotedStore } = cluster;
    const countLabel = t(isCountExact ? 'stores.storeCount' : 'map.minimumStoreCount', { count });
    const label = hasPromotedStore ? t('map.promotedCluster', { countLabel }) : countLabel;
    return { id, lat, lng, count, isCountExact, hasPromotedStore, label, onPress: () => onClusterPress(cluster) };
  }

  const unselectedPins = markers.stores
    .filter(store => store.id !== selection?.store?.id)
    .map(store => createPin(store, store.isPromoted ? 'promoted' : 'regular'));
  // The selected pin stays even if the server clusters its store for the next viewport.
  const storePins = selection?.store ? [...unselectedPins, createPin(selection.store, 'selected')] : unselectedPins;
  const landmarkPins = landmarks.map(landmark =>
    createLandmarkPin(t, landmark, {
      isSelected: landmark.id === selection?.landmark?.id,
      onPress: () => onLandmarkPress(landmark),
    }),
  );

  const landmarkLayer = clusterPins(landmarkPins);
  const storeLayer = markers.isClustered
    ? { pins: storePins, clusters: markers.clusters.map(createCluster) }
    : clusterPins(storePins);

  // Each group gives way to those before it. A store's pin never moves, and a cluster's position is approximate.
  const lngPerDp = region.lngDelta / mapWidth;
  const pins = [...layOutMarkers(landmarkLayer.pins, storeLayer.pins, lngPerDp), ...storeLayer.pins];
  const fixedMarkers = devicePosition ? [...pins, devicePosition] : pins;
  const landmarkClusters = layOutMarkers(landmarkLayer.clusters, fixedMarkers, lngPerDp);
  const storeClusters = layOutMarkers(storeLayer.clusters, [...fixedMarkers, ...landmarkClusters], lngPerDp);
  return { pins, clusters: [...landmarkClusters, ...storeClusters] };
}
