import { randomUUID } from 'node:crypto';

import { enqueueNotification } from '../../src/jobs/notificationEvents.ts';
import { database, dependencies, runQueuedJobs, setCurrentTime } from '../testServer.ts';
import { createNewsPost } from './content.ts';

export async function createNotification(user, columns = {}) {
  const post = await createNewsPost();
  return database
    .insertInto('notifications')
    .values({ userId: user.id, kind: 'article', eventId: randomUUID(), postId: post.id, ...columns })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function enqueueNewsEvent(post) {
  return enqueueNotification(database, { type: 'newsScheduled', postId: post.id, publishedAt: post.publishedAt });
}

/** Sets the current time, and runs the jobs that are scheduled until then. */
export async function runJobsAt(timestamp) {
  setCurrentTime(timestamp);
  await dependencies.pool.query(
    'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs WHERE run_at <= $1',
    [timestamp],
  );
  await runQueuedJobs();
}

/** Runs the due jobs, and returns the user's notifications without their bidirectional isolates. */
export async function receiveNotifications(user) {
  await runQueuedJobs();
  const response = await user.api.get('/me/notifications').expect(200);
  return JSON.parse(response.text.replaceAll(/[\u2068\u2069]/g, '')).data;
}

/** Counts stored rows, including those that an inbox omits. */
export async function countNotificationRows() {
  const { rowCount } = await dependencies.pool.query('SELECT FROM notifications');
  return rowCount;
}
