import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../../test/apiClient.ts';
import { createAdmin, postAdminAction } from '../../../../../test/factories/admins.ts';
import { createRating, createRatingTarget, hideRating } from '../../../../../test/factories/ratings.ts';
import { createDraftStore } from '../../../../../test/factories/stores.ts';
import { createUser } from '../../../../../test/factories/users.ts';
import { runQueuedJobs } from '../../../../../test/testServer.ts';

let admin;

beforeEach(async () => {
  admin = await createAdmin();
});

async function getBody(api, path, query = {}) {
  const { body } = await api.get(path).query(query);
  return body;
}

it.each(['stores', 'ratings'])('answers 404 for an unknown id among %s', async resource => {
  const { status } = await postAdminAction(admin, resource, randomUUID(), 'hide');

  expect(status).toBe(404);
});

it('requires a reason', async () => {
  const { body } = await postAdminAction(admin, 'stores', randomUUID(), 'hide', ' ');

  expect(body.errors).toEqual([{ path: 'reason', code: 'required' }]);
});

describe('a store', () => {
  it('is not public while hidden', async () => {
    const { store } = await createRatingTarget();

    await postAdminAction(admin, 'stores', store.id, 'hide');

    expect(await getBody(visitorApi, `/stores/${store.id}`)).toMatchObject({ code: 'not_found' });
  });

  it('shows its owner the reason', async () => {
    const { owner, store } = await createRatingTarget();

    await postAdminAction(admin, 'stores', store.id, 'hide', 'Counterfeit goods');

    expect(await getBody(owner.api, `/stores/${store.id}`)).toMatchObject({
      status: 'hidden',
      hiddenReason: 'Counterfeit goods',
    });
  });

  it('is published again when restored, also after its reason was changed', async () => {
    const { owner, store } = await createRatingTarget();
    await postAdminAction(admin, 'stores', store.id, 'hide', 'First reason');
    await postAdminAction(admin, 'stores', store.id, 'hide', 'Second reason');

    await postAdminAction(admin, 'stores', store.id, 'restore');

    expect(await getBody(owner.api, `/stores/${store.id}`)).toMatchObject({ status: 'published', hiddenReason: null });
  });

  it('is restored as a draft if it was one', async () => {
    const owner = await createUser();
    const store = await createDraftStore(owner);
    await postAdminAction(admin, 'stores', store.id, 'hide');

    await postAdminAction(admin, 'stores', store.id, 'restore');

    expect(await getBody(owner.api, `/stores/${store.id}`)).toMatchObject({ status: 'draft' });
  });

  it('is restored as a draft if its photos were removed meanwhile', async () => {
    const { owner, store } = await createRatingTarget();
    await postAdminAction(admin, 'stores', store.id, 'hide');
    await owner.api.patch(`/stores/${store.id}`).send({ photos: [] }).expect(200);

    await postAdminAction(admin, 'stores', store.id, 'restore');

    expect(await getBody(owner.api, `/stores/${store.id}`)).toMatchObject({ status: 'draft' });
  });
});

describe('a rating', () => {
  it.each(['store', 'item'])('is excluded from the average of its %s when hidden', async targetType => {
    const { target } = await createRatingTarget(targetType);
    await createRating(target, { stars: 5 });
    const rating = await createRating(target, { stars: 1 });

    await postAdminAction(admin, 'ratings', rating.id, 'hide');

    expect(await getBody(visitorApi, '/ratings/summary', target)).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  it('counts again when restored', async () => {
    const { target } = await createRatingTarget();
    const rating = await createRating(target, { stars: 2 });
    await hideRating(rating);

    await postAdminAction(admin, 'ratings', rating.id, 'restore');

    expect(await getBody(visitorApi, '/ratings/summary', target)).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
  });

  it('shows its author the reason', async () => {
    const { target } = await createRatingTarget();
    const { id, author } = await createRating(target);

    await postAdminAction(admin, 'ratings', id, 'hide', 'Insulting');

    expect(await getBody(author.api, `/ratings/${id}`)).toMatchObject({ status: 'hidden', hiddenReason: 'Insulting' });
  });

  it('notifies its author once when the same decision arrives twice', async () => {
    const { target } = await createRatingTarget();
    const { id, author } = await createRating(target);

    await Promise.all([postAdminAction(admin, 'ratings', id, 'hide'), postAdminAction(admin, 'ratings', id, 'hide')]);
    await runQueuedJobs();

    expect(await getBody(author.api, '/me/notifications')).toMatchObject({ data: [{ kind: 'rating_hidden' }] });
  });
});
