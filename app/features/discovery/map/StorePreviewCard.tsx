import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../i18n/errorMessages';
import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { useRowThumbnailSize } from '../../../ui/RowCard';
import { FILL_PHOTO_STYLE } from '../../../ui/StarTile';
import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { PatternTile } from '../../common/categories/PatternTile';
import { computeDistanceKm } from '../../common/location/geometry';
import { openDirections } from '../../common/location/openDirections';
import { HalalBadge } from '../../marketplace/stores/FactBadges';
import { OpenStatusLabel } from '../../marketplace/stores/OpenStatusLabel';
import { StoreFacts } from '../../marketplace/stores/StoreFacts';
import { useRecordVisit } from '../../marketplace/stores/useRecordVisit';
import { PreviewCard } from './PreviewCard';

interface StorePreviewCardProps {
  marker: Omit<Schemas['StoreMarker'], 'kind'>;
  origin: Coordinates;
  /** The `openAt` filter that `marker` matches. It replaces the current status. */
  openAt: string | undefined;
  match?: ReactNode;
  onClose: () => void;
}

/** The name and both actions come from `marker`, so they work before the store's details have loaded. */
export function StorePreviewCard({ marker, origin, openAt, match, onClose }: StorePreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const thumbnailSize = useRowThumbnailSize();
  const recordVisit = useRecordVisit();
  const { data: store, error } = useApiQuery('/stores/{id}', { path: { id: marker.id } });

  function openStoreDirections(): void {
    recordVisit(marker.id, 'directions');
    openDirections(marker);
  }

  return (
    <PreviewCard
      name={marker.name}
      photoUrl={store?.thumbnailUrl}
      placeholderIcon="storefront-outline"
      photoFallback={
        store?.category && <PatternTile category={store.category} size={thumbnailSize} style={FILL_PHOTO_STYLE} />
      }
      isPromoted={marker.isPromoted}
      match={match}
      openLabel={t('map.viewStore')}
      onOpen={() => navigation.navigate('StoreDetail', { storeId: marker.id })}
      onOpenDirections={marker.serviceRadiusKm ? undefined : openStoreDirections}
      onClose={onClose}
    >
      {store && <StoreFacts store={store} distanceKm={computeDistanceKm(origin, marker)} />}
      {store && (
        <View style={styles.statusRow}>
          {openAt ? (
            <Text variant="caption" weight="semiBold" color="success">
              {t('discovery.openAt', { time: formatDate(openAt, 'EEEE HH:mm') })}
            </Text>
          ) : (
            <OpenStatusLabel openStatus={store.openStatus} />
          )}
          <HalalBadge store={store} isCompact />
        </View>
      )}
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
    </PreviewCard>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  skeleton: { gap: 10, paddingVertical: spacing.xs },
});
