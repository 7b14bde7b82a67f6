import { z } from 'zod';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import { defineJob, enqueueJob } from '../../../jobs/job.ts';

export const appleRevocationJob = defineJob({
  name: 'revokeAppleToken',
  payloadSchema: z.object({ refreshToken: z.string(), clientId: z.string() }),
  async runJob({ identityVerifiers }, { refreshToken, clientId }) {
    if (!identityVerifiers.apple) {
      throw new Error('refreshToken cannot be revoked while Sign in with Apple is not configured');
    }
    await identityVerifiers.apple.revokeRefreshToken(refreshToken, clientId);
  },
});

/** Unlinks the user's Google and Apple accounts. A job revokes Apple's token, so an outage there blocks nothing. */
export async function removeIdentities(transaction: DatabaseTransaction, userId: string): Promise<void> {
  const identities = await transaction
    .deleteFrom('identities')
    .where('userId', '=', userId)
    .returning(['appleRefreshToken as refreshToken', 'appleClientId as clientId'])
    .execute();

  for (const { refreshToken, clientId } of identities) {
    if (refreshToken && clientId) {
      await enqueueJob(transaction, appleRevocationJob, { refreshToken, clientId });
    }
  }
}
