import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CardSummary } from './Card';
import type { IconName } from './Icon';
import { Photo } from './Photo';
import { radii, spacing } from './theme';
import { useIsNarrowLayout } from './useIsNarrowLayout';

/** The photo follows the height of the text up to this multiple of its width. */
const MAX_PHOTO_STRETCH = 1.7;

export function useRowThumbnailSize(): number {
  return useIsNarrowLayout() ? 84 : 110;
}

interface RowCardProps {
  photoUrl: string | null | undefined;
  placeholderIcon?: IconName;
  photoFallback?: ReactNode;
  /** Absolutely positioned over the photo. */
  photoOverlay?: ReactNode;
  /** Below the text. Buttons belong here, not in `children`. */
  footer?: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

export function RowCard({
  photoUrl,
  placeholderIcon,
  photoFallback,
  photoOverlay,
  footer,
  onPress,
  children,
}: RowCardProps): ReactElement {
  const thumbnailSize = useRowThumbnailSize();

  return (
    <Card onPress={onPress} style={styles.card}>
      <Photo
        url={photoUrl}
        placeholderIcon={placeholderIcon}
        fallback={photoFallback}
        style={[
          styles.photo,
          { width: thumbnailSize, minHeight: thumbnailSize, maxHeight: thumbnailSize * MAX_PHOTO_STRETCH },
        ]}
      >
        {photoOverlay}
      </Photo>
      <View style={styles.body}>
        <CardSummary style={styles.summary}>{children}</CardSummary>
        {footer}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
  photo: { borderRadius: radii.control },
  body: { flex: 1, justifyContent: 'center', gap: spacing.sm },
  summary: { gap: 2 },
});
