import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createRating, createRatingTarget, hideRating } from '../../../../test/factories/ratings.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { startTransaction, waitForBlockedQuery } from '../../../../test/locks.ts';
import { changeRatings } from './ratingTotals.ts';

describe.each(['store', 'item'])('POST /ratings with targetType %s', targetType => {
  it('replaces the previous rating of the same member', async () => {
    const { target } = await createRatingTarget(targetType);
    const { id, author } = await createRating(target, { stars: 2, text: 'Slow' });

    await author.api.post('/ratings').send({ ...target, stars: 5 });

    const { body: page } = await visitorApi.get('/ratings').query(target);
    expect(page.data).toMatchObject([{ id, ...target, stars: 5, text: '', editedAt: expect.any(String) }]);
  });

  it('refuses the owner', async () => {
    const { owner, target } = await createRatingTarget(targetType);

    const response = await owner.api.post('/ratings').send({ ...target, stars: 5 });

    expect(response.body).toMatchObject({ status: 409, code: 'own_listing' });
  });

  it('refuses a target whose store is unpublished', async () => {
    const { owner, store, target } = await createRatingTarget(targetType);
    await owner.api.post(`/stores/${store.id}/unpublish`);
    const member = await createUser();

    const response = await member.api.post('/ratings').send({ ...target, stars: 5 });

    expect(response.status).toBe(404);
  });
});

describe('POST /ratings', () => {
  it.each([
    ['0 stars', { stars: 0 }, { path: 'stars', code: 'too_small' }],
    ['6 stars', { stars: 6 }, { path: 'stars', code: 'too_large' }],
    ['4.5 stars', { stars: 4.5 }, { path: 'stars', code: 'invalid' }],
    ['501 characters', { stars: 5, text: 'ق'.repeat(501) }, { path: 'text', code: 'too_long' }],
  ])('rejects %s', async (_name, fields, expectedError) => {
    const { target } = await createRatingTarget();
    const member = await createUser();

    const response = await member.api.post('/ratings').send({ ...target, ...fields });

    expect(response.body).toMatchObject({ status: 422, errors: [expectedError] });
  });

  it('counts an emoji as one character', async () => {
    const { target } = await createRatingTarget();

    const rating = await createRating(target, { text: '😋'.repeat(500) });

    expect(rating.text).toBe('😋'.repeat(500));
  });

  it("refuses a store's id given as an item", async () => {
    const { target } = await createRatingTarget('store');
    const member = await createUser();

    const response = await member.api.post('/ratings').send({ ...target, targetType: 'item', stars: 5 });

    expect(response.status).toBe(404);
  });

  it('keeps a hidden rating hidden when it is resubmitted', async () => {
    const { target } = await createRatingTarget();
    const rating = await createRating(target);
    await hideRating(rating, 'Advertising');

    const response = await rating.author.api.post('/ratings').send({ ...target, stars: 1 });

    expect(response.body).toMatchObject({ stars: 1, status: 'hidden', hiddenReason: 'Advertising' });
  });
});

describe('DELETE /ratings/:id', () => {
  it("deletes the caller's rating", async () => {
    const { target } = await createRatingTarget();
    const { id, author } = await createRating(target);

    await author.api.delete(`/ratings/${id}`).expect(204);

    const { body: page } = await visitorApi.get('/ratings').query(target);
    expect(page.data).toEqual([]);
  });

  it("refuses the store's owner", async () => {
    const { owner, target } = await createRatingTarget();
    const rating = await createRating(target);

    const response = await owner.api.delete(`/ratings/${rating.id}`);

    expect(response.status).toBe(403);
  });

  it('refuses a hidden rating', async () => {
    const { target } = await createRatingTarget();
    const rating = await createRating(target);
    await hideRating(rating);

    const response = await rating.author.api.delete(`/ratings/${rating.id}`);

    expect(response.status).toBe(403);
  });

  it('refuses a rating that a concurrent transaction hides', async () => {
    const { target } = await createRatingTarget();
    const rating = await createRating(target);
    const moderation = await startTransaction();
    await changeRatings(moderation, target, () =>
      moderation.updateTable('ratings').set({ status: 'hidden' }).execute(),
    );

    const [response] = await Promise.all([
      rating.author.api.delete(`/ratings/${rating.id}`),
      waitForBlockedQuery().then(() => moderation.commit().execute()),
    ]);

    expect(response.status).toBe(403);
  });
});

describe('PUT /ratings/:id/reply', () => {
  it.each(['store', 'item'])("publishes the owner's latest reply for targetType %s", async targetType => {
    const { owner, target } = await createRatingTarget(targetType);
    const rating = await createRating(target);

    await owner.api.put(`/ratings/${rating.id}/reply`).send({ text: 'Thanks' });
    await owner.api.put(`/ratings/${rating.id}/reply`).send({ text: 'Thank you' });

    const { body: page } = await visitorApi.get('/ratings').query(target);
    expect(page.data).toMatchObject([{ reply: { text: 'Thank you' } }]);
  });

  it('refuses a member who does not own the store', async () => {
    const { target } = await createRatingTarget();
    const { id, author } = await createRating(target);

    const response = await author.api.put(`/ratings/${id}/reply`).send({ text: 'Thanks' });

    expect(response.status).toBe(403);
  });

  it('rejects a blank reply', async () => {
    const { owner, target } = await createRatingTarget();
    const rating = await createRating(target);

    const response = await owner.api.put(`/ratings/${rating.id}/reply`).send({ text: ' \n' });

    expect(response.body.errors).toEqual([{ path: 'text', code: 'required' }]);
  });
});

describe('an identical resubmission', () => {
  it('is not marked edited', async () => {
    const { target } = await createRatingTarget();
    const { author, stars, text } = await createRating(target);

    const response = await author.api.post('/ratings').send({ ...target, stars, text });

    expect(response.body.editedAt).toBeNull();
  });
});

describe('DELETE /ratings/:id/reply', () => {
  it('removes the reply', async () => {
    const { owner, target } = await createRatingTarget();
    const rating = await createRating(target);
    await owner.api.put(`/ratings/${rating.id}/reply`).send({ text: 'Thank you' }).expect(200);

    await owner.api.delete(`/ratings/${rating.id}/reply`).expect(204);

    expect((await owner.api.get(`/ratings/${rating.id}`)).body.reply).toBeNull();
  });

  it('succeeds for a rating without a reply', async () => {
    const { owner, target } = await createRatingTarget();
    const rating = await createRating(target);

    expect((await owner.api.delete(`/ratings/${rating.id}/reply`)).status).toBe(204);
  });
});
