import { z } from 'zod';

/** A job's payload is JSON, in which a Date is a string. */
const dateSchema = z.coerce.date();

export const notificationEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['reviewPosted', 'replyPosted']), ratingId: z.uuid() }),
  z.object({ type: z.literal('offerScheduled'), offerId: z.uuid(), startsAt: dateSchema }),
  z.object({ type: z.literal('newsScheduled'), postId: z.uuid(), publishedAt: dateSchema }),
  z.object({ type: z.literal('promotionBought'), promotionId: z.uuid(), endsAt: dateSchema }),
  z.object({
    type: z.literal('moderationDecided'),
    targetType: z.enum(['store', 'rating']),
    targetId: z.uuid(),
    action: z.enum(['hide', 'restore']),
    reason: z.string().nullish(),
  }),
]);

export type NotificationEvent = z.infer<typeof notificationEventSchema>;
export type ModerationEvent = Extract<NotificationEvent, { type: 'moderationDecided' }>;
