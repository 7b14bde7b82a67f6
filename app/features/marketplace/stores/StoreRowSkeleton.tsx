import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { spacing } from '../../../ui/theme';
import { useStorePhotoSize } from './StoreRowCard';

interface StoreRowSkeletonProps {
  rowCount?: number;
  /** False inside a container that has its own padding. */
  hasGutter?: boolean;
}

export function StoreRowSkeleton({ rowCount = 6, hasGutter = true }: StoreRowSkeletonProps): ReactElement {
  const photoSize = useStorePhotoSize();

  return (
    <Skeleton style={hasGutter && styles.gutter}>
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
  gutter: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 10 },
  lines: { flex: 1, justifyContent: 'center', gap: spacing.sm },
});
