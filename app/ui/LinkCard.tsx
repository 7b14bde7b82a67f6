import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardSummary } from './Card';
import { Icon, type IconName } from './Icon';
import { Photo } from './Photo';
import { radii, spacing } from './theme';

interface LinkCardProps {
  photoUrl: string | null;
  placeholderIcon: IconName;
  onPress: () => void;
  children: ReactNode;
}

/** A low card that leads from a detail screen to a related one. */
export function LinkCard({ photoUrl, placeholderIcon, onPress, children }: LinkCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Photo url={photoUrl} placeholderIcon={placeholderIcon} style={styles.photo} />
      <CardSummary style={styles.summary}>{children}</CardSummary>
      <Icon name="chevron-right" size={24} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  photo: { width: 52, height: 52, borderRadius: radii.control },
  summary: { flex: 1 },
});
