import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../../navigation/routes';
import { usePagedApiQuery } from '../../../services/api/queries';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states/EmptyState';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { useStoreName } from '../../marketplace/stores/useStoreName';
import { OwnItemCard } from './OwnItemCard';

export function ManageItemsScreen({ route, navigation }: StackScreenProps<'ManageItems'>): ReactElement {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const storeName = useStoreName(storeId);
  const itemsQuery = usePagedApiQuery('/stores/{id}/items', { path: { id: storeId } });

  return (
    <Screen
      title={t('itemManagement.title')}
      subtitle={storeName}
      footer={
        <Button
          label={t('itemManagement.add')}
          icon="plus"
          onPress={() => navigation.navigate('ItemForm', { storeId })}
        />
      }
    >
      <PaginatedList
        query={itemsQuery}
        renderItem={item => <OwnItemCard item={item} />}
        emptyState={
          <EmptyState
            illustration="basket"
            title={t('itemManagement.emptyTitle')}
            message={t('itemManagement.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
