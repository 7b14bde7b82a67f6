import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED, rememberEnhancer, rememberReducer } from 'redux-remember';

import { searchFiltersSlice } from '../features/common/filters/searchFiltersSlice';
import { lastPositionSlice, locationSlice } from '../features/common/location/locationSlice';
import { preferencesSlice } from '../features/common/session/preferencesSlice';
import { bearerTokenSlice, currentUserSlice } from '../features/common/session/sessionSlices';
import { recentSearchesSlice } from '../features/discovery/search/recentSearchesSlice';

const rootReducer = combineSlices(
  bearerTokenSlice,
  currentUserSlice,
  lastPositionSlice,
  locationSlice,
  preferencesSlice,
  recentSearchesSlice,
  searchFiltersSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

/** Each is stored as JSON under `state.<slice name>`. */
const PERSISTED_SLICE_NAMES: (keyof RootState)[] = ['currentUser', 'lastPosition', 'preferences', 'recentSearches'];

/** A corrupt slice is `undefined`, which its reducer replaces with the initial state. The other slices still load. */
function parseStoredSlice(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** The preferences that an older version of the app stored lack the fields that were added since. */
function addMissingPreferences(state: RootState): RootState {
  return { ...state, preferences: { ...preferencesSlice.getInitialState(), ...state.preferences } };
}

/** Resolves once the persisted slices have been read. */
export function loadStore(): Promise<AppStore> {
  const listenerMiddleware = createListenerMiddleware();
  const store = configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: getDefaultMiddleware => getDefaultMiddleware().prepend(listenerMiddleware.middleware),
    // Only the outermost enhancer dispatches through the middleware, which has to see REMEMBER_REHYDRATED.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers().prepend(
        rememberEnhancer(AsyncStorage, PERSISTED_SLICE_NAMES, {
          prefix: 'state.',
          persistThrottle: 0,
          unserialize: parseStoredSlice,
          migrate: addMissingPreferences,
        }),
      ),
  });

  return new Promise(resolve => {
    listenerMiddleware.startListening({ type: REMEMBER_REHYDRATED, effect: () => resolve(store) });
  });
}
