import { type ComponentType, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery, MAX_PAGE_SIZE } from '../../../services/api/queries';
import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import type { MapHandle, MapRegion, MapViewProps } from '../../../services/device/map/map';
import { useAppSelector } from '../../../state/hooks';
import { LimitedFontScale } from '../../../ui/fontScale';
import { spacing } from '../../../ui/theme';
import { ATTRIBUTION_HEIGHT } from '../../discovery/map/attribution';
import { createLandmarkPin } from '../../discovery/map/landmarkPin';
import { LandmarkPreviewCard } from '../../discovery/map/LandmarkPreviewCard';
import { computeCityRegion } from '../../discovery/map/regions';
import { useClusterPins } from '../../discovery/map/useClusterPins';

interface LandmarkMapProps {
  MapView: ComponentType<MapViewProps>;
  origin: Coordinates;
  /** Ordered by distance from `origin`. */
  nearestLandmarks: Schemas['NearbyLandmark'][];
}

/** Starts on the city of the nearest landmark, and loads the landmarks of wherever the user pans. */
export function LandmarkMap({ MapView, origin, nearestLandmarks }: LandmarkMapProps): ReactElement {
  const { t } = useTranslation();
  const isDeviceLocated = useAppSelector(state => state.location.device.status === 'located');
  const mapRef = useRef<MapHandle>(null);
  const initialRegion = computeCityRegion(nearestLandmarks[0] ?? origin, nearestLandmarks);
  const [visibleRegion, setVisibleRegion] = useState<MapRegion | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const clusterPins = useClusterPins(visibleRegion ?? initialRegion, clusterRegion => {
    setSelectedId(null);
    mapRef.current?.animateToRegion(clusterRegion);
  });
  const centerQuery = useApiQuery(
    '/landmarks',
    visibleRegion && { query: { lat: visibleRegion.lat, lng: visibleRegion.lng, limit: MAX_PAGE_SIZE } },
    { keepsPreviousData: true },
  );
  const landmarks = centerQuery.data?.data ?? nearestLandmarks;
  const selectedLandmark = landmarks.find(landmark => landmark.id === selectedId);
  const { pins, clusters } = clusterPins(
    landmarks.map(landmark =>
      createLandmarkPin(t, landmark, {
        isSelected: landmark === selectedLandmark,
        onPress: () => setSelectedId(landmark.id),
      }),
    ),
  );

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        initialRegion={initialRegion}
        pins={pins}
        clusters={clusters}
        showsUserLocation={isDeviceLocated}
        onPress={() => setSelectedId(null)}
        onRegionChange={setVisibleRegion}
      />
      {selectedLandmark && (
        <View style={styles.preview}>
          <LimitedFontScale>
            <LandmarkPreviewCard landmark={selectedLandmark} origin={origin} onClose={() => setSelectedId(null)} />
          </LimitedFontScale>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  preview: { marginHorizontal: spacing.lg, marginBottom: ATTRIBUTION_HEIGHT },
});
