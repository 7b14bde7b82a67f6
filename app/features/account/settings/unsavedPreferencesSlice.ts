import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Preferences, updatePreferences } from '../../common/session/preferencesSlice';
import { endSession, startSession } from '../../common/session/sessionSlices';

export type UnsavedPreferences = Partial<Pick<Preferences, 'language' | 'cityId'>>;

const initialState: UnsavedPreferences = {};

/** The user's changes that the profile does not have yet. It is persisted, so that an offline change is sent later. */
export const unsavedPreferencesSlice = createSlice({
  name: 'unsavedPreferences',
  initialState,
  reducers: {
    /** A field that changed again during the request stays unsaved. */
    markPreferencesSaved: ({ language, cityId }, { payload }: PayloadAction<UnsavedPreferences>) => ({
      language: language === payload.language ? undefined : language,
      cityId: cityId === payload.cityId ? undefined : cityId,
    }),
  },
  extraReducers: builder => {
    builder
      .addCase(updatePreferences, ({ language, cityId }, { payload }) => ({
        language: payload.language ?? language,
        cityId: payload.cityId ?? cityId,
      }))
      .addCase(startSession, () => initialState)
      .addCase(endSession, () => initialState);
  },
});

export const { markPreferencesSaved } = unsavedPreferencesSlice.actions;
