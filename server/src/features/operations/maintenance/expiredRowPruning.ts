import { z } from 'zod';

import { computeTokenCutoff } from '../../../http/authentication.ts';
import { defineJob } from '../../../jobs/job.ts';

export const expiredRowPruningJob = defineJob({
  name: 'pruneExpiredRows',
  payloadSchema: z.unknown(),
  schedule: '10 * * * *',
  async runJob({ database, getCurrentTime }) {
    const now = getCurrentTime();
    await database.deleteFrom('emailCodes').where('expiresAt', '<=', now).execute();
    await database.deleteFrom('authTokens').where('lastUsedAt', '<=', computeTokenCutoff(now)).execute();
    await database.deleteFrom('rateLimits').where('expire', '<=', now.getTime()).execute();
  },
});
