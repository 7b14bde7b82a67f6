import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HorizontalRow } from '../../../ui/HorizontalRow';
import { SectionHeader } from '../../../ui/SectionHeader';
import { QueryView } from '../../../ui/states/QueryView';
import { Skeleton } from '../../../ui/states/Skeleton';
import { spacing } from '../../../ui/theme';
import { NoOriginState } from '../../common/location/NoOriginState';
import { useSearchOrigin } from '../../common/location/useSearchOrigin';
import { LandmarkCard, LandmarkCardSkeleton } from './LandmarkCard';
import { areLandmarksDistant, useNearestLandmarks } from './useNearestLandmarks';

const MAX_CARD_COUNT = 6;

/** Renders nothing when there are no landmarks. */
export function NearestLandmarksSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const origin = useSearchOrigin();
  const landmarksQuery = useNearestLandmarks();
  const isDistant = areLandmarksDistant(landmarksQuery.data ?? []);

  if (!origin) {
    return <NoOriginState isCompact />;
  }
  if (landmarksQuery.data?.length === 0) {
    return null;
  }

  const skeleton = (
    <Skeleton>
      <HorizontalRow>
        <LandmarkCardSkeleton />
        <LandmarkCardSkeleton />
      </HorizontalRow>
    </Skeleton>
  );
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t(isDistant ? 'landmarks.otherCities' : 'landmarks.worthVisiting')}
        onSeeAll={() => navigation.navigate('Landmarks')}
      />
      <QueryView query={landmarksQuery} skeleton={skeleton} isCompact>
        {landmarks => (
          <HorizontalRow key={origin.city?.id}>
            {landmarks.slice(0, MAX_CARD_COUNT).map(landmark => (
              <LandmarkCard key={landmark.id} landmark={landmark} />
            ))}
          </HorizontalRow>
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
