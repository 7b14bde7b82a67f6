import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { usePagedApiQuery } from '../../../services/api/queries';
import { Sheet } from '../../../ui/sheets/Sheet';
import { QueryView } from '../../../ui/states/QueryView';
import { ShowMoreButton } from '../../../ui/states/ShowMoreButton';
import { Text } from '../../../ui/Text';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { SourceCredit } from '../../marketplace/stores/SourceCredit';
import { StoreRowSkeleton } from '../../marketplace/stores/StoreRowSkeleton';
import { useRecordVisit } from '../../marketplace/stores/useRecordVisit';
import { NearbyStoreRow } from './NearbyStoreRow';
import type { SearchArea } from './regions';

interface ClusterSheetProps {
  clusterArea: SearchArea;
  searchQuery: StoreSearchQuery;
  onClose: () => void;
}

/** Lists the stores of a cluster that no zoom level separates. */
export function ClusterSheet({ clusterArea, searchQuery, onClose }: ClusterSheetProps): ReactElement {
  const { t } = useTranslation();
  const storesQuery = usePagedApiQuery('/stores', { query: { ...searchQuery, ...clusterArea } });
  const recordVisit = useRecordVisit();
  const isApproximate = storesQuery.data?.some(store => store.serviceRadiusKm);

  function handleOpen(storeId: string): void {
    recordVisit(storeId, 'mapTap');
    onClose();
  }

  function renderStores(stores: Schemas['NearbyStore'][]): ReactElement {
    if (stores.length === 0) {
      return <Text color="textSecondary">{t('common.notFoundTitle')}</Text>;
    }
    return (
      <View>
        <SourceCredit stores={stores} hasGutter={false} />
        {stores.map(store => (
          <NearbyStoreRow key={store.id} store={store} origin={searchQuery} onOpen={() => handleOpen(store.id)} />
        ))}
      </View>
    );
  }

  return (
    <Sheet isVisible title={t(isApproximate ? 'map.areaClusterTitle' : 'map.clusterTitle')} onClose={onClose}>
      <QueryView query={storesQuery} skeleton={<StoreRowSkeleton rowCount={2} hasGutter={false} />} isCompact>
        {renderStores}
      </QueryView>
      <ShowMoreButton query={storesQuery} />
    </Sheet>
  );
}
