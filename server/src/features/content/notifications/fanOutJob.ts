import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../../database/connection.ts';
import { enqueueJob, type Job } from '../../../jobs/job.ts';
import { fanOutContract } from '../../../jobs/notificationEvents.ts';
import { type Delivery, findDelivery } from './deliveries.ts';
import { broadcastNotifications } from './push/broadcasts.ts';
import type { RecipientQuery } from './recipients.ts';

export const FAN_OUT_BATCH_SIZE = 2000;

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

async function listRecipientBatch(
  database: Database,
  recipients: RecipientQuery,
  afterUserId = NIL_UUID,
): Promise<string[]> {
  const rows = await database
    .selectFrom(recipients.as('recipients'))
    .select('userId')
    .where('userId', '>', afterUserId)
    .orderBy('userId')
    .limit(FAN_OUT_BATCH_SIZE)
    .execute();
  return rows.map(row => row.userId);
}

/** Returns those of `userIds` who did not have the notification yet. */
async function insertNotifications(
  database: Database,
  columns: Delivery['columns'] & { eventId: string },
  userIds: string[],
): Promise<string[]> {
  const rows = await database
    .insertInto('notifications')
    .values({ ...columns, userId: sql`unnest(${userIds}::uuid[])` })
    .onConflict(conflict => conflict.columns(['eventId', 'kind', 'userId']).doNothing())
    .returning('userId')
    .execute();
  return rows.map(row => row.userId);
}

/** Notifies one batch of an event's recipients, and enqueues itself for the next, so that other jobs run in between. */
export const fanOutJob: Job<z.infer<typeof fanOutContract.payloadSchema>> = {
  ...fanOutContract,
  async runJob({ database, getCurrentTime }, { event, eventId, afterUserId }) {
    const now = getCurrentTime();
    const delivery = await findDelivery(database, event, now);
    if (!delivery) {
      return;
    }

    const userIds = await listRecipientBatch(database, delivery.recipients, afterUserId);
    const columns = { ...delivery.columns, eventId, createdAt: now };
    await database.transaction().execute(async transaction => {
      const notifiedUserIds = await insertNotifications(transaction, columns, userIds);
      await broadcastNotifications(transaction, { eventId, kind: columns.kind, userIds: notifiedUserIds });
      if (userIds.length === FAN_OUT_BATCH_SIZE) {
        await enqueueJob(transaction, fanOutJob, { event, eventId, afterUserId: userIds.at(-1) });
      }
    });
  },
};
