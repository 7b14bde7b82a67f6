import { describe, expect, it } from 'vitest';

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

function putReply(owner, rating, text) {
  return owner.api.put(`/ratings/${rating.id}/reply`).send({ text }).expect(200);
}

describe('rating notifications', () => {
  it('notifies the owner of a new review', async () => {
    const { owner, notifications } = await createNotifiedRating();

    expect(notifications).toEqual([{ kind: 'review', userId: owner.id }]);
  });

  it('sends nothing for an edited review', async () => {
    const { target, rating } = await createNotifiedRating();

    await rating.author.api
      .post('/ratings')
      .send({ ...target, stars: 1 })
      .expect(200);

    expect(await drainNotifications()).toEqual([]);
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
