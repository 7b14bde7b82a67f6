import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/states/EmptyState';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { ItemRowCard } from '../items/ItemRowCard';
import { useStoreItems } from './useStoreItems';

export function ItemsSection({ store }: { store: Schemas['Store'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageItems = store.allowedActions.includes('manageItems');
  const itemsQuery = useStoreItems(store.id);

  return (
    <PaginatedList
      query={itemsQuery}
      renderItem={item => <ItemRowCard item={item} />}
      isCompact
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
