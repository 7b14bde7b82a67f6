import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createOwnerWithStore } from '../../../../test/factories/promotions.ts';
import { createOwnershipRequest, postAsAdmin } from '../../../../test/factories/storeRequests.ts';
import { createUnclaimedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';
import { searchStoreNames } from '../../../../test/textSearch.ts';

async function createStorePair() {
  const { owner, store: target } = await createOwnerWithStore({ name: 'Jasmine House' });
  return { store: await createUnclaimedStore({ name: 'Cedar House' }), target, owner };
}

function postMerge(store, target) {
  return postAsAdmin(`stores/${store.id}/merge`, { targetId: target.id });
}

function rateStore(member, store, stars) {
  return member.api.post('/ratings').send({ targetType: 'store', targetId: store.id, stars }).expect(200);
}

async function createFavoriteHolder(store) {
  const member = await createUser();
  await member.api.put(`/stores/${store.id}/favorite`).expect(204);
  return member;
}

async function fetchStore({ id }) {
  return (await visitorApi.get(`/stores/${id}`)).body;
}

describe('POST /admin/api/stores/:id/merge', () => {
  it('removes the merged store from the search', async () => {
    const { store, target } = await createStorePair();

    await postMerge(store, target);

    expect(await searchStoreNames('Cedar')).toEqual([]);
  });

  it('leads the old id to the remaining store, also after a second merge', async () => {
    const { store, target } = await createStorePair();
    const firstStore = await createUnclaimedStore();
    await postMerge(firstStore, store);

    await postMerge(store, target);

    expect(await fetchStore(firstStore)).toMatchObject({ id: target.id });
  });

  it('shows the remaining store on the old share page', async () => {
    const { store, target } = await createStorePair();

    await postMerge(store, target);

    expect((await visitorApi.get(`/share/stores/${store.id}`).redirects(1)).text).toContain('Jasmine House');
  });

  it('keeps each favourite once', async () => {
    const { store, target } = await createStorePair();
    const members = [await createUser(), await createUser()];
    await Promise.all(members.map(member => member.api.put(`/stores/${store.id}/favorite`)));
    await members[0].api.put(`/stores/${target.id}/favorite`);

    await postMerge(store, target);

    const responses = await Promise.all(members.map(member => member.api.get('/me/favorites')));
    expect(responses.map(response => response.body.data)).toMatchObject([[{ id: target.id }], [{ id: target.id }]]);
  });

  it.each([
    { ratedNames: ['store', 'target'] },
    { ratedNames: ['target', 'store'] },
    { ratedNames: ['store', 'target', 'store'] },
  ])("keeps the newest of a member's ratings of $ratedNames", async ({ ratedNames }) => {
    const pair = await createStorePair();
    const member = await createUser();
    for (const [index, name] of ratedNames.entries()) {
      setCurrentTime(`2030-03-0${index + 1}T12:00:00Z`);
      await rateStore(member, pair[name], index + 1);
    }

    await postMerge(pair.store, pair.target);

    expect(await fetchStore(pair.target)).toMatchObject({ ratingCount: 1, ratingAvg: ratedNames.length });
  });

  it("deletes the remaining owner's rating", async () => {
    const { store, target, owner } = await createStorePair();
    await rateStore(owner, store, 5);
    await rateStore(await createUser(), store, 2);

    await postMerge(store, target);

    expect(await fetchStore(target)).toMatchObject({ ratingCount: 1, ratingAvg: 2 });
  });

  it.each([
    ['moves the block of a member', () => createUser(), 1],
    ["drops the block of the remaining store's owner", ({ owner }) => owner, 0],
    ['drops the block of a member who has saved the remaining store', ({ target }) => createFavoriteHolder(target), 0],
  ])('%s', async (_description, getBlocker, expectedCount) => {
    const pair = await createStorePair();
    const blocker = await getBlocker(pair);
    await blocker.api.put(`/stores/${pair.store.id}/block`).expect(204);

    await postMerge(pair.store, pair.target);

    const { body: blocks } = await blocker.api.get('/me/blocks').expect(200);
    expect(blocks.data).toMatchObject(Array(expectedCount).fill({ storeId: pair.target.id }));
  });

  it('drops the favourite of a member who has blocked the remaining store', async () => {
    const { store, target } = await createStorePair();
    const member = await createFavoriteHolder(store);
    await member.api.put(`/stores/${target.id}/block`).expect(204);

    await postMerge(store, target);

    expect((await member.api.get('/me/favorites')).body.data).toEqual([]);
  });

  it('moves an open ownership request', async () => {
    const { store, target } = await createStorePair();
    const { member } = await createOwnershipRequest(store);

    await postMerge(store, target);

    expect((await member.api.get('/me/store-requests')).body.data).toMatchObject([{ storeId: target.id }]);
  });

  it('returns the merged listing when the remaining owner deletes their store', async () => {
    const { store, target, owner } = await createStorePair();
    await rateStore(await createUser(), store, 2);
    await postMerge(store, target);

    await owner.api.delete(`/stores/${target.id}`).expect(204);

    expect(await fetchStore(store)).toMatchObject({ name: 'Cedar House', source: 'operator', ratingCount: 1 });
  });

  it('succeeds when it is repeated', async () => {
    const { store, target } = await createStorePair();
    await postMerge(store, target);

    expect((await postMerge(store, target)).status).toBe(204);
  });

  it('refuses to merge an owned store away', async () => {
    const { store, target } = await createStorePair();

    expect((await postMerge(target, store)).body.code).toBe('store_has_owner');
  });

  it('refuses to merge a store into itself', async () => {
    const store = await createUnclaimedStore();

    expect((await postMerge(store, store)).body.errors).toMatchObject([{ path: 'targetId' }]);
  });

  it('refuses a target that is merged', async () => {
    const [store, target] = [await createUnclaimedStore(), await createUnclaimedStore()];
    await postMerge(target, store);

    expect((await postMerge(store, target)).body.errors).toMatchObject([{ path: 'targetId' }]);
  });
});
