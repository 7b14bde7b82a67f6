import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createItem } from '../../../../test/factories/items.ts';
import { receiveNotifications } from '../../../../test/factories/notifications.ts';
import { createClaimedOffer } from '../../../../test/factories/offers.ts';
import { createOwnerWithStore, createPromotion } from '../../../../test/factories/promotions.ts';
import { createRating, createRatingTarget } from '../../../../test/factories/ratings.ts';
import { postAsAdmin } from '../../../../test/factories/storeRequests.ts';
import { createUnclaimedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { getCoinBalance } from '../../../../test/factories/wallet.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

async function transferStore(store, newOwner?) {
  const { email } = newOwner ?? (await createUser());
  return postAsAdmin(`stores/${store.id}/transfer`, { email });
}

describe("an administrator's transfer", () => {
  it('gives the store to the member with the typed address', async () => {
    const { store } = await createOwnerWithStore();
    const newOwner = await createUser({ email: 'huda@example.com' });

    await transferStore(store, { email: ' Huda@Example.com' });

    expect((await newOwner.api.get('/me/stores')).body.data).toMatchObject([{ id: store.id, status: 'published' }]);
  });

  it('refuses an unverified address', async () => {
    const response = await transferStore(await createUnclaimedStore(), await createUser({ emailVerified: false }));

    expect(response.body.errors).toEqual([{ path: 'email', code: 'member_unknown' }]);
  });

  it('makes a store without a photo a draft', async () => {
    const newOwner = await createUser();

    await transferStore(await createUnclaimedStore(), newOwner);

    expect((await newOwner.api.get('/me/stores')).body.data).toMatchObject([
      { status: 'draft', missingFields: ['photos'] },
    ]);
  });

  it('notifies the former owner', async () => {
    const { owner, store } = await createOwnerWithStore();

    await transferStore(store);

    expect(await receiveNotifications(owner)).toMatchObject([{ kind: 'ownership_removed' }]);
  });

  it('cancels open claims with a notification', async () => {
    const { store, member } = await createClaimedOffer();

    await transferStore(store);

    expect(await receiveNotifications(member)).toMatchObject([{ kind: 'claim_cancelled' }]);
  });

  it.each(['store', 'item'])("deletes the new owner's rating of the %s", async targetType => {
    const { store, target } = await createRatingTarget(targetType);
    const { author } = await createRating(target);

    await transferStore(store, author);

    expect((await visitorApi.get(`/${targetType}s/${target.targetId}`)).body.ratingCount).toBe(0);
  });
});

describe('the promotions of a transferred store', () => {
  it('are refunded for their unused days', async () => {
    setCurrentTime('2030-03-01T12:00:00Z');
    const { owner, store } = await createOwnerWithStore();
    await createPromotion(owner, store, { plan: 'day30' });
    setCurrentTime('2030-03-11T12:00:00Z');

    await transferStore(store);

    const response = await owner.api.get('/wallet/transactions').query({ filter: 'promotions' });
    expect(response.body.data[0]).toMatchObject({
      type: 'promotion_refund',
      coins: 100,
      promotionTargetName: store.name,
    });
  });

  it("are refunded in full before they start, an item's too", async () => {
    setCurrentTime('2030-03-01T12:00:00Z');
    const { owner, store } = await createOwnerWithStore({ coins: 60 });
    const item = await createItem(owner, store);
    await createPromotion(owner, item, { plan: 'day1' });
    await createPromotion(owner, item, { plan: 'day7' });

    await transferStore(store);

    expect(await getCoinBalance(owner)).toBe(60);
  });

  it('are not refunded again by a second transfer', async () => {
    const { owner, store } = await createOwnerWithStore({ coins: 50 });
    await createPromotion(owner, store);
    await transferStore(store);

    await transferStore(store);

    expect(await getCoinBalance(owner)).toBe(50);
  });

  it('are not refunded for a deleted item', async () => {
    const { owner, store } = await createOwnerWithStore({ coins: 50 });
    const item = await createItem(owner, store);
    await createPromotion(owner, item);
    await owner.api.delete(`/items/${item.id}`).expect(204);

    await transferStore(store);

    expect(await getCoinBalance(owner)).toBe(0);
  });

  it('end', async () => {
    const { owner, store } = await createOwnerWithStore();
    await createPromotion(owner, store);

    await transferStore(store);

    expect((await visitorApi.get(`/stores/${store.id}`)).body.isPromoted).toBe(false);
  });
});
