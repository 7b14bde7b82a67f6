import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../ui/Card';
import { ErrorState } from '../../../ui/states/ErrorState';
import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { radii, spacing } from '../../../ui/theme';

/** The loading and error states of a ClaimCard. */
export function ClaimCardPlaceholder({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  if (error) {
    return (
      <Card style={styles.card}>
        <ErrorState error={error} onRetry={onRetry} isCompact />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width={56} height={56} borderRadius={radii.pill} />
        <SkeletonBlock width="60%" height={24} />
        <SkeletonBlock height={80} />
        <SkeletonBlock width="30%" height={14} />
        <SkeletonBlock height={60} />
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl, borderRadius: radii.sheet },
  skeleton: { alignItems: 'center', gap: spacing.xl, paddingHorizontal: spacing.xl },
});
