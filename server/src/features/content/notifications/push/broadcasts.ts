// A broadcast reaches every server instance through PostgreSQL's NOTIFY, when its transaction commits.
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../../../database/connection.ts';
import { notificationKindSchema } from '../schemas.ts';

export const BROADCAST_CHANNEL = 'push';

/** A NOTIFY payload must be shorter than 8000 bytes, and an id takes 39. */
const MAX_USER_IDS_PER_BROADCAST = 200;

const notificationBatchSchema = z.object({
  eventId: z.uuid(),
  kind: notificationKindSchema,
  userIds: z.array(z.uuid()),
});

export const broadcastSchema = z.discriminatedUnion('type', [
  notificationBatchSchema.extend({ type: z.literal('notificationsCreated') }),
  z.object({ type: z.literal('tokenRevoked'), authTokenId: z.uuid() }),
]);

export type NotificationBatch = z.infer<typeof notificationBatchSchema>;
export type Broadcast = z.infer<typeof broadcastSchema>;

export async function sendBroadcast(database: Database, broadcast: Broadcast): Promise<void> {
  await sql`SELECT pg_notify(${BROADCAST_CHANNEL}, ${JSON.stringify(broadcast)})`.execute(database);
}

export async function broadcastNotifications(database: Database, batch: NotificationBatch): Promise<void> {
  for (let startIndex = 0; startIndex < batch.userIds.length; startIndex += MAX_USER_IDS_PER_BROADCAST) {
    const userIds = batch.userIds.slice(startIndex, startIndex + MAX_USER_IDS_PER_BROADCAST);
    await sendBroadcast(database, { ...batch, type: 'notificationsCreated', userIds });
  }
}
