import { noop } from '@tanstack/react-query';

import type { TokenStorage } from '../../../services/device/tokenStorage/tokenStorage';
import type { AppStore } from '../../../state/store';
import { subscribeToValue } from '../../../state/subscribeToValue';
import { endSession, resumeSession } from './sessionSlices';

/** Restores the session of the previous launch, and from then on mirrors the bearer token to `tokenStorage`. */
export async function restoreSession(store: AppStore, tokenStorage: TokenStorage): Promise<void> {
  const user = store.getState().currentUser;
  // A Keystore entry can become undecryptable, which must sign the user out and not stop the launch.
  const token = await tokenStorage.readToken().catch(() => null);

  if (user) {
    store.dispatch(token ? resumeSession(token) : endSession());
  } else if (token) {
    // The iOS keychain outlives an uninstall, and the stored user does not. The next launch repeats a failed deletion.
    await tokenStorage.writeToken(null).catch(noop);
  }
  subscribeToValue(store, state => state.bearerToken, tokenStorage.writeToken);
}
