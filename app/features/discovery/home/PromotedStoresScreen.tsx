import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedApiQuery } from '../../../services/api/queries';
import { Screen } from '../../../ui/Screen';
import { useSearchArea } from '../../common/filters/useSearchArea';
import { NoOriginView } from '../../common/location/NoOriginView';
import { StoreList } from '../../marketplace/stores/StoreList';
import { NoPromotionsState } from '../search/NoPromotionsState';

export function PromotedStoresScreen(): ReactElement {
  const { t } = useTranslation();
  const area = useSearchArea();
  const storesQuery = usePagedApiQuery('/stores', area && { query: { ...area, promoted: true } });

  return (
    <Screen title={t('home.promotedStores')}>
      {area ? <StoreList query={storesQuery} emptyState={<NoPromotionsState />} /> : <NoOriginView />}
    </Screen>
  );
}
