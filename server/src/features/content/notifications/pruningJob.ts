import { z } from 'zod';

import type { Database } from '../../../database/connection.ts';
import { defineJob } from '../../../jobs/job.ts';
import { MS_PER_DAY } from '../../../localTime.ts';

const RETENTION_MS = 180 * MS_PER_DAY;
const DELETION_BATCH_SIZE = 10_000;

async function deleteBatch(database: Database, createdBefore: Date): Promise<number> {
  const expiredIds = database
    .selectFrom('notifications')
    .select('id')
    .where('createdAt', '<', createdBefore)
    .limit(DELETION_BATCH_SIZE);
  const result = await database.deleteFrom('notifications').where('id', 'in', expiredIds).executeTakeFirstOrThrow();
  return Number(result.numDeletedRows);
}

export const notificationPruningJob = defineJob({
  name: 'pruneNotifications',
  payloadSchema: z.unknown(),
  schedule: '40 3 * * *',
  async runJob({ database, getCurrentTime }) {
    const createdBefore = new Date(getCurrentTime().getTime() - RETENTION_MS);
    let deletedCount;
    do {
      deletedCount = await deleteBatch(database, createdBefore);
    } while (deletedCount === DELETION_BATCH_SIZE);
  },
});
