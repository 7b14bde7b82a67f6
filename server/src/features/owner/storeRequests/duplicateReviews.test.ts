import { describe, expect, it } from 'vitest';

import { createAdmin, listAdminEntries } from '../../../../test/factories/admins.ts';
import { receiveNotifications } from '../../../../test/factories/notifications.ts';
import { postAsAdmin } from '../../../../test/factories/storeRequests.ts';
import { createDraftStore, createPublishedStore, createUnclaimedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';

/** Requests the name of a listed store for a store that `createStore` makes. */
async function createReview(createStore = createDraftStore) {
  const listedStore = await createUnclaimedStore({ name: 'Cedar House' });
  const owner = await createUser();
  const path = `/stores/${(await createStore(owner)).id}`;
  const { body } = await owner.api.post(`${path}/duplicate-reviews`).send({ name: 'Cedar House Express' }).expect(201);
  return { id: body.id, owner, path, listedStore };
}

describe('a duplicate review', () => {
  it('shows an administrator the proposed store beside the listed one', async () => {
    const { listedStore } = await createReview();

    expect(await listAdminEntries(await createAdmin(), 'duplicate-reviews')).toMatchObject([
      { store: { name: 'Cedar House Express' }, duplicateStore: { id: listedStore.id } },
    ]);
  });

  it('is refused for a store that duplicates no other', async () => {
    const owner = await createUser();
    const store = await createDraftStore(owner);

    const response = await owner.api.post(`/stores/${store.id}/duplicate-reviews`).send({});

    expect(response.body.code).toBe('store_not_duplicate');
  });

  it.each([createDraftStore, createPublishedStore])(
    'publishes the proposal when approved: $name',
    async createStore => {
      const { id, owner, path } = await createReview(createStore);

      await postAsAdmin(`duplicate-reviews/${id}/approve`);

      expect((await owner.api.get(path)).body).toMatchObject({ name: 'Cedar House Express', status: 'published' });
    },
  );

  it('does not publish a store that was hidden since', async () => {
    const { id, path } = await createReview();
    await postAsAdmin(`${path.slice(1)}/hide`, { reason: 'Fraud' });

    expect((await postAsAdmin(`duplicate-reviews/${id}/approve`)).body.code).toBe('store_hidden');
  });

  it.each([
    ['approve', 'duplicate_review_approved'],
    ['reject', 'duplicate_review_rejected'],
  ])('notifies the owner of the decision to %s', async (action, kind) => {
    const { id, owner } = await createReview();

    await postAsAdmin(`duplicate-reviews/${id}/${action}`, { reason: 'It is the same shop' });

    expect(await receiveNotifications(owner)).toMatchObject([{ kind }]);
  });

  it('is withdrawn when the owner renames the store', async () => {
    const { owner, path } = await createReview();

    await owner.api.patch(path).send({ name: 'Olive Branch' }).expect(200);

    expect((await owner.api.get('/me/store-requests')).body.data).toEqual([]);
  });
});
