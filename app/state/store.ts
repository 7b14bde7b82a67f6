import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED, rememberEnhancer, rememberReducer } from 'redux-remember';

import { unsavedPreferencesSlice } from '../features/account/settings/unsavedPreferencesSlice';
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
  unsavedPreferencesSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

const STORAGE_KEY_PREFIX = 'state.';

/** Each is stored as JSON under `state.<slice name>`. */
const PERSISTED_SLICE_NAMES: (keyof RootState)[] = [
  'currentUser',
  'lastPosition',
  'location',
  'preferences',
  'recentSearches',
  'searchFilters',
  'unsavedPreferences',
];

/** A corrupt slice is `undefined`, which its reducer replaces with the initial state. The other slices still load. */
function parseStoredSlice(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Reads a persisted slice without creating a store, which would write to the storage of a running app. */
export async function readStoredSlice<Name extends keyof RootState>(name: Name): Promise<RootState[Name] | undefined> {
  const json = await AsyncStorage.getItem(STORAGE_KEY_PREFIX + name);
  return json === null ? undefined : (parseStoredSlice(json) as RootState[Name] | undefined);
}

/** Of `location` and `searchFilters`, only the picked origin and the radius outlive a launch. */
function createLaunchState(storedState: RootState): RootState {
  const initialLocation = locationSlice.getInitialState();
  const initialFilters = searchFiltersSlice.getInitialState();
  const { preferences, location = initialLocation, searchFilters = initialFilters } = storedState;

  return {
    ...storedState,
    // The preferences that an older version of the app stored lack the fields that were added since.
    preferences: { ...preferencesSlice.getInitialState(), ...preferences },
    location: { ...initialLocation, previousLaunchOrigin: location.pickedOrigin },
    searchFilters: { ...initialFilters, radiusKm: searchFilters.radiusKm },
  };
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
          prefix: STORAGE_KEY_PREFIX,
          persistThrottle: 0,
          unserialize: parseStoredSlice,
          migrate: createLaunchState,
        }),
      ),
  });

  return new Promise(resolve => {
    listenerMiddleware.startListening({ type: REMEMBER_REHYDRATED, effect: () => resolve(store) });
  });
}
