import { QueryClient } from '@tanstack/react-query';

import { syncInboxCheckSchedule } from '../features/common/notifications/inboxCheckSchedule';
import { restoreSession } from '../features/common/session/sessionPersistence';
import { endSession } from '../features/common/session/sessionSlices';
import { i18n } from '../i18n/i18n';
import { navigationRef } from '../navigation/navigationRef';
import { type ApiClient, createApiClient } from '../services/api/apiClient';
import { persistQueries } from '../services/api/queryPersistence';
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

async function loadQueryClient(store: AppStore): Promise<QueryClient> {
  // networkMode 'always' makes a request fail at once while offline; the default would pause it and send it later.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: QUERY_STALE_TIME_MS, refetchOnReconnect: 'always' },
      mutations: { networkMode: 'always', onError: showErrorToast },
    },
  });
  const deleteStoredQueries = await persistQueries(queryClient);

  // Responses depend on the viewer. Those of a member who signs out must also leave the screen and the device.
  function handleUserChange(userId: string | undefined): void {
    if (userId) {
      queryClient.invalidateQueries();
    } else {
      queryClient.resetQueries();
      queryClient.getMutationCache().clear();
      deleteStoredQueries();
    }
  }

  subscribeToValue(store, state => state.currentUser?.id, handleUserChange);
  return queryClient;
}

export async function loadAppRuntime(services: Services): Promise<AppRuntime> {
  const { apiUrl, tokenStorage } = services;
  const store = await loadStore();
  const queryClient = await loadQueryClient(store);
  await restoreSession(store, tokenStorage);
  syncInboxCheckSchedule(store, services);

  await i18n.changeLanguage(store.getState().preferences.language);
  subscribeToValue(
    store,
    state => state.preferences.language,
    language => i18n.changeLanguage(language),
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
