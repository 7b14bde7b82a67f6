import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedApiQuery } from '../../services/api/queries';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Screen } from '../../ui/Screen';
import { PaginatedList } from '../../ui/states/PaginatedList';
import { CategoryChip } from '../categories/CategoryChip';
import { updateSearchFilters } from '../discovery/searchFiltersSlice';
import { useSearchOrigin } from '../location/useSearchOrigin';
import { StoreRowCard } from '../stores/StoreRowCard';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const origin = useSearchOrigin();
  const filters = useAppSelector(state => state.searchFilters);
  const storesQuery = usePagedApiQuery(
    '/stores',
    origin && {
      query: { lat: origin.lat, lng: origin.lng, radius: filters.radiusKm, category: filters.category ?? undefined },
    },
  );

  return (
    <Screen
      title={t('common.appName')}
      isTabRoot
      headerActions={
        <CategoryChip category={filters.category} onChange={category => dispatch(updateSearchFilters({ category }))} />
      }
    >
      <PaginatedList query={storesQuery} renderItem={store => <StoreRowCard store={store} />} emptyState={null} />
    </Screen>
  );
}
