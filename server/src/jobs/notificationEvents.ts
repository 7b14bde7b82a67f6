// Any feature enqueues these events. The notifications feature, which reads those features, delivers them.
import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import type { Database } from '../database/connection.ts';
import { enqueueJob } from './job.ts';

/** A job's payload is JSON, in which a Date is a string. */
const dateSchema = z.coerce.date();

/** A message to one member about a store's ownership, listing or staff. */
const storeNoticeSchema = z.object({
  type: z.literal('storeNoticeIssued'),
  kind: z.enum([
    'ownership_requested',
    'ownership_granted',
    'ownership_rejected',
    'ownership_removed',
    'duplicate_review_approved',
    'duplicate_review_rejected',
    'store_closed',
    'staff_joined',
    'staff_declined',
    'staff_left',
    'staff_made_manager',
    'staff_made_cashier',
    'staff_removed',
  ]),
  storeId: z.uuid(),
  userId: z.uuid(),
  actorId: z.uuid().optional(),
  requestId: z.uuid().optional(),
  reason: z.string().optional(),
});

const notificationEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['reviewPosted', 'reviewStarsChanged', 'replyPosted']), ratingId: z.uuid() }),
  z.object({ type: z.literal('offerScheduled'), offerId: z.uuid(), startsAt: dateSchema }),
  storeNoticeSchema,
  z.object({ type: z.literal('staffInvited'), invitationId: z.uuid() }),
  z.object({ type: z.enum(['editSuggested', 'suggestionDecided']), suggestionId: z.uuid() }),
  z.object({ type: z.literal('reportDecided'), reportId: z.uuid() }),
  z.object({ type: z.literal('appealAnswered'), appealId: z.uuid() }),
  z.object({ type: z.literal('claimsCancelled'), offerId: z.uuid() }),
  z.object({
    type: z.literal('accountNoticeIssued'),
    kind: z.enum(['account_suspended', 'account_restored', 'coins_adjusted']),
    userId: z.uuid(),
    reason: z.string().optional(),
  }),
  z.object({ type: z.literal('newsScheduled'), postId: z.uuid(), publishedAt: dateSchema }),
  z.object({ type: z.literal('ramadanApproaching'), startDate: z.iso.date(), endDate: z.iso.date() }),
  z.object({ type: z.literal('promotionBought'), promotionId: z.uuid(), endsAt: dateSchema }),
  z.object({
    type: z.literal('moderationDecided'),
    targetType: z.enum(['store', 'item', 'offer', 'rating', 'reply']),
    targetId: z.uuid(),
    action: z.enum(['hide', 'restore']),
    reason: z.string().nullish(),
  }),
]);

export type NotificationEvent = z.infer<typeof notificationEventSchema>;
export type ModerationEvent = Extract<NotificationEvent, { type: 'moderationDecided' }>;

export const fanOutContract = {
  name: 'fanOutNotification',
  payloadSchema: z.object({
    event: notificationEventSchema,
    eventId: z.uuid(),
    /** The last recipient of the previous batch. */
    afterUserId: z.uuid().optional(),
  }),
};

/** Half of the shortest plan, so that no reminder coincides with its purchase. */
const PROMOTION_REMINDER_LEAD_MS = 12 * 60 * 60 * 1000;

/** A recipient gets one notification for each `eventId`. An event without `runAt` is due immediately. */
function computeSchedule(event: NotificationEvent): { eventId: string; runAt?: Date } {
  switch (event.type) {
    case 'reviewPosted':
    case 'reviewStarsChanged':
    case 'replyPosted':
      return { eventId: event.ratingId };
    case 'editSuggested':
    case 'suggestionDecided':
      return { eventId: event.suggestionId };
    case 'offerScheduled':
      return { eventId: event.offerId, runAt: event.startsAt };
    case 'storeNoticeIssued':
      return { eventId: event.requestId ?? randomUUID() };
    case 'staffInvited':
      return { eventId: event.invitationId };
    case 'reportDecided':
      return { eventId: event.reportId };
    case 'appealAnswered':
      return { eventId: event.appealId };
    case 'claimsCancelled':
      return { eventId: event.offerId };
    case 'newsScheduled':
      return { eventId: event.postId, runAt: event.publishedAt };
    case 'ramadanApproaching':
      // No row represents this event, so its UUID derives from startDate.
      return { eventId: `${event.startDate.replaceAll('-', '')}-0000-8000-8000-000000000000` };
    case 'promotionBought':
      return { eventId: event.promotionId, runAt: new Date(event.endsAt.getTime() - PROMOTION_REMINDER_LEAD_MS) };
    case 'accountNoticeIssued':
    case 'moderationDecided':
      return { eventId: randomUUID() };
  }
}

/** Call it in the transaction that causes `event`, and again when the event's time changes. */
export function enqueueNotification(transaction: Database, event: NotificationEvent): Promise<void> {
  const { eventId, runAt } = computeSchedule(event);
  // An account's deletion cancels the jobs whose key ends with its id.
  const keySuffix = 'userId' in event ? `:${event.userId}` : '';
  const jobKey = `${event.type}:${eventId}${keySuffix}`;
  return enqueueJob(transaction, fanOutContract, { event, eventId }, { runAt, jobKey });
}

/** A null `userId`, which is the owner of an unclaimed store, notifies nobody. */
export async function enqueueStoreNotice(
  transaction: Database,
  { userId, ...notice }: Omit<z.infer<typeof storeNoticeSchema>, 'type' | 'userId'> & { userId: string | null },
): Promise<void> {
  if (userId !== null) {
    await enqueueNotification(transaction, { type: 'storeNoticeIssued', userId, ...notice });
  }
}

/** Deletes the delivered notifications of an event, so that its next occurrence notifies their recipients again. */
export async function deleteNotifications(
  transaction: Database,
  kind: 'reply' | 'review_changed' | 'staff_invited',
  eventId: string,
): Promise<void> {
  await transaction.deleteFrom('notifications').where('eventId', '=', eventId).where('kind', '=', kind).execute();
}
