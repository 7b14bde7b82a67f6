import { randomUUID } from 'node:crypto';

import { callApi } from './api';

/** Credits a pack with a receipt of the development server's verifier. */
export function buyCoins(session, packId = 'coins_100') {
  const receipt = `dev:${packId}:${session.user.id}:${randomUUID()}`;
  return callApi('POST', '/wallet/purchases', { session, body: { platform: 'ios', receipt } });
}
