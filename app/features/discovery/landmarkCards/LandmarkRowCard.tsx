import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { RowCard } from '../../../ui/RowCard';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { GuideBadge } from './GuideBadge';
import { LandmarkFacts } from './LandmarkFacts';

export function LandmarkRowCard({ landmark }: { landmark: Schemas['NearbyLandmark'] }): ReactElement {
  const navigation = useNavigation();

  return (
    <RowCard
      photoUrl={landmark.thumbnailUrl}
      placeholderIcon="bank-outline"
      onPress={() => navigation.navigate('LandmarkDetail', { landmarkId: landmark.id })}
    >
      <Text variant="subtitle" numberOfLines={2}>
        {landmark.name}
      </Text>
      <LandmarkFacts landmark={landmark} />
      <GuideBadge isArabic={landmark.isGuideArabic} style={styles.badge} />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
