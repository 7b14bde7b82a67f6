import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Badge } from '../../../ui/Badge';
import { RowCard } from '../../../ui/RowCard';
import { FavoriteButton } from './FavoriteButton';
import { ListingTitle } from './ListingTitle';
import { OpenStatusLabel } from './OpenStatusLabel';
import { StoreFacts } from './StoreFacts';

interface StoreRowCardProps {
  store: Schemas['StoreSummary'] & { distanceKm?: number };
  footer?: ReactNode;
  /** Called in addition to opening the store. */
  onOpen?: () => void;
}

export function StoreRowCard({ store, footer, onOpen }: StoreRowCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openStore(): void {
    onOpen?.();
    navigation.navigate('StoreDetail', { storeId: store.id });
  }

  const photoOverlay = (
    <>
      {store.hasOffer && (
        <Badge label={t('stores.hasOffer')} tone="primaryFilled" icon="tag" style={styles.offerBadge} />
      )}
      <FavoriteButton storeId={store.id} variant="floating" size={30} style={styles.favoriteButton} />
    </>
  );

  return (
    <RowCard photoUrl={store.thumbnailUrl} photoOverlay={photoOverlay} footer={footer} onPress={openStore}>
      <ListingTitle title={store.name} isPromoted={store.isPromoted} />
      <StoreFacts store={store} distanceKm={store.distanceKm} />
      <OpenStatusLabel openStatus={store.openStatus} />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  offerBadge: { position: 'absolute', start: 6, bottom: 6 },
  favoriteButton: { position: 'absolute', end: 7, top: 7 },
});
