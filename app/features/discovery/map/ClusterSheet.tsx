import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { usePagedApiQuery } from '../../../services/api/queries';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/sheets/Sheet';
import { NextPageStatus } from '../../../ui/states/NextPageStatus';
import { QueryView } from '../../../ui/states/QueryView';
import { RowCardSkeleton } from '../../../ui/states/RowCardSkeleton';
import { Text } from '../../../ui/Text';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { NearbyStoreRow } from './NearbyStoreRow';
import type { SearchArea } from './regions';
import { useRecordVisit } from '../../marketplace/stores/useRecordVisit';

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
  const canShowMore = storesQuery.hasNextPage && !storesQuery.isFetching && !storesQuery.isFetchNextPageError;

  function handleOpen(storeId: string): void {
    recordVisit(storeId, 'mapTap');
    onClose();
  }

  function renderStores(stores: Schemas['NearbyStore'][]): ReactElement | ReactElement[] {
    if (stores.length === 0) {
      return <Text color="textSecondary">{t('common.notFoundTitle')}</Text>;
    }
    return stores.map(store => <NearbyStoreRow key={store.id} store={store} origin={searchQuery} onOpen={() => handleOpen(store.id)} />);
  }

  return (
    <Sheet isVisible title={t('map.clusterTitle')} onClose={onClose}>
      <QueryView query={storesQuery} skeleton={<RowCardSkeleton rowCount={2} />} isCompact>
        {renderStores}
      </QueryView>
      {canShowMore && <Button label={t('map.showMore')} variant="neutral" onPress={storesQuery.fetchNextPage} />}
      <NextPageStatus query={storesQuery} />
    </Sheet>
  );
}
