import { useEffect } from 'react';

import { useApi } from '../../../services/api/apiClient';
import { subscribeToFlushTriggers } from '../../../services/api/connectivity';
import { useServices } from '../../../services/services';
import { useAppStore } from '../../../state/hooks';
import { endSession } from './sessionSlices';
import { flushSignOutQueue, sendSignOut } from './signOutQueue';

/** Returns the function that signs the device out at once, whether or not the server can be reached. */
export function useSignOut(): () => void {
  const api = useApi();
  const store = useAppStore();
  const { tokenStorage } = useServices();

  return function signOut() {
    const token = store.getState().bearerToken;
    if (token) {
      sendSignOut(api, tokenStorage, token);
    }
    store.dispatch(endSession());
  };
}

/** Revokes the tokens of earlier sign-outs that did not reach the server. */
export function useSignOutQueueSync(): void {
  const api = useApi();
  const { tokenStorage } = useServices();

  useEffect(() => subscribeToFlushTriggers(() => flushSignOutQueue(api, tokenStorage)), [api, tokenStorage]);
}
