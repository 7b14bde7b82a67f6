import { describe, expect, it } from 'vitest';

import { createNotification, receiveNotifications } from '../../../../test/factories/notifications.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { dependencies, setCurrentTime } from '../../../../test/testServer.ts';
import { notificationPruningJob } from './pruningJob.ts';

async function getUnreadCount(user) {
  const response = await user.api.get('/me/notifications/unread-count').expect(200);
  return response.body.unreadCount;
}

async function createInbox() {
  const member = await createUser();
  const older = await createNotification(member, { createdAt: '2026-01-01T00:00:00Z' });
  const newer = await createNotification(member, { createdAt: '2026-06-01T00:00:00Z' });
  return { member, older, newer };
}

describe('the inbox', () => {
  it('pages from the newest notification to the oldest', async () => {
    const { member, older, newer } = await createInbox();

    const { body: firstPage } = await member.api.get('/me/notifications').query({ limit: 1 });
    const { body: secondPage } = await member.api.get('/me/notifications').query({ cursor: firstPage.nextCursor });

    expect(firstPage.data).toMatchObject([{ id: newer.id }]);
    expect(secondPage).toMatchObject({ data: [{ id: older.id }], nextCursor: null });
  });

  it.each([
    ['the requested language', { language: 'en' }, 'New article'],
    ["the profile's language by default", {}, 'مقال جديد'],
  ])('is in %s', async (_description, query, expectedTitle) => {
    const member = await createUser({ language: 'ar' });
    await createNotification(member);

    const response = await member.api.get('/me/notifications').query(query);

    expect(response.body.data).toMatchObject([{ title: expectedTitle }]);
  });

  it("omits another member's notifications", async () => {
    await createInbox();

    expect(await receiveNotifications(await createUser())).toEqual([]);
  });

  it('counts only the unread notifications', async () => {
    const { member, older } = await createInbox();

    await member.api.post(`/me/notifications/${older.id}/read`).expect(204);

    expect(await getUnreadCount(member)).toBe(1);
  });

  it("refuses to mark another member's notification", async () => {
    const { older } = await createInbox();
    const otherMember = await createUser();

    const response = await otherMember.api.post(`/me/notifications/${older.id}/read`);

    expect(response.status).toBe(404);
  });

  it('marks everything as read except what is newer than until', async () => {
    const { member, older } = await createInbox();

    await member.api.post('/me/notifications/read').send({ until: older.createdAt }).expect(204);

    expect(await receiveNotifications(member)).toMatchObject([{ isRead: false }, { isRead: true }]);
  });

  it('stays unread when another member marks everything as read', async () => {
    const { member, newer } = await createInbox();
    const otherMember = await createUser();

    await otherMember.api.post('/me/notifications/read').send({ until: newer.createdAt }).expect(204);

    expect(await getUnreadCount(member)).toBe(2);
  });

  it('is pruned of notifications older than 180 days', async () => {
    const { member, newer } = await createInbox();
    setCurrentTime('2026-07-01T00:00:00Z');

    await notificationPruningJob.runJob(dependencies);

    expect(await receiveNotifications(member)).toMatchObject([{ id: newer.id }]);
  });
});
