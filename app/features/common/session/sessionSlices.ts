import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Schemas } from '../../../services/api/apiTypes';

export type User = Schemas['User'];

export const startSession = createAction<Schemas['Session']>('session/startSession');
/** Continues the stored user's session at a launch. The payload is the bearer token. */
export const resumeSession = createAction<string>('session/resumeSession');
export const endSession = createAction('session/endSession');

export const currentUserSlice = createSlice({
  name: 'currentUser',
  initialState: null as User | null,
  reducers: {
    /** Ignores a response that arrives after its user has signed out. */
    updateCurrentUser: (currentUser, { payload }: PayloadAction<User>) =>
      currentUser?.id === payload.id ? payload : currentUser,
  },
  extraReducers: builder => {
    builder.addCase(startSession, (_currentUser, { payload }) => payload.user).addCase(endSession, () => null);
  },
});

/** Separate from the user, because the token is persisted in TokenStorage and never in AsyncStorage. */
export const bearerTokenSlice = createSlice({
  name: 'bearerToken',
  initialState: null as string | null,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(startSession, (_token, { payload }) => payload.token)
      .addCase(resumeSession, (_token, { payload }) => payload)
      .addCase(endSession, () => null);
  },
});

export const { updateCurrentUser } = currentUserSlice.actions;
