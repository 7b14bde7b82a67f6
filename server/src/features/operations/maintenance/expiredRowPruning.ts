import { z } from 'zod';

import { computeTokenCutoff } from '../../../http/authentication.ts';
import { defineJob } from '../../../jobs/job.ts';
import { MS_PER_DAY } from '../../../localTime.ts';

/** The owner sees an expired or declined invitation for this long after its expiry. */
const INVITATION_RETENTION_MS = 30 * MS_PER_DAY;

export const expiredRowPruningJob = defineJob({
  name: 'pruneExpiredRows',
  payloadSchema: z.unknown(),
  schedule: '10 * * * *',
  async runJob({ database, getCurrentTime }) {
    const now = getCurrentTime();
    await database.deleteFrom('emailCodes').where('expiresAt', '<=', now).execute();
    await database.deleteFrom('authTokens').where('lastUsedAt', '<=', computeTokenCutoff(now)).execute();
    await database
      .deleteFrom('staffInvitations')
      .where('expiresAt', '<=', new Date(now.getTime() - INVITATION_RETENTION_MS))
      .execute();
    await database.deleteFrom('rateLimits').where('expire', '<=', now.getTime()).execute();
  },
});
