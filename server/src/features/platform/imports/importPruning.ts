import { z } from 'zod';

import { defineJob } from '../../../jobs/job.ts';

const DAY_MS = 24 * 60 * 60 * 1000;
const UNCONFIRMED_RETENTION_MS = 2 * DAY_MS;
const CONFIRMED_RETENTION_MS = 90 * DAY_MS;

export const importPruningJob = defineJob({
  name: 'pruneImports',
  payloadSchema: z.unknown(),
  schedule: '40 3 * * *',
  async runJob({ database, getCurrentTime }) {
    const now = getCurrentTime().getTime();
    await database
      .deleteFrom('imports')
      .where(eb =>
        eb.or([
          eb('confirmedAt', 'is', null).and('createdAt', '<', new Date(now - UNCONFIRMED_RETENTION_MS)),
          eb('confirmedAt', '<', new Date(now - CONFIRMED_RETENTION_MS)),
        ]),
      )
      .execute();
  },
});
