import { z } from 'zod';

import { defineJob } from '../../../jobs/job.ts';
import { MS_PER_DAY } from '../../../localTime.ts';

const UNCONFIRMED_RETENTION_MS = 2 * MS_PER_DAY;
const CONFIRMED_RETENTION_MS = 90 * MS_PER_DAY;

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
