import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Category } from '../categories/categories';
import { DEFAULT_RADIUS_KM } from '../location/radius';

interface SearchFilters {
  radiusKm: number;
  category: Category | null;
  hasOffer: boolean;
  openNow: boolean;
}

const initialState: SearchFilters = { radiusKm: DEFAULT_RADIUS_KM, category: null, hasOffer: false, openNow: false };

export const searchFiltersSlice = createSlice({
  name: 'searchFilters',
  initialState,
  reducers: {
    updateSearchFilters: (filters, { payload }: PayloadAction<Partial<SearchFilters>>) => ({ ...filters, ...payload }),
    /** Keeps `radiusKm`. */
    clearSearchFilters: ({ radiusKm }) => ({ ...initialState, radiusKm }),
  },
});

export const { updateSearchFilters, clearSearchFilters } = searchFiltersSlice.actions;

/** `radiusKm` always has a value, so it is not counted. */
export function countActiveFilters({ category, hasOffer, openNow }: SearchFilters): number {
  return [category !== null, hasOffer, openNow].filter(Boolean).length;
}
