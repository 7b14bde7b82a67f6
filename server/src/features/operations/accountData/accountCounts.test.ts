import { describe, expect, it } from 'vitest';

import { createClaim, createStoreWithOffer } from '../../../../test/factories/offers.ts';
import { createDraftStore, createPublishedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

describe('GET /me/counts', () => {
  it("counts the caller's stores, drafts included", async () => {
    const owner = await createUser();
    await createDraftStore(owner);
    await createPublishedStore(await createUser());

    const response = await owner.api.get('/me/counts');

    expect(response.body).toEqual({
      storeCount: 1,
      onceUnclaimedStoreCount: 0,
      openClaimCount: 0,
      customerClaimCount: 0,
      favoriteCount: 0,
    });
  });

  it.each([
    ['2027-02-05T12:00Z', 1],
    ['2027-02-15T12:00Z', 0],
  ])('at %s, counts %i open claims on an offer that ends on 10 February', async (time, expectedCount) => {
    setCurrentTime('2027-02-01T12:00Z');
    const { offer } = await createStoreWithOffer({ endsAt: '2027-02-10' });
    const member = await createUser();
    await createClaim(member, offer);
    setCurrentTime(time);

    const response = await member.api.get('/me/counts');

    expect(response.body.openClaimCount).toBe(expectedCount);
  });

  it('counts only the favourites that are published', async () => {
    const [owner, member] = [await createUser(), await createUser()];
    const stores = [await createPublishedStore(owner), await createPublishedStore(owner)];
    await Promise.all(stores.map(store => member.api.put(`/stores/${store.id}/favorite`).expect(204)));
    await owner.api.post(`/stores/${stores[0].id}/unpublish`).expect(200);

    const response = await member.api.get('/me/counts');

    expect(response.body.favoriteCount).toBe(1);
  });

  it("counts the open claims of an owner's customers", async () => {
    const { owner, offer } = await createStoreWithOffer();
    await createClaim(await createUser(), offer);

    const response = await owner.api.get('/me/counts');

    expect(response.body).toMatchObject({ openClaimCount: 0, customerClaimCount: 1 });
  });
});
