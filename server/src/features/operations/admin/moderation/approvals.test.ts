import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../../test/apiClient.ts';
import {
  createAdmin,
  listAdminEntries,
  postAdminAction,
  restoreMember,
  suspendMember,
} from '../../../../../test/factories/admins.ts';
import { receiveNotifications } from '../../../../../test/factories/notifications.ts';
import { createRating, createRatingTarget } from '../../../../../test/factories/ratings.ts';

const LINK_TEXT = 'The menu is at example.com';

async function postApproval(collectionName, rating, text = LINK_TEXT) {
  const admin = await createAdmin();
  return admin.api.post(`/admin/api/${collectionName}/${rating.id}/approve`).send({ text });
}

async function getSummary(api, target) {
  const { body } = await api.get('/ratings/summary').query(target).expect(200);
  return body;
}

describe('a review with a link', () => {
  async function createPendingRating() {
    const { owner, target } = await createRatingTarget();
    return { owner, target, rating: await createRating(target, { text: LINK_TEXT }) };
  }

  it('is pending for its author and is not counted', async () => {
    const { target, rating } = await createPendingRating();

    expect(await getSummary(rating.author.api, target)).toMatchObject({
      ratingCount: 0,
      ownRating: { status: 'pending' },
    });
  });

  it('cannot be read by the owner', async () => {
    const { owner, rating } = await createPendingRating();

    expect((await owner.api.get(`/ratings/${rating.id}`)).status).toBe(404);
  });

  it('is counted once approved', async () => {
    const { target, rating } = await createPendingRating();

    await postApproval('ratings', rating);

    expect(await getSummary(visitorApi, target)).toMatchObject({ ratingCount: 1 });
  });

  it('notifies the owner only once approved', async () => {
    const { owner, rating } = await createPendingRating();
    expect(await receiveNotifications(owner)).toEqual([]);

    await postApproval('ratings', rating);

    expect(await receiveNotifications(owner)).toMatchObject([{ kind: 'review' }]);
  });

  it('stays pending if it changed after the administrator read it', async () => {
    const { target, rating } = await createPendingRating();

    const { body } = await postApproval('ratings', rating, 'An earlier text');

    expect(body.code).toBe('version_outdated');
    expect(await getSummary(visitorApi, target)).toMatchObject({ ratingCount: 0 });
  });

  it('can be hidden', async () => {
    const { target, rating } = await createPendingRating();

    await postAdminAction(await createAdmin(), 'ratings', rating.id, 'hide');

    expect((await getSummary(rating.author.api, target)).ownRating.status).toBe('hidden');
  });

  it('leaves the queue while its author is suspended', async () => {
    const { rating } = await createPendingRating();

    const admin = await suspendMember(rating.author);

    expect(await listAdminEntries(admin, 'ratings', { status: 'pending' })).toEqual([]);
  });

  it('cannot be approved while its author is suspended', async () => {
    const { rating } = await createPendingRating();
    await suspendMember(rating.author);

    const { body } = await postApproval('ratings', rating);

    expect(body.code).toBe('member_suspended');
  });

  it('returns to the queue when its author is restored', async () => {
    const { rating } = await createPendingRating();
    const admin = await suspendMember(rating.author);

    await restoreMember(rating.author);

    expect(await listAdminEntries(admin, 'ratings', { status: 'pending' })).toMatchObject([{ id: rating.id }]);
  });

  it('becomes visible when its author removes the link', async () => {
    const { target, rating } = await createPendingRating();

    const { body } = await rating.author.api.post('/ratings').send({ ...target, stars: 4, text: 'Good' });

    expect(body.status).toBe('visible');
  });

  it.each([
    ['visible', LINK_TEXT],
    ['pending', 'Now at example.org'],
  ])('is %s after its approval and an edit to "%s"', async (expectedStatus, text) => {
    const { target, rating } = await createPendingRating();
    await postApproval('ratings', rating);

    const { body } = await rating.author.api.post('/ratings').send({ ...target, stars: 1, text });

    expect(body.status).toBe(expectedStatus);
  });
});

describe('a reply with a link', () => {
  async function createPendingReply() {
    const { owner, target } = await createRatingTarget();
    const rating = await createRating(target);
    const { body } = await owner.api.put(`/ratings/${rating.id}/reply`).send({ text: LINK_TEXT }).expect(200);
    return { ...rating, reply: body.reply };
  }

  it('is shown to the owner only', async () => {
    const rating = await createPendingReply();

    expect(rating.reply.status).toBe('pending');
    expect((await visitorApi.get(`/ratings/${rating.id}`)).body.reply).toBeNull();
  });

  it("is in the console's queue", async () => {
    const { id } = await createPendingReply();

    expect(await listAdminEntries(await createAdmin(), 'ratings', { status: 'pending' })).toMatchObject([{ id }]);
  });

  it("reaches the review's author once approved", async () => {
    const rating = await createPendingReply();

    await postApproval('replies', rating);

    expect(await receiveNotifications(rating.author)).toMatchObject([{ kind: 'reply', body: LINK_TEXT }]);
  });
});
