import { z } from 'zod';

import { defineJob, type Job } from '../../../jobs/job.ts';

export const visitKeyPruningJob = defineJob({
  name: 'pruneVisitKeys',
  payloadSchema: z.object({}),
  // Hourly, because a day ends at a different time in each time zone.
  schedule: '5 * * * *',
  async runJob({ database, getCurrentTime }) {
    await database.deleteFrom('visitKeys').where('expiresAt', '<=', getCurrentTime()).execute();
  },
});

export const analyticsJobs: Job[] = [visitKeyPruningJob];
