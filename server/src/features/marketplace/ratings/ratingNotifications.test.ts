import { describe, expect, it } from 'vitest';

import { receiveNotifications } from '../../../../test/factories/notifications.ts';
import { createRating, createRatingTarget } from '../../../../test/factories/ratings.ts';
import { database, runQueuedJobs } from '../../../../test/testServer.ts';

/** Deletes what it returns, so that the inbox's own deduplication cannot conceal a repeated event. */
async function drainNotifications() {
  await runQueuedJobs();
  return database.deleteFrom('notifications').returning(['kind', 'userId']).execute();
}

async function createNotifiedRating() {
  const { owner, target } = await createRatingTarget();
  const rating = await createRating(target);
  return { owner, target, rating, notifications: await drainNotifications() };
}

function replaceRating(target, { author, stars }, changes) {
  return author.api
    .post('/ratings')
    .send({ ...target, stars, ...changes })
    .expect(200);
}

function putReply(owner, rating, text) {
  return owner.api.put(`/ratings/${rating.id}/reply`).send({ text }).expect(200);
}

describe('rating notifications', () => {
  it('notifies the owner of a new review', async () => {
    const { owner, notifications } = await createNotifiedRating();

    expect(notifications).toEqual([{ kind: 'review', userId: owner.id }]);
  });

  it('sends nothing for a review whose text alone changes', async () => {
    const { target, rating } = await createNotifiedRating();

    await replaceRating(target, rating, { text: 'Still good' });

    expect(await drainNotifications()).toEqual([]);
  });

  it('notifies the owner of changed stars', async () => {
    const { owner, target, rating } = await createNotifiedRating();

    await replaceRating(target, rating, { stars: 1 });

    expect(await receiveNotifications(owner)).toMatchObject([{ kind: 'review_changed', stars: 1 }]);
  });

  it('replaces a read notification when the stars change again', async () => {
    const { owner, target, rating } = await createNotifiedRating();
    await replaceRating(target, rating, { stars: 1 });
    const [notification] = await receiveNotifications(owner);
    await owner.api.post(`/me/notifications/${notification.id}/read`).expect(204);

    await replaceRating(target, rating, { stars: 2 });

    expect(await receiveNotifications(owner)).toMatchObject([{ stars: 2, isRead: false }]);
  });

  it('notifies the author of a reply that follows a deleted one', async () => {
    const { owner, rating } = await createNotifiedRating();
    await putReply(owner, rating, 'Thank you');
    const [notification] = await receiveNotifications(rating.author);
    await rating.author.api.post(`/me/notifications/${notification.id}/read`).expect(204);
    await owner.api.delete(`/ratings/${rating.id}/reply`).expect(204);

    await putReply(owner, rating, 'Come again');

    expect(await receiveNotifications(rating.author)).toMatchObject([{ body: 'Come again', isRead: false }]);
  });

  it('notifies the author of a new reply', async () => {
    const { owner, rating } = await createNotifiedRating();

    await putReply(owner, rating, 'Thank you');

    expect(await drainNotifications()).toEqual([{ kind: 'reply', userId: rating.author.id }]);
  });

  it('sends nothing for an edited reply', async () => {
    const { owner, rating } = await createNotifiedRating();
    await putReply(owner, rating, 'Thank you');
    await drainNotifications();

    await putReply(owner, rating, 'Thank you very much');

    expect(await drainNotifications()).toEqual([]);
  });
});
