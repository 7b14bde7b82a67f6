import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_LANGUAGE, type Language } from '../../../i18n/language';
import type { ColorScheme } from '../../../ui/theme';
import { endSession, startSession } from './sessionSlices';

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
    /** A change that the user made. A member's `language` and `cityId` are then saved to the profile. */
    updatePreferences: (preferences, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...payload,
    }),
    /** Values that come from the profile, and are therefore not saved to it. */
    adoptPreferences: (preferences, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...payload,
    }),
  },
  extraReducers: builder => {
    builder
      .addCase(startSession, (preferences, { payload }) => ({ ...preferences, language: payload.user.language }))
      // `language` stays, because the person who holds the device may read no other.
      .addCase(endSession, preferences => ({ ...preferences, cityId: null }));
  },
});

export const { updatePreferences, adoptPreferences } = preferencesSlice.actions;
