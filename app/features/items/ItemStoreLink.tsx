import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StackRoutes } from '../../navigation/routes';
import type { Schemas } from '../../services/api/apiTypes';
import { Card, CardSummary } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Photo } from '../../ui/Photo';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';

function useIsOpenedFromStore(storeId: string): boolean {
  const previousRoute = useNavigationState(state => state.routes[state.index - 1]);
  return (
    previousRoute?.name === 'StoreDetail' && (previousRoute.params as StackRoutes['StoreDetail']).storeId === storeId
  );
}

/** Opens an item's store, or returns to it if it is the previous screen. */
export function ItemStoreLink({ store }: { store: Schemas['Item']['store'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOpenedFromStore = useIsOpenedFromStore(store.id);

  function openStore(): void {
    if (isOpenedFromStore) {
      navigation.goBack();
    } else {
      navigation.navigate('StoreDetail', { storeId: store.id });
    }
  }

  return (
    <Card onPress={openStore} style={styles.card}>
      <Photo url={store.thumbnailUrl} placeholderIcon="storefront-outline" style={styles.thumbnail} />
      <CardSummary style={styles.summary}>
        <Text variant="caption" color="textSecondary">
          {t('items.soldBy')}
        </Text>
        <Text variant="subtitle" numberOfLines={2}>
          {store.name}
        </Text>
      </CardSummary>
      <Icon name="chevron-right" size={24} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  thumbnail: { width: 52, height: 52, borderRadius: radii.control },
  summary: { flex: 1 },
});
