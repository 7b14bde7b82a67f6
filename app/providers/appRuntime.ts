import { QueryClient } from '@tanstack/react-query';

import { restoreSession } from '../features/session/sessionPersistence';
import { endSession } from '../features/session/sessionSlices';
import { i18n } from '../i18n/i18n';
import { navigationRef } from '../navigation/navigationRef';
import { type ApiClient, createApiClient } from '../services/api/apiClient';
import type { Services } from '../services/services';
import { type AppStore, loadStore } from '../state/store';
import { subscribeToValue } from '../state/subscribeToValue';
import { showErrorToast, showToast } from '../ui/toast';

const QUERY_STALE_TIME_MS = 30_000;

/** The objects that live as long as the app. */
export interface AppRuntime {
  store: AppStore;
  queryClient: QueryClient;
  api: ApiClient;
}

function createQueryClient(): QueryClient {
  // networkMode 'always' makes a request fail at once while offline; the default would pause it and send it later.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: QUERY_STALE_TIME_MS },
      mutations: { networkMode: 'always', onError: showErrorToast },
    },
  });
}

export async function loadAppRuntime({ apiUrl, tokenStorage }: Services): Promise<AppRuntime> {
  const store = await loadStore();
  await restoreSession(store, tokenStorage);

  await i18n.changeLanguage(store.getState().preferences.language);
  subscribeToValue(
    store,
    state => state.preferences.language,
    language => i18n.changeLanguage(language),
  );

  // Responses depend on the viewer. Those of a member who signs out must also leave the screen at once.
  const queryClient = createQueryClient();
  subscribeToValue(
    store,
    state => state.bearerToken,
    token => (token ? queryClient.invalidateQueries() : queryClient.resetQueries()),
  );

  const api = createApiClient({
    baseUrl: apiUrl,
    getToken: () => store.getState().bearerToken,
    onTokenRejected: () => {
      store.dispatch(endSession());
      showToast(i18n.t('errors.unauthenticated'), 'error');
    },
    onEmailUnverified: () => navigationRef.navigate('VerifyEmail'),
  });
  return { store, queryClient, api };
}
