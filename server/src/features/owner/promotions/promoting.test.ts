import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createItem } from '../../../../test/factories/items.ts';
import { createOwnerWithStore, createPromotion, postPromotion } from '../../../../test/factories/promotions.ts';
import { BERLIN, createPublishedStore, setStoreColumns } from '../../../../test/factories/stores.ts';
import { getCoinBalance } from '../../../../test/factories/wallet.ts';
import { computeDestination } from '../../../../test/geodesy.ts';
import { database, setCurrentTime } from '../../../../test/testServer.ts';

function listPromotionRows() {
  return database.selectFrom('promotions').selectAll().execute();
}

describe('POST /promotions', () => {
  it.each([
    ['day1', 10, '2027-02-13T12:00:00.000Z'],
    ['day7', 50, '2027-02-19T12:00:00.000Z'],
    ['day30', 150, '2027-03-14T12:00:00.000Z'],
  ])('sells %s for a balance of exactly %i coins', async (plan, coins, endsAt) => {
    setCurrentTime('2027-02-12T12:00Z');
    const { owner, store } = await createOwnerWithStore({ coins });

    const promotion = await createPromotion(owner, store, { plan });

    expect(promotion).toMatchObject({ coinsSpent: coins, startsAt: '2027-02-12T12:00:00.000Z', endsAt });
    expect(await getCoinBalance(owner)).toBe(0);
  });

  it('ranks the store above a nearer one', async () => {
    const { owner, store } = await createOwnerWithStore(computeDestination(BERLIN, 2));
    await createPublishedStore(owner);

    await createPromotion(owner, store);

    const { body: page } = await visitorApi.get('/stores').query(BERLIN);
    expect(page.data).toMatchObject([{ id: store.id, isPromoted: true }, { isPromoted: false }]);
  });

  it('promotes an item without promoting its store', async () => {
    const { owner, store } = await createOwnerWithStore();
    const item = await createItem(owner, store);

    await createPromotion(owner, item);

    expect((await visitorApi.get(`/items/${item.id}`)).body.isPromoted).toBe(true);
    expect((await visitorApi.get(`/stores/${store.id}`)).body.isPromoted).toBe(false);
  });

  it('refuses day7 from 40 coins and changes nothing', async () => {
    const { owner, store } = await createOwnerWithStore({ coins: 40 });

    const response = await postPromotion(owner, store);

    expect(response.body).toMatchObject({ status: 409, code: 'insufficient_coins' });
    expect(await getCoinBalance(owner)).toBe(40);
    expect((await visitorApi.get(`/stores/${store.id}`)).body.promotedUntil).toBeNull();
  });

  it('gives one promotion for 20 simultaneous day7 requests from 60 coins', async () => {
    const { owner, store } = await createOwnerWithStore({ coins: 60 });

    const responses = await Promise.all(Array.from({ length: 20 }, () => postPromotion(owner, store)));

    expect(responses.filter(response => response.body.code === 'insufficient_coins')).toHaveLength(19);
    expect(await listPromotionRows()).toHaveLength(1);
    expect(await getCoinBalance(owner)).toBe(10);
  });

  it('starts a second promotion where the first ends', async () => {
    const { owner, store } = await createOwnerWithStore();
    const firstPromotion = await createPromotion(owner, store);

    const secondPromotion = await createPromotion(owner, store);

    expect(secondPromotion.startsAt).toBe(firstPromotion.endsAt);
  });

  it('adds up the days of simultaneous promotions', async () => {
    setCurrentTime('2027-02-12T12:00Z');
    const { owner, store } = await createOwnerWithStore();
    const item = await createItem(owner, store);

    await Promise.all(Array.from({ length: 5 }, () => createPromotion(owner, item, { plan: 'day1' })));

    expect((await visitorApi.get(`/items/${item.id}`)).body.promotedUntil).toBe('2027-02-17T12:00:00.000Z');
  });

  it('starts now when the last promotion has ended', async () => {
    setCurrentTime('2027-02-12T12:00Z');
    const { owner, store } = await createOwnerWithStore();
    await setStoreColumns(store, { promotedUntil: '2027-02-01T00:00Z' });

    expect((await createPromotion(owner, store)).startsAt).toBe('2027-02-12T12:00:00.000Z');
  });

  it.each(['draft', 'hidden'])('refuses a %s store and its items', async status => {
    const { owner, store } = await createOwnerWithStore();
    const item = await createItem(owner, store);
    await setStoreColumns(store, { status });

    expect((await postPromotion(owner, store)).body.code).toBe('listing_not_published');
    expect((await postPromotion(owner, item)).body.code).toBe('listing_not_published');
  });

  it('refuses an unavailable item', async () => {
    const { owner, store } = await createOwnerWithStore();
    const item = await createItem(owner, store, { isAvailable: false });

    expect((await postPromotion(owner, item)).body.code).toBe('item_unavailable');
  });

  it("refuses another owner's store and items", async () => {
    const { owner, store } = await createOwnerWithStore();
    const item = await createItem(owner, store);
    const { owner: otherOwner } = await createOwnerWithStore();

    expect((await postPromotion(otherOwner, store)).status).toBe(403);
    expect((await postPromotion(otherOwner, item)).status).toBe(403);
  });

  it("keeps the listing's name after the store is deleted", async () => {
    const { owner, store } = await createOwnerWithStore();
    await createPromotion(owner, await createItem(owner, store, { title: 'Baklava' }));

    await owner.api.delete(`/stores/${store.id}`).expect(204);

    expect(await listPromotionRows()).toMatchObject([{ targetName: 'Baklava' }]);
  });
});

