import { describe, expect, it } from 'vitest';

import { createItem } from '../../../../test/factories/items.ts';
import { countNotificationRows, receiveNotifications, runJobsAt } from '../../../../test/factories/notifications.ts';
import { createOwnerWithStore, createPromotion } from '../../../../test/factories/promotions.ts';
import { createRating, createRatingTarget, hideRating } from '../../../../test/factories/ratings.ts';
import { setStoreColumns } from '../../../../test/factories/stores.ts';
import { database, runQueuedJobs, setCurrentTime } from '../../../../test/testServer.ts';
import { enqueueNotification } from '../../../jobs/notificationEvents.ts';

async function createReviewedStore() {
  const { owner, store, target } = await createRatingTarget();
  return { owner, store, target, rating: await createRating(target, { stars: 5, text: 'Delicious' }) };
}

function disableActivity(user) {
  return user.api.patch('/me/notification-settings').send({ activity: false }).expect(200);
}

function blockUser(blocker, blockedUser) {
  return database.insertInto('blocks').values({ blockerId: blocker.id, blockedId: blockedUser.id }).execute();
}

function enqueueDecision(targetType, target, action, reason) {
  return enqueueNotification(database, { type: 'moderationDecided', targetType, targetId: target.id, action, reason });
}

describe('a review', () => {
  it("notifies the store's owner in the language of their profile", async () => {
    const { owner, store } = await createReviewedStore();

    expect(await receiveNotifications(owner)).toMatchObject([
      { kind: 'review', title: 'تقييم من Reem لـ«Jasmine House»', body: 'Delicious', stars: 5, storeId: store.id },
    ]);
  });

  it('follows a later change of language', async () => {
    const { owner } = await createReviewedStore();
    await runQueuedJobs();

    await owner.api.patch('/me').send({ language: 'en' }).expect(200);

    expect(await receiveNotifications(owner)).toMatchObject([{ title: 'Review of Jasmine House by Reem' }]);
  });

  it('of an item names that item', async () => {
    const { owner, target } = await createRatingTarget('item');

    await createRating(target);

    expect(await receiveNotifications(owner)).toMatchObject([
      { title: expect.stringContaining('Falafel plate'), itemId: target.targetId },
    ]);
  });

  it.each([
    ['activity is switched off', ({ owner }) => disableActivity(owner)],
    ['its author is blocked', ({ owner, rating }) => blockUser(owner, rating.author)],
    ['it is hidden', ({ rating }) => hideRating(rating)],
    ['it is deleted', ({ rating }) => rating.author.api.delete(`/ratings/${rating.id}`).expect(204)],
  ])('sends nothing if %s before the job runs', async (_description, applyChange) => {
    await applyChange(await createReviewedStore());

    await runQueuedJobs();

    expect(await countNotificationRows()).toBe(0);
  });

  it.each([
    ['its author is blocked', ({ owner, rating }) => blockUser(owner, rating.author)],
    ['it is hidden', ({ rating }) => hideRating(rating)],
  ])('is omitted from the inbox when %s afterwards', async (_description, applyChange) => {
    const reviewedStore = await createReviewedStore();
    await runQueuedJobs();

    await applyChange(reviewedStore);

    expect(await receiveNotifications(reviewedStore.owner)).toEqual([]);
  });

  it("leaves no notification row once its author's account is deleted", async () => {
    const { rating } = await createReviewedStore();
    await runQueuedJobs();

    await rating.author.api.delete('/me').expect(204);

    expect(await countNotificationRows()).toBe(0);
  });
});

describe('a reply', () => {
  it("notifies the review's author once, with its current text", async () => {
    const { owner, rating } = await createReviewedStore();
    await owner.api.put(`/ratings/${rating.id}/reply`).send({ text: 'Thnaks' }).expect(200);
    await runQueuedJobs();

    await owner.api.put(`/ratings/${rating.id}/reply`).send({ text: 'Thanks' }).expect(200);

    expect(await receiveNotifications(rating.author)).toMatchObject([{ kind: 'reply', body: 'Thanks' }]);
  });
});

describe('a promotion', () => {
  const PURCHASE_TIME = '2090-01-01T00:00:00Z';
  const REMINDER_TIME = '2090-01-07T12:00:00Z';

  async function createPromotedStore() {
    setCurrentTime(PURCHASE_TIME);
    const { owner, store } = await createOwnerWithStore();
    await createPromotion(owner, store, { plan: 'day7' });
    return { owner, store };
  }

  it('sends a reminder 12 hours before it ends', async () => {
    const { owner, store } = await createPromotedStore();

    await runJobsAt(REMINDER_TIME);

    expect(await receiveNotifications(owner)).toMatchObject([{ kind: 'promotion_ending', storeId: store.id }]);
  });

  it('sends no reminder earlier', async () => {
    await createPromotedStore();

    await runJobsAt('2090-01-07T11:59:00Z');

    expect(await countNotificationRows()).toBe(0);
  });

  it('sends no reminder once it is extended', async () => {
    const { owner, store } = await createPromotedStore();
    await createPromotion(owner, store, { plan: 'day7' });

    await runJobsAt(REMINDER_TIME);

    expect(await countNotificationRows()).toBe(0);
  });

  it('of an item sends a reminder about that item', async () => {
    setCurrentTime(PURCHASE_TIME);
    const { owner, store } = await createOwnerWithStore();
    const item = await createItem(owner, store);
    await createPromotion(owner, item, { plan: 'day7' });

    await runJobsAt(REMINDER_TIME);

    expect(await receiveNotifications(owner)).toMatchObject([{ kind: 'promotion_ending', itemId: item.id }]);
  });
});

describe('a moderation decision', () => {
  it("reaches a store's owner with its reason although activity is switched off", async () => {
    const { owner, store } = await createRatingTarget();
    await disableActivity(owner);

    await enqueueDecision('store', store, 'hide', 'Wrong address');

    expect(await receiveNotifications(owner)).toMatchObject([{ kind: 'store_hidden', body: 'السبب: Wrong address' }]);
  });

  it("reaches a hidden review's author", async () => {
    const { rating } = await createReviewedStore();
    await hideRating(rating);

    await enqueueDecision('rating', rating, 'hide', 'Advertising');

    expect(await receiveNotifications(rating.author)).toMatchObject([{ kind: 'rating_hidden' }]);
  });

  it('is delivered each time that it is made', async () => {
    const { owner, store } = await createRatingTarget();

    await enqueueDecision('store', store, 'hide', 'Wrong address');
    await enqueueDecision('store', store, 'restore');
    await enqueueDecision('store', store, 'hide', 'Wrong address');

    expect(await receiveNotifications(owner)).toHaveLength(3);
  });

  it.each([
    ['published', 'store_restored'],
    ['draft', 'store_restored_as_draft'],
  ])('announces a restored store with the status %s as %s', async (status, expectedKind) => {
    const { owner, store } = await createRatingTarget();
    await setStoreColumns(store, { status });

    await enqueueDecision('store', store, 'restore');

    expect(await receiveNotifications(owner)).toMatchObject([{ kind: expectedKind }]);
  });
});
