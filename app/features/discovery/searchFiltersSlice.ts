import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Category } from '../categories/categories';
import { DEFAULT_RADIUS_KM } from '../location/radius';

export interface SearchFilters {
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
  },
});

export const { updateSearchFilters } = searchFiltersSlice.actions;
