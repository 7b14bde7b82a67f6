import { randomUUID } from 'node:crypto';

import type { Database } from '../../database/connection.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { NotificationEvent } from './eventSchema.ts';
import { fanOutJob } from './fanOutJob.ts';

/** Half of the shortest plan, so that no reminder coincides with its purchase. */
const PROMOTION_REMINDER_LEAD_MS = 12 * 60 * 60 * 1000;

/** A recipient gets one notification for each `eventId`. An event without `runAt` is due immediately. */
function computeSchedule(event: NotificationEvent): { eventId: string; runAt?: Date } {
  switch (event.type) {
    case 'reviewPosted':
    case 'replyPosted':
      return { eventId: event.ratingId };
    case 'offerScheduled':
      return { eventId: event.offerId, runAt: event.startsAt };
    case 'newsScheduled':
      return { eventId: event.postId, runAt: event.publishedAt };
    case 'promotionBought':
      return { eventId: event.promotionId, runAt: new Date(event.endsAt.getTime() - PROMOTION_REMINDER_LEAD_MS) };
    case 'moderationDecided':
      return { eventId: randomUUID() };
  }
}

/** Call it in the transaction that causes `event`, and again when the event's time changes. */
export function enqueueNotification(transaction: Database, event: NotificationEvent): Promise<void> {
  const { eventId, runAt } = computeSchedule(event);
  return enqueueJob(transaction, fanOutJob, { event, eventId }, { runAt, jobKey: `${event.type}:${eventId}` });
}
