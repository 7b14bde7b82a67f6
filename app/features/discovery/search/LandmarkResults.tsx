import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { LandmarkRowCard } from '../landmarkCards/LandmarkRowCard';

const MAX_LANDMARK_COUNT = 3;

type Landmarks = Schemas['NearbyLandmark'][];

/** The nearest landmarks that the text names. Those outside the radius count only when no store matches. */
export function useMatchingLandmarks(query: StoreSearchQuery | null, hasNoStores: boolean): Landmarks {
  const input = query?.q ? { query: { lat: query.lat, lng: query.lng, q: query.q, limit: MAX_LANDMARK_COUNT } } : null;
  const landmarks = useApiQuery('/landmarks', input).data?.data ?? [];
  return landmarks.filter(landmark => hasNoStores || landmark.distanceKm <= (query?.radius ?? 0));
}

export function LandmarkResults({ landmarks }: { landmarks: Landmarks }): ReactElement | null {
  const { t } = useTranslation();

  if (landmarks.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Text role="heading" variant="title">
        {t('landmarks.title')}
      </Text>
      {landmarks.map(landmark => (
        <LandmarkRowCard key={landmark.id} landmark={landmark} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
