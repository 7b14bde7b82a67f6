import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { radii, spacing } from '../../../ui/theme';

interface ReviewsSkeletonProps {
  rowCount?: number;
  hasSummary?: boolean;
}

export function ReviewsSkeleton({ rowCount = 3, hasSummary }: ReviewsSkeletonProps): ReactElement {
  return (
    <Skeleton style={styles.list}>
      {hasSummary && <SkeletonBlock height={140} borderRadius={radii.card} />}
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.review}>
          <View style={styles.author}>
            <SkeletonBlock width={40} height={40} borderRadius={radii.pill} />
            <SkeletonBlock width="40%" height={14} />
          </View>
          <SkeletonBlock height={10} />
          <SkeletonBlock width="65%" height={10} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xxl, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  review: { gap: spacing.md },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
