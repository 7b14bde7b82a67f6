import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { RowCard } from '../../../ui/RowCard';
import { radii, shadows, spacing } from '../../../ui/theme';
import { useIsExtraNarrowLayout, useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { ListingTitle } from '../../marketplace/stores/ListingTitle';
import { useHardwareBackPress } from './useHardwareBackPress';
import type { IconName } from '../../../ui/Icon';

interface PreviewCardProps {
  name: string;
  photoUrl: string | null | undefined;
  placeholderIcon: IconName;
  photoFallback?: ReactNode;
  isPromoted?: boolean;
  /** What the search found here, shown above the buttons. */
  match?: ReactNode;
  openLabel: string;
  onOpen: () => void;
  /** Absent for a place whose position is approximate. */
  onOpenDirections?: () => void;
  onClose: () => void;
  /** The facts below the name. */
  children: ReactNode;
}

/** The card of a selected pin or blip. */
export function PreviewCard({
  name,
  photoUrl,
  placeholderIcon,
  photoFallback,
  isPromoted = false,
  match,
  openLabel,
  onOpen,
  onOpenDirections,
  onClose,
  children,
}: PreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const isExtraNarrow = useIsExtraNarrowLayout();
  useHardwareBackPress(onClose);

  const closeButton = (
    <IconButton
      icon="close"
      label={t('map.closePreview')}
      variant={isExtraNarrow ? 'neutral' : 'floating'}
      size={28}
      onPress={onClose}
      style={!isExtraNarrow && styles.closeButton}
    />
  );
  const actions = (
    <View style={styles.actions}>
      {match && <View style={styles.match}>{match}</View>}
      <Button label={openLabel} size="small" onPress={onOpen} style={styles.action} />
      {onOpenDirections && (
        <Button
          label={t('common.directions')}
          icon={isNarrow ? undefined : 'directions'}
          variant="tonal"
          size="small"
          onPress={onOpenDirections}
          style={styles.action}
        />
      )}
    </View>
  );

  // With the photo, or with both the facts and a match, the card would cover the whole map.
  if (isExtraNarrow) {
    return (
      <View style={styles.card}>
        <Card style={styles.textCard}>
          <View style={styles.titleRow}>
            <View style={styles.summary}>
              <ListingTitle title={name} isPromoted={isPromoted} />
              {!match && children}
            </View>
            {closeButton}
          </View>
          {actions}
        </Card>
      </View>
    );
  }
  return (
    <View style={styles.card}>
      <RowCard
        photoUrl={photoUrl}
        placeholderIcon={placeholderIcon}
        photoFallback={photoFallback}
        photoOverlay={closeButton}
        footer={actions}
        onPress={onOpen}
      >
        <ListingTitle title={name} isPromoted={isPromoted} />
        {children}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, boxShadow: shadows.floating },
  textCard: { gap: spacing.sm, padding: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  summary: { flex: 1, gap: 2, paddingStart: spacing.xs },
  closeButton: { position: 'absolute', start: spacing.sm, top: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  match: { width: '100%' },
  action: { flexGrow: 1, paddingHorizontal: 6 },
});
