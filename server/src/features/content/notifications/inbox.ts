import { sql } from 'kysely';

import { compileOnce } from '../../../database/compiledQueries.ts';
import { createNotFoundError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, mapPage, type NewestFirstQuery, type Page } from '../../../http/pagination.ts';
import type { Language } from '../../platform/users/schemas.ts';
import { selectVisibleNotifications, toNotification } from './notificationRows.ts';
import { MAX_UNREAD_COUNT, type Notification } from './schemas.ts';

export async function listNotifications(
  { database, user, now, baseUrl }: MemberContext,
  { language, ...pageQuery }: NewestFirstQuery & { language?: Language },
): Promise<Page<Notification>> {
  const query = selectVisibleNotifications(database, now).selectAll().where('userId', '=', user.id);
  return mapPage(await fetchNewestFirstPage(query, 'inbox', pageQuery), row => toNotification(baseUrl, row, language));
}

const findUnreadNotifications = compileOnce((database, { userId, now }: { userId: string; now: Date }) =>
  selectVisibleNotifications(database, now)
    .select('id')
    .where('userId', '=', userId)
    .where('isRead', '=', sql.lit(false))
    .limit(MAX_UNREAD_COUNT),
);

export async function countUnreadNotifications({ database, user, now }: MemberContext): Promise<number> {
  const rows = await findUnreadNotifications(database, { userId: user.id, now });
  return rows.length;
}

export async function markNotificationRead({ database, user }: MemberContext, notificationId: string): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ isRead: true })
    .where('id', '=', notificationId)
    .where('userId', '=', user.id)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('Notification', notificationId));
}

export async function markInboxRead({ database, user }: MemberContext, until: Date): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', user.id)
    .where('createdAt', '<=', until)
    .where('isRead', '=', false)
    .execute();
}
