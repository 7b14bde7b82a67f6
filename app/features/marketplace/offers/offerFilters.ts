import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import type { Category } from '../../common/categories/categories';
import { updateSearchFilters } from '../../common/filters/searchFiltersSlice';

export const OFFER_TYPE_FILTERS = ['all', 'free', 'reduced'] as const;

interface OfferFilters {
  type: (typeof OFFER_TYPE_FILTERS)[number];
  category: Category | null;
  radiusKm: number;
}

export const DEFAULT_OFFER_FILTERS: Omit<OfferFilters, 'radiusKm'> = { type: 'all', category: null };

export interface OfferFiltersProps {
  filters: OfferFilters;
  onChange: (filters: OfferFilters) => void;
}

/** The radius is shared with Home and the Map. The other filters belong to the Offers tab. */
export function useOfferFilters(): [OfferFilters, (filters: OfferFilters) => void] {
  const dispatch = useAppDispatch();
  const radiusKm = useAppSelector(state => state.searchFilters.radiusKm);
  const [tabFilters, setTabFilters] = useState(DEFAULT_OFFER_FILTERS);

  function setFilters(filters: OfferFilters): void {
    dispatch(updateSearchFilters({ radiusKm: filters.radiusKm }));
    setTabFilters({ type: filters.type, category: filters.category });
  }

  return [{ ...tabFilters, radiusKm }, setFilters];
}
