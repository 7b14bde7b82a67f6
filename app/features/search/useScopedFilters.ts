import { useLayoutEffect, useState } from 'react';

import { useAppStore } from '../../state/hooks';
import type { Category } from '../categories/categories';
import { updateSearchFilters } from '../discovery/searchFiltersSlice';

/**
 * Applies `initialCategory`, and on unmount restores every filter but the radius, because the Map shares them.
 * Returns `false` until the category is applied, so that no request is sent without it.
 */
export function useScopedFilters(initialCategory: Category | undefined): boolean {
  const store = useAppStore();
  const [isApplied, setIsApplied] = useState(false);

  useLayoutEffect(() => {
    const { category, hasOffer, openNow } = store.getState().searchFilters;
    store.dispatch(updateSearchFilters({ category: initialCategory ?? category }));
    setIsApplied(true);

    return () => {
      store.dispatch(updateSearchFilters({ category, hasOffer, openNow }));
    };
  }, [store, initialCategory]);

  return isApplied;
}
