import { useLayoutEffect, useState } from 'react';

import type { StackRoutes } from '../../../navigation/routes';
import { useAppStore } from '../../../state/hooks';
import { clearSearchFilters, updateSearchFilters } from '../../common/filters/searchFiltersSlice';

/**
 * Unless Search was opened from the Map, starts with the route's filters alone, and on unmount gives the Map its own
 * back, except for the radius. Returns `false` until they are applied, so that no request is sent without them.
 */
export function useScopedFilters({ category, mapMode }: StackRoutes['Search'] = {}): boolean {
  const store = useAppStore();
  const [isApplied, setIsApplied] = useState(false);
  const sharesMapFilters = mapMode !== undefined;

  useLayoutEffect(() => {
    if (sharesMapFilters) {
      return undefined;
    }
    const previousFilters = store.getState().searchFilters;
    store.dispatch(clearSearchFilters());
    if (category) {
      store.dispatch(updateSearchFilters({ category }));
    }
    setIsApplied(true);

    return () => {
      const { radiusKm } = store.getState().searchFilters;
      store.dispatch(updateSearchFilters({ ...previousFilters, radiusKm }));
    };
  }, [store, category, sharesMapFilters]);

  return sharesMapFilters || isApplied;
}
