import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/states/EmptyState';
import { CatalogueList } from '../items/CatalogueList';
import { useStoreOffers } from '../offers/useStoreOffers';
import { StoreItemRow } from './StoreItemRow';

export function ItemsSection({ store }: { store: Schemas['Store'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageItems = store.allowedActions.includes('manageItems');
  const offers = useStoreOffers(store.id).data;

  return (
    <CatalogueList
      storeId={store.id}
      renderItem={item => <StoreItemRow item={item} offer={offers?.find(offer => offer.itemId === item.id)} />}
      emptyState={
        <EmptyState
          illustration="basket"
          title={t('storeDetail.noItemsTitle')}
          message={t(canManageItems ? 'storeDetail.noItemsOwnerMessage' : 'storeDetail.noItemsMessage')}
          isCompact
        >
          {canManageItems && (
            <Button
              label={t('storeDetail.addItem')}
              icon="plus"
              variant="tonal"
              onPress={() => navigation.navigate('ItemForm', { storeId: store.id })}
            />
          )}
        </EmptyState>
      }
    />
  );
}
