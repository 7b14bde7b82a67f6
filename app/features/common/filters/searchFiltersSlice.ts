import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Category } from '../categories/categories';
import type { StoreAttribute } from '../categories/storeAttributes';
import { DEFAULT_RADIUS_KM } from '../location/radius';
import { endSession } from '../session/sessionSlices';
import { DEFAULT_FLAGS, type Flags, listActiveFlags } from './flagFilters';

interface SearchFilters extends Flags {
  radiusKm: number;
  category: Category | null;
  attributes: StoreAttribute[];
  /** A timestamp. It and `openNow` replace each other. */
  openAt: string | null;
}

const initialState: SearchFilters = {
  radiusKm: DEFAULT_RADIUS_KM,
  category: null,
  attributes: [],
  openAt: null,
  ...DEFAULT_FLAGS,
};

export const searchFiltersSlice = createSlice({
  name: 'searchFilters',
  initialState,
  reducers: {
    updateSearchFilters: (filters, { payload }: PayloadAction<Partial<SearchFilters>>) => ({
      ...filters,
      ...(payload.openNow && { openAt: null }),
      ...(payload.openAt && { openNow: false }),
      ...payload,
    }),
    /** Keeps `radiusKm`. */
    clearSearchFilters: ({ radiusKm }) => ({ ...initialState, radiusKm }),
  },
  extraReducers: builder => {
    builder.addCase(endSession, () => initialState);
  },
});

export const { updateSearchFilters, clearSearchFilters } = searchFiltersSlice.actions;

/** `radiusKm` always has a value, so it is not counted. */
export function countActiveFilters(filters: SearchFilters): number {
  return (
    listActiveFlags(filters).length +
    filters.attributes.length +
    [filters.category, filters.openAt].filter(Boolean).length
  );
}
