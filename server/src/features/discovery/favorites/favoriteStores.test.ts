import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { BERLIN, createDraftStore, createPublishedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

async function createFavorite(member, storeFields) {
  const owner = await createUser();
  const store = await createPublishedStore(owner, storeFields);
  await member.api.put(`/stores/${store.id}/favorite`).expect(204);
  return { owner, store };
}

async function fetchFavoriteIds(member) {
  const { body } = await member.api.get('/me/favorite-ids').expect(200);
  return body.storeIds;
}

describe('PUT /stores/:id/favorite', () => {
  it('keeps one favorite when a store is added twice', async () => {
    const member = await createUser();
    const { store } = await createFavorite(member);

    await member.api.put(`/stores/${store.id}/favorite`).expect(204);

    expect(await fetchFavoriteIds(member)).toEqual([store.id]);
  });

  it("refuses another member's draft", async () => {
    const store = await createDraftStore(await createUser());
    const member = await createUser();

    const response = await member.api.put(`/stores/${store.id}/favorite`);

    expect(response.status).toBe(404);
  });
});

describe('DELETE /stores/:id/favorite', () => {
  it("removes the caller's favorite only", async () => {
    const member = await createUser();
    const otherMember = await createUser();
    const { store } = await createFavorite(member);
    await otherMember.api.put(`/stores/${store.id}/favorite`);

    await member.api.delete(`/stores/${store.id}/favorite`).expect(204);

    expect(await fetchFavoriteIds(member)).toEqual([]);
    expect(await fetchFavoriteIds(otherMember)).toEqual([store.id]);
  });
});

describe.each(['/home', '/stores', '/stores/:id'])('isFavorite in GET %s', path => {
  async function fetchIsFavorite(api, store) {
    const { body } = await api.get(path.replace(':id', store.id)).query(BERLIN).expect(200);
    return (body.data?.[0] ?? body).isFavorite;
  }

  it('is true for the member who saved the store', async () => {
    const member = await createUser();
    const { store } = await createFavorite(member);

    expect(await fetchIsFavorite(member.api, store)).toBe(true);
  });

  it('is false for another member', async () => {
    const { owner, store } = await createFavorite(await createUser());

    expect(await fetchIsFavorite(owner.api, store)).toBe(false);
  });

  it('is false for a visitor', async () => {
    const { store } = await createFavorite(await createUser());

    expect(await fetchIsFavorite(visitorApi, store)).toBe(false);
  });
});

describe('GET /me/favorites', () => {
  it('pages from the most recently added store', async () => {
    const member = await createUser();
    await createFavorite(member, { name: 'Older' });
    setCurrentTime(Date.now() + 1000);
    await createFavorite(member, { name: 'Newer' });

    const { body: firstPage } = await member.api.get('/me/favorites').query({ limit: 1 });
    const { body: lastPage } = await member.api.get('/me/favorites').query({ cursor: firstPage.nextCursor });

    expect(firstPage.data).toMatchObject([{ name: 'Newer' }]);
    expect(lastPage).toMatchObject({ data: [{ name: 'Older' }], nextCursor: null });
  });

  it('omits an unpublished store without shortening the page', async () => {
    const member = await createUser();
    await createFavorite(member, { name: 'Published' });
    const { owner, store } = await createFavorite(member);
    await owner.api.post(`/stores/${store.id}/unpublish`);

    const response = await member.api.get('/me/favorites').query({ limit: 1 });

    expect(response.body).toMatchObject({ data: [{ name: 'Published' }], nextCursor: null });
  });

  it("omits other members' favorites", async () => {
    const { owner } = await createFavorite(await createUser());

    const response = await owner.api.get('/me/favorites');

    expect(response.body.data).toEqual([]);
  });
});
