import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { RowCard } from '../../ui/RowCard';
import { Text } from '../../ui/Text';
import { radii, shadows, spacing } from '../../ui/theme';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { useHardwareBackPress } from './useHardwareBackPress';

interface PreviewCardProps {
  name: string;
  photoUrl: string | null | undefined;
  badge: ReactNode;
  openLabel: string;
  onOpen: () => void;
  onOpenDirections: () => void;
  onClose: () => void;
  /** The facts below the name. */
  children: ReactNode;
}

/** The card of a selected pin or blip. */
export function PreviewCard({
  name,
  photoUrl,
  badge,
  openLabel,
  onOpen,
  onOpenDirections,
  onClose,
  children,
}: PreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  useHardwareBackPress(onClose);

  const closeButton = (
    <IconButton
      icon="close"
      label={t('map.closePreview')}
      variant="floating"
      size={28}
      onPress={onClose}
      style={styles.closeButton}
    />
  );
  const actions = (
    <View style={styles.actions}>
      <Button label={openLabel} size="small" onPress={onOpen} style={styles.action} />
      <Button
        label={t('common.directions')}
        icon={isNarrow ? undefined : 'directions'}
        variant="tonal"
        size="small"
        onPress={onOpenDirections}
        style={styles.action}
      />
    </View>
  );

  return (
    <View style={styles.card}>
      <RowCard photoUrl={photoUrl} photoOverlay={closeButton} footer={actions} onPress={onOpen}>
        <View style={styles.titleRow}>
          <Text variant="subtitle" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {badge}
        </View>
        {children}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, boxShadow: shadows.floating },
  closeButton: { position: 'absolute', start: spacing.sm, top: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  name: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: { flexGrow: 1, paddingHorizontal: 6 },
});
