import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Card, CardSummary } from '../../../ui/Card';
import { useCardWidth } from '../../../ui/HorizontalRow';
import { Photo } from '../../../ui/Photo';
import { SkeletonBlock } from '../../../ui/states/Skeleton';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { GuideBadge } from '../../discovery/landmarkCards/GuideBadge';
import { LandmarkFacts } from '../../discovery/landmarkCards/LandmarkFacts';

const BASE_CARD_WIDTH = 224;
const PHOTO_HEIGHT = 164;

/** A landmark in a HorizontalRow. */
export function LandmarkCard({
  landmark,
}: {
  landmark: Schemas['Landmark'] | Schemas['NearbyLandmark'];
}): ReactElement {
  const navigation = useNavigation();
  const width = useCardWidth(BASE_CARD_WIDTH);

  return (
    <Card onPress={() => navigation.navigate('LandmarkDetail', { landmarkId: landmark.id })} style={{ width }}>
      <Photo url={landmark.thumbnailUrl} placeholderIcon="bank-outline" style={styles.photo}>
        <GuideBadge isArabic={landmark.isGuideArabic} style={styles.badge} />
      </Photo>
      <CardSummary style={styles.summary}>
        <Text variant="subtitle" numberOfLines={1}>
          {landmark.name}
        </Text>
        <LandmarkFacts landmark={landmark} />
      </CardSummary>
    </Card>
  );
}

export function LandmarkCardSkeleton(): ReactElement {
  const width = useCardWidth(BASE_CARD_WIDTH);

  return (
    <Card style={{ width }}>
      <SkeletonBlock height={PHOTO_HEIGHT} borderRadius={0} />
      <View style={styles.skeletonLines}>
        <SkeletonBlock width="70%" height={16} />
        <SkeletonBlock width="45%" height={12} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: PHOTO_HEIGHT },
  badge: { position: 'absolute', start: spacing.sm, top: spacing.sm },
  summary: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: 10 },
  skeletonLines: { gap: spacing.md, padding: spacing.md },
});
