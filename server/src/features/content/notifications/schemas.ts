import { z } from 'zod';

import { timestampSchema } from '../../../input/timestamps.ts';
import { NOTIFICATION_KINDS } from './notificationKinds.ts';

export const MAX_UNREAD_COUNT = 100;

export const notificationKindSchema = z.enum(NOTIFICATION_KINDS).meta({ id: 'NotificationKind' });

export const notificationSchema = z
  .object({
    id: z.uuid(),
    kind: notificationKindSchema,
    title: z.string().meta({ description: "In the language of the recipient's profile." }),
    body: z.string(),
    stars: z.int().nullable().meta({ description: 'The stars of a review.' }),
    thumbnailUrl: z.string().nullable(),
    storeId: z.uuid().nullable(),
    itemId: z.uuid().nullable(),
    offerId: z.uuid().nullable(),
    postId: z.uuid().nullable(),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });

export const unreadCountSchema = z.object({ unreadCount: z.int().max(MAX_UNREAD_COUNT) }).meta({ id: 'UnreadCount' });

export const notificationSettingsSchema = z
  .object({
    offers: z.boolean().meta({ description: 'Offers from favourite stores.' }),
    news: z.boolean().meta({ description: 'Articles and videos.' }),
    activity: z.boolean().meta({ description: 'Reviews, replies, and promotions that are about to end.' }),
  })
  .meta({ id: 'NotificationSettings' });

export const pushTokenInputSchema = z.object({
  token: z.string().min(1).max(4096).meta({ description: 'A random secret that the device generates.' }),
});

export type Notification = z.infer<typeof notificationSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
