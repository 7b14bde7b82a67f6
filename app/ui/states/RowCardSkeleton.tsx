import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../Card';
import { useRowThumbnailSize } from '../RowCard';
import { spacing } from '../theme';
import { Skeleton, SkeletonBlock } from './Skeleton';

export function RowCardSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const thumbnailSize = useRowThumbnailSize();

  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Card key={rowIndex} style={styles.card}>
          <SkeletonBlock width={thumbnailSize} height={thumbnailSize} />
          <View style={styles.lines}>
            <SkeletonBlock width="70%" height={16} />
            <SkeletonBlock width="90%" height={10} />
            <SkeletonBlock width="55%" height={10} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
  lines: { flex: 1, justifyContent: 'center', gap: spacing.md },
});
