import { describe, expect, it } from 'vitest';

import { createDraftStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

describe('GET /stores/:id', () => {
  it("hides another member's draft", async () => {
    const store = await createDraftStore(await createUser());
    const otherMember = await createUser();

    const response = await otherMember.api.get(`/stores/${store.id}`);

    expect(response.status).toBe(404);
  });
});

describe('GET /me/stores', () => {
  it("omits other members' stores", async () => {
    await createDraftStore(await createUser());
    const member = await createUser();

    const response = await member.api.get('/me/stores');

    expect(response.body).toEqual({ data: [], nextCursor: null });
  });

  it('pages through stores that were created at the same instant', async () => {
    setCurrentTime('2027-02-01T10:00Z');
    const owner = await createUser();
    const stores = await Promise.all(Array.from({ length: 3 }, () => createDraftStore(owner)));

    const { body: firstPage } = await owner.api.get('/me/stores').query({ limit: 2 });
    const { body: lastPage } = await owner.api.get('/me/stores').query({ limit: 2, cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.data, ...lastPage.data].map(store => store.id);
    expect(listedIds.toSorted()).toEqual(stores.map(store => store.id).toSorted());
    expect(lastPage.nextCursor).toBeNull();
  });
});
