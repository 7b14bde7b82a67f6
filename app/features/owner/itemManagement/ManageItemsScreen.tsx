import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../../navigation/routes';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states/EmptyState';
import { CatalogueList } from '../../marketplace/items/CatalogueList';
import { useStoreName } from '../../marketplace/stores/useStoreName';
import { CatalogueMenu } from './CatalogueMenu';
import { OwnItemRow } from './OwnItemRow';

export function ManageItemsScreen({ route, navigation }: StackScreenProps<'ManageItems'>): ReactElement {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const storeName = useStoreName(storeId);

  return (
    <Screen
      title={t('itemManagement.title')}
      subtitle={storeName}
      headerActions={<CatalogueMenu storeId={storeId} />}
      footer={
        <Button
          label={t('itemManagement.add')}
          icon="plus"
          onPress={() => navigation.navigate('ItemForm', { storeId })}
        />
      }
    >
      <CatalogueList
        storeId={storeId}
        renderItem={item => <OwnItemRow item={item} />}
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
