import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../services/api/apiTypes';
import { Badge } from '../../ui/Badge';
import { RowCard } from '../../ui/RowCard';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { LandmarkFacts } from './LandmarkFacts';

export function LandmarkRowCard({ landmark }: { landmark: Schemas['NearbyLandmark'] }): ReactElement {
  const { t } = useTranslation();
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
      <Badge
        label={t('landmarks.arabicGuide')}
        icon="book-open-page-variant-outline"
        tone="landmark"
        style={styles.badge}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
