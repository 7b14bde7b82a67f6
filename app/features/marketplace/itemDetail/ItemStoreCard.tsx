import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackRoutes } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/apiTypes';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { useIsTextLarge } from '../../../ui/fontScale';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { ListingPhoto } from '../../common/categories/ListingPhoto';
import { OpenStatusLabel } from '../stores/OpenStatusLabel';
import { SourceCredit } from '../stores/SourceCredit';
import { StoreFacts } from '../stores/StoreFacts';
import { useMeasureDistance } from '../stores/useMeasureDistance';
import { useStoreContact } from '../stores/useStoreContact';

function useIsOpenedFromStore(storeId: string): boolean {
  const previousRoute = useNavigationState(state => state.routes[state.index - 1]);
  return (
    previousRoute?.name === 'StoreDetail' && (previousRoute.params as StackRoutes['StoreDetail']).storeId === storeId
  );
}

/** Opens an item's store, or returns to it if it is the previous screen. */
export function ItemStoreCard({ store }: { store: Schemas['Store'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const measureDistance = useMeasureDistance();
  const { location } = useStoreContact(store);
  const isTextLarge = useIsTextLarge();
  const isOpenedFromStore = useIsOpenedFromStore(store.id);

  function openStore(): void {
    if (isOpenedFromStore) {
      navigation.goBack();
    } else {
      navigation.navigate('StoreDetail', { storeId: store.id });
    }
  }

  return (
    <Card style={styles.card}>
      <PressableScale accessibilityHint={t('items.viewStore')} onPress={openStore} style={styles.row}>
        <ListingPhoto url={store.thumbnailUrl} category={store.category} size={56} />
        <View style={styles.summary}>
          <Text variant="subtitle" numberOfLines={2}>
            {store.name}
          </Text>
          <StoreFacts store={store} distanceKm={measureDistance(store)} />
          <OpenStatusLabel openStatus={store.openStatus} />
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </PressableScale>
      {location && (
        <View style={styles.addressRow}>
          <Icon name="map-marker-outline" size={20} color="textSecondary" />
          <View style={[styles.address, isTextLarge && styles.wideAddress]}>
            <Text>{store.address || t('items.storePosition')}</Text>
          </View>
          <Button
            label={t('common.directions')}
            icon="directions"
            variant="tonal"
            size="small"
            onPress={location.showDirections}
          />
        </View>
      )}
      <SourceCredit stores={[store]} hasGutter={false} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  // The padding leaves room for the button's hitSlop.
  addressRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  address: { flex: 1, alignItems: 'flex-start' },
  // Wraps the button onto its own line.
  wideAddress: { minWidth: '80%' },
});
