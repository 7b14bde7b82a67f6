import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../i18n/errorMessages';
import type { Schemas } from '../../services/api/apiTypes';
import { useApiQuery } from '../../services/api/queries';
import type { Coordinates } from '../../services/device/geolocation/geolocation';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { RowCard } from '../../ui/RowCard';
import { Skeleton, SkeletonBlock } from '../../ui/states/Skeleton';
import { Text } from '../../ui/Text';
import { radii, shadows, spacing } from '../../ui/theme';
import { computeDistanceKm } from '../location/geometry';
import { openDirections } from '../location/openDirections';
import { OpenStatusLabel } from '../stores/OpenStatusLabel';
import { PromotedBadge } from '../stores/PromotedBadge';
import { StoreFacts } from '../stores/StoreFacts';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface StorePreviewCardProps {
  marker: Omit<Schemas['StoreMarker'], 'kind'>;
  origin: Coordinates;
  onClose: () => void;
}

/** The name and both actions come from `marker`, so they work before the store's details have loaded. */
export function StorePreviewCard({ marker, origin, onClose }: StorePreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const { data: store, error } = useApiQuery('/stores/{id}', { path: { id: marker.id } });

  function openStore(): void {
    navigation.navigate('StoreDetail', { storeId: marker.id });
  }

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
      <Button label={t('map.viewStore')} size="small" onPress={openStore} style={styles.action} />
      <Button
        label={t('common.directions')}
        icon={isNarrow ? undefined : 'directions'}
        variant="tonal"
        size="small"
        onPress={() => openDirections(marker)}
        style={styles.action}
      />
    </View>
  );

  return (
    <View style={styles.card}>
      <RowCard photoUrl={store?.thumbnailUrl} photoOverlay={closeButton} footer={actions} onPress={openStore}>
        <View style={styles.titleRow}>
          <Text variant="subtitle" numberOfLines={2} style={styles.name}>
            {marker.name}
          </Text>
          {marker.isPromoted && <PromotedBadge />}
        </View>
        {store && <StoreFacts store={store} distanceKm={computeDistanceKm(origin, marker)} />}
        {store && <OpenStatusLabel openStatus={store.openStatus} />}
        {!store && error && (
          <Text variant="caption" color="textSecondary">
            {getErrorMessage(error)}
          </Text>
        )}
        {!store && !error && (
          <Skeleton style={styles.skeleton}>
            <SkeletonBlock width="80%" height={10} />
            <SkeletonBlock width="50%" height={10} />
          </Skeleton>
        )}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, boxShadow: shadows.floating },
  closeButton: { position: 'absolute', start: spacing.sm, top: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  name: { flex: 1 },
  skeleton: { gap: 10, paddingVertical: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: { flexGrow: 1, paddingHorizontal: 6 },
});