describe('the Idempotency-Key of POST /promotions', () => {
  it('answers a retry with the first promotion, although the balance no longer covers it', async () => {
    const { owner, store } = await createOwnerWithStore({ coins: 60 });
    const promotion = await createPromotion(owner, store, { idempotencyKey: 'key-1' });

    expect(await createPromotion(owner, store, { idempotencyKey: 'key-1' })).toEqual(promotion);
  });

  it('charges once for 20 simultaneous requests', async () => {
    const { owner, store } = await createOwnerWithStore({ coins: 500 });

    await Promise.all(Array.from({ length: 20 }, () => createPromotion(owner, store, { idempotencyKey: 'key-1' })));

    expect(await getCoinBalance(owner)).toBe(450);
  });

  it('cannot be reused for another plan', async () => {
    const { owner, store } = await createOwnerWithStore();
    await createPromotion(owner, store, { idempotencyKey: 'key-1' });

    const response = await postPromotion(owner, store, { idempotencyKey: 'key-1', plan: 'day1' });

    expect(response.body).toMatchObject({ status: 409, code: 'idempotency_key_reused' });
  });

  it('is separate for each user', async () => {
    const first = await createOwnerWithStore();
    const second = await createOwnerWithStore();
    await createPromotion(first.owner, first.store, { idempotencyKey: 'key-1' });

    const promotion = await createPromotion(second.owner, second.store, { idempotencyKey: 'key-1' });

    expect(promotion.targetId).toBe(second.store.id);
  });

  it('charges each request that omits it', async () => {
    const { owner, store } = await createOwnerWithStore({ coins: 20 });
    const input = { targetType: 'store', targetId: store.id, plan: 'day1' };

    await owner.api.post('/promotions').send(input).expect(201);
    await owner.api.post('/promotions').send(input).expect(201);

    expect(await getCoinBalance(owner)).toBe(0);
  });
});

describe('GET /promotions/outcome', () => {
  it('returns the promotion that the key bought', async () => {
    const { owner, store } = await createOwnerWithStore();
    const promotion = await createPromotion(owner, store, { idempotencyKey: 'key-1' });

    const response = await owner.api.get('/promotions/outcome?idempotencyKey=key-1');

    expect(response.body).toEqual({ promotion });
  });

  it('returns null for a key that only another member used', async () => {
    const { owner, store } = await createOwnerWithStore();
    const { owner: otherOwner } = await createOwnerWithStore();
    await createPromotion(owner, store, { idempotencyKey: 'key-1' });

    const response = await otherOwner.api.get('/promotions/outcome?idempotencyKey=key-1');

    expect(response.body).toEqual({ promotion: null });
  });
});
