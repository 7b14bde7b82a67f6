import { useLayoutEffect, useState } from 'react';

import type { StackRoutes } from '../../../navigation/routes';
import { useAppStore } from '../../../state/hooks';
import { clearSearchFilters, updateSearchFilters } from '../../common/filters/searchFiltersSlice';

/**
 * Applies the route's filters, and on unmount restores every filter but the radius, because the Map shares them.
 * Returns `false` until they are applied, so that no request is sent without them.
 */
export function useScopedFilters({ category, startsWith }: StackRoutes['Search'] = {}): boolean {
  const store = useAppStore();
  const [isApplied, setIsApplied] = useState(false);

  useLayoutEffect(() => {
    const previousFilters = store.getState().searchFilters;
    if (startsWith === 'results') {
      store.dispatch(clearSearchFilters());
    }
    if (category) {
      store.dispatch(updateSearchFilters({ category }));
    }
    setIsApplied(true);

    return () => {
      const { radiusKm } = store.getState().searchFilters;
      store.dispatch(updateSearchFilters({ ...previousFilters, radiusKm }));
    };
  }, [store, category, startsWith]);

  return isApplied;
}
