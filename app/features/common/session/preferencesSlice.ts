import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_LANGUAGE, type Language } from '../../../i18n/language';
import type { ColorScheme } from '../../../ui/theme';

/** Settings of this device, which visitors have too. */
export interface Preferences {
  language: Language;
  theme: ColorScheme | 'system';
  /** The profile city, as an id in cities.json. */
  cityId: string | null;
  tutorialSeen: boolean;
  locationAsked: boolean;
}

const initialState: Preferences = {
  language: DEFAULT_LANGUAGE,
  theme: 'system',
  cityId: null,
  tutorialSeen: false,
  locationAsked: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (preferences, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...payload,
    }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;
