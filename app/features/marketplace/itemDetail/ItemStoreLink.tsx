import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackRoutes } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/apiTypes';
import { LinkCard } from '../../../ui/LinkCard';
import { Text } from '../../../ui/Text';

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
    <LinkCard photoUrl={store.thumbnailUrl} placeholderIcon="storefront-outline" onPress={openStore}>
      <Text variant="subtitle" numberOfLines={2}>
        {store.name}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('items.viewStore')}
      </Text>
    </LinkCard>
  );
}
