import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../ui/Card';
import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { spacing } from '../../../ui/theme';
import { THUMBNAIL_SIZE } from './NotificationThumbnail';

const ROW_COUNT = 5;

export function InboxSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.list}>
      <SkeletonBlock width={64} height={20} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
          <View style={styles.lines}>
            <SkeletonBlock width="70%" height={14} />
            <SkeletonBlock width="90%" height={12} />
            <SkeletonBlock width="30%" height={12} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.md, paddingVertical: spacing.xs },
});
