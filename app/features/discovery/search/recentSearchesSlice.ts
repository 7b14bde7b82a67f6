import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { endSession } from '../../common/session/sessionSlices';

const MAX_RECENT_SEARCH_COUNT = 6;

/** Newest first. */
export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: [] as string[],
  reducers: {
    addRecentSearch(searches, { payload }: PayloadAction<string>) {
      const searchText = payload.trim().replace(/\s+/g, ' ');
      if (searchText === '') {
        return searches;
      }
      const otherSearches = searches.filter(search => search.toLowerCase() !== searchText.toLowerCase());
      return [searchText, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    removeRecentSearch: (searches, { payload }: PayloadAction<string>) => searches.filter(search => search !== payload),
    clearRecentSearches: () => [],
  },
  extraReducers: builder => {
    builder.addCase(endSession, () => []);
  },
});

export const { addRecentSearch, removeRecentSearch, clearRecentSearches } = recentSearchesSlice.actions;
