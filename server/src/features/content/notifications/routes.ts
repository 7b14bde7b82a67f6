import { z } from 'zod';

import { createPageSchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { timestampInputSchema } from '../../../input/timestamps.ts';
import { countUnreadNotifications, listNotifications, markInboxRead, markNotificationRead } from './inbox.ts';
import { savePushToken } from './push/pushTokens.ts';
import {
  inboxQuerySchema,
  notificationSchema,
  notificationSettingsSchema,
  pushTokenInputSchema,
  unreadCountSchema,
} from './schemas.ts';
import { getNotificationSettings, updateNotificationSettings } from './settings.ts';

export const notificationRoutes = [
  defineRoute({
    operationId: 'listNotifications',
    summary: "List the caller's notifications, newest first",
    method: 'get',
    path: '/me/notifications',
    access: 'member',
    query: inboxQuerySchema,
    response: { status: 200, schema: createPageSchema(notificationSchema) },
    handleRequest: (context, { query }) => listNotifications(context, query),
  }),
  defineRoute({
    operationId: 'countUnreadNotifications',
    summary: "Count the caller's unread notifications, up to a maximum",
    method: 'get',
    path: '/me/notifications/unread-count',
    access: 'member',
    response: { status: 200, schema: unreadCountSchema },
    handleRequest: async context => ({ unreadCount: await countUnreadNotifications(context) }),
  }),
  defineRoute({
    operationId: 'markInboxRead',
    summary: "Mark the caller's notifications as read, except those created after a given time",
    method: 'post',
    path: '/me/notifications/read',
    access: 'member',
    allowsSuspended: true,
    body: z.object({ until: timestampInputSchema }),
    response: { status: 204 },
    handleRequest: (context, { body }) => markInboxRead(context, body.until),
  }),
  defineRoute({
    operationId: 'markNotificationRead',
    summary: "Mark one of the caller's notifications as read",
    method: 'post',
    path: '/me/notifications/:id/read',
    access: 'member',
    allowsSuspended: true,
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => markNotificationRead(context, params.id),
  }),
  defineRoute({
    operationId: 'getNotificationSettings',
    summary: 'Get the kinds of notification that the caller receives',
    method: 'get',
    path: '/me/notification-settings',
    access: 'member',
    response: { status: 200, schema: notificationSettingsSchema },
    handleRequest: ({ database, user }) => getNotificationSettings(database, user.id),
  }),
  defineRoute({
    operationId: 'updateNotificationSettings',
    summary: 'Change the kinds of notification that the caller receives',
    method: 'patch',
    path: '/me/notification-settings',
    access: 'member',
    allowsSuspended: true,
    body: notificationSettingsSchema.partial(),
    response: { status: 200, schema: notificationSettingsSchema },
    handleRequest: (context, { body }) => updateNotificationSettings(context, body),
  }),
  defineRoute({
    operationId: 'savePushToken',
    summary: "Set the token with which the caller's device authenticates on the /push WebSocket",
    method: 'put',
    path: '/me/push-token',
    access: 'member',
    allowsSuspended: true,
    body: pushTokenInputSchema,
    response: { status: 204 },
    handleRequest: (context, { body }) => savePushToken(context, body),
  }),
];
