import { createSlice } from '@reduxjs/toolkit';

export const recentSearchesSlice = createSlice({ name: 'recentSearches', initialState: [] as string[], reducers: {} });
