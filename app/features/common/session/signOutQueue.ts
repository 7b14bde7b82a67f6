import { noop } from '@tanstack/react-query';

import type { ApiClient } from '../../../services/api/apiClient';
import type { TokenStorage } from '../../../services/device/tokenStorage/tokenStorage';

/** Each update waits for the previous one, because the queue is one stored value. */
let latestUpdate = Promise.resolve();

function updateQueue(tokenStorage: TokenStorage, getNextTokens: (tokens: string[]) => string[]): Promise<void> {
  latestUpdate = latestUpdate
    .catch(noop)
    .then(async () => tokenStorage.writeUnrevokedTokens(getNextTokens(await readQueue(tokenStorage))));
  return latestUpdate;
}

/** A Keystore entry can become undecryptable, and the next update then replaces it. */
function readQueue(tokenStorage: TokenStorage): Promise<string[]> {
  return tokenStorage.readUnrevokedTokens().catch(() => []);
}

async function revokeQueuedToken(api: ApiClient, tokenStorage: TokenStorage, token: string): Promise<void> {
  await api.revokeToken(token);
  await updateQueue(tokenStorage, tokens => tokens.filter(queuedToken => queuedToken !== token));
}

/** Never rejects: `token` stays queued until the server has revoked it. */
export async function sendSignOut(api: ApiClient, tokenStorage: TokenStorage, token: string): Promise<void> {
  await Promise.allSettled([
    updateQueue(tokenStorage, tokens => [...tokens, token]),
    revokeQueuedToken(api, tokenStorage, token),
  ]);
}

export async function flushSignOutQueue(api: ApiClient, tokenStorage: TokenStorage): Promise<void> {
  const tokens = await readQueue(tokenStorage);
  await Promise.allSettled(tokens.map(token => revokeQueuedToken(api, tokenStorage, token)));
}
