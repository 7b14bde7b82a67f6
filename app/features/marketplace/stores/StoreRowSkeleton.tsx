import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { spacing } from '../../../ui/theme';
import { useStorePhotoSize } from './StoreRowCard';

export function StoreRowSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const photoSize = useStorePhotoSize();

  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <SkeletonBlock width={photoSize} height={photoSize} />
          <View style={styles.lines}>
            <SkeletonBlock width="60%" height={14} />
            <SkeletonBlock width="80%" height={10} />
            <SkeletonBlock width="40%" height={10} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 10 },
  lines: { flex: 1, justifyContent: 'center', gap: spacing.sm },
});
