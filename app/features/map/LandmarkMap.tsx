import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../services/api/apiTypes';
import { useApiQuery } from '../../services/api/queries';
import type { Coordinates } from '../../services/device/geolocation/geolocation';
import type { MapViewProps } from '../../services/device/map/map';
import { useAppSelector } from '../../state/hooks';
import { spacing } from '../../ui/theme';
import { ATTRIBUTION_HEIGHT } from './attribution';
import { createLandmarkPin } from './landmarkPin';
import { LandmarkPreviewCard } from './LandmarkPreviewCard';
import { computeCityRegion } from './regions';
import { MAX_LANDMARK_PIN_COUNT } from './useAreaLandmarks';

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
  const [center, setCenter] = useState<Coordinates | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const centerQuery = useApiQuery('/landmarks', center && { query: { ...center, limit: MAX_LANDMARK_PIN_COUNT } }, {
    keepsPreviousData: true,
  });
  const landmarks = centerQuery.data?.data ?? nearestLandmarks;
  const selectedLandmark = landmarks.find(landmark => landmark.id === selectedId);
  const pins = landmarks.map(landmark =>
    createLandmarkPin(t, landmark, {
      isSelected: landmark === selectedLandmark,
      onPress: () => setSelectedId(landmark.id),
    }),
  );

  return (
    <View style={styles.container}>
      <MapView
        initialRegion={computeCityRegion(nearestLandmarks[0] ?? origin, nearestLandmarks)}
        pins={pins}
        showsUserLocation={isDeviceLocated}
        onPress={() => setSelectedId(null)}
        onRegionChange={({ lat, lng }) => setCenter({ lat, lng })}
      />
      {selectedLandmark && (
        <View style={styles.preview}>
          <LandmarkPreviewCard landmark={selectedLandmark} origin={origin} onClose={() => setSelectedId(null)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  preview: { marginHorizontal: spacing.lg, marginBottom: ATTRIBUTION_HEIGHT },
});
