import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedApiQuery } from '../../../services/api/queries';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/states/EmptyState';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { NoResultsState } from './NoResultsState';

interface NoProductsStateProps {
  searchQuery: StoreSearchQuery;
  hasTextFilters: boolean;
  onShowStores: () => void;
}

/** Most stores list no products, so the text can still match stores. */
export function NoProductsState({ searchQuery, hasTextFilters, onShowStores }: NoProductsStateProps): ReactElement {
  const { t } = useTranslation();
  const { data: stores } = usePagedApiQuery('/stores', { query: searchQuery });
  const title = t('productSearch.noResultsTitle');

  if (!stores?.length) {
    return <NoResultsState searchQuery={searchQuery} title={title} hasTextFilters={hasTextFilters} />;
  }
  return (
    <EmptyState illustration="store" title={title} message={t('productSearch.storesHint')} isCompact>
      <Button label={t('productSearch.showStores')} icon="storefront-outline" onPress={onShowStores} />
    </EmptyState>
  );
}
