import { z } from 'zod';

import { newestFirstQuerySchema } from '../../../http/pagination.ts';
import { timestampSchema } from '../../../input/timestamps.ts';
import { languageSchema } from '../../platform/users/schemas.ts';
import { NOTIFICATION_KINDS } from './notificationKinds.ts';

export const MAX_UNREAD_COUNT = 100;

export const notificationKindSchema = z.enum(NOTIFICATION_KINDS).meta({ id: 'NotificationKind' });

export const notificationSchema = z
  .object({
    id: z.uuid(),
    kind: notificationKindSchema,
    title: z.string().meta({ description: 'In the language that the device asked for.' }),
    body: z.string(),
    stars: z.int().nullable().meta({ description: 'The stars of a review.' }),
    thumbnailUrl: z.string().nullable(),
    storeId: z.uuid().nullable(),
    itemId: z.uuid().nullable(),
    offerId: z.uuid().nullable(),
    claimId: z.uuid().nullable(),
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

const deviceLanguageSchema = languageSchema
  .optional()
  .meta({ description: "The language of the notifications' text. The default is that of the caller's profile." });

export const inboxQuerySchema = newestFirstQuerySchema.extend({ language: deviceLanguageSchema });

export const pushTokenInputSchema = z.object({
  token: z.string().min(1).max(4096).meta({ description: 'A random secret that the device generates.' }),
  language: deviceLanguageSchema,
});

export type Notification = z.infer<typeof notificationSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
export type PushTokenInput = z.infer<typeof pushTokenInputSchema>;
