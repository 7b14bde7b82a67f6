import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../../navigation/routes';
import { usePagedApiQuery } from '../../../services/api/queries';
import { Screen } from '../../../ui/Screen';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { SourceCredit } from '../../marketplace/stores/SourceCredit';
import { NoPromotionsState } from './NoPromotionsState';
import { PromotedItemCard } from './PromotedItemCard';

export function PromotedItemsScreen({ route }: StackScreenProps<'PromotedItems'>): ReactElement {
  const { t } = useTranslation();
  const itemsQuery = usePagedApiQuery('/promotions/items', { query: route.params.searchQuery });

  return (
    <Screen title={t('promotions.promotedItems')}>
      <PaginatedList
        query={itemsQuery}
        header={<SourceCredit stores={itemsQuery.data?.map(item => ({ source: item.storeSource }))} />}
        isCompact={false}
        renderItem={item => <PromotedItemCard item={item} />}
        emptyState={<NoPromotionsState />}
      />
    </Screen>
  );
}
