import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../../navigation/routes';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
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
  const openImport = (): void => navigation.navigate('ItemImport', { storeId });

  return (
    <Screen
      title={t('itemManagement.title')}
      subtitle={storeName}
      headerActions={
        <>
          <IconButton icon="file-swap-outline" label={t('itemImport.title')} onPress={openImport} />
          <CatalogueMenu storeId={storeId} />
        </>
      }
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
          >
            <Button label={t('itemImport.entry')} icon="file-upload-outline" variant="tonal" onPress={openImport} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
