import { beforeEach, describe, expect, it } from 'vitest';

import { createItem } from '../../../../test/factories/items.ts';
import { createClaim, createStoreWithOffer } from '../../../../test/factories/offers.ts';
import { createOwnerWithStore, createPromotion } from '../../../../test/factories/promotions.ts';
import { createPublishedStore, setStoreColumns } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { createVisit, getAnalytics } from '../../../../test/factories/visits.ts';
import { database, setCurrentTime } from '../../../../test/testServer.ts';

const NEW_YORK = { lat: 40.71, lng: -74.01 };

async function listPromotedDates(owner, store) {
  const { days } = await getAnalytics(owner, store);
  return days.filter(day => day.isPromoted).map(day => day.date);
}

beforeEach(() => setCurrentTime('2027-02-12T12:00Z'));

describe('GET /stores/:id/analytics', () => {
  it('fills the days without visits with zeros', async () => {
    const { owner, store } = await createOwnerWithStore();
    await createVisit(store);
    setCurrentTime('2027-02-14T12:00Z');

    const { days } = await getAnalytics(owner, store);

    expect(days.map(day => day.views)).toEqual([0, 0, 0, 0, 1, 0, 0]);
  });

  it('lists 30 distinct local dates across a change to summer time', async () => {
    const { owner, store } = await createOwnerWithStore();
    setCurrentTime('2027-03-29T22:30Z');

    const { days } = await getAnalytics(owner, store, 30);

    const expectedDates = Array.from({ length: 30 }, (_, index) => `2027-03-${String(index + 1).padStart(2, '0')}`);
    expect(days.map(day => day.date)).toEqual(expectedDates);
  });

  it.each([
    ['2027-02-18T12:00Z', 1, 0],
    ['2027-02-19T12:00Z', 0, 1],
    ['2027-02-25T12:00Z', 0, 1],
    ['2027-02-26T12:00Z', 0, 0],
  ])('at %s counts a view of 12 February as %i current and %i previous', async (time, currentCount, previousCount) => {
    const { owner, store } = await createOwnerWithStore();
    await createVisit(store);
    setCurrentTime(time);

    const { totals, previousTotals } = await getAnalytics(owner, store);

    expect([totals.views, previousTotals.views]).toEqual([currentCount, previousCount]);
  });

  it('counts a claim and its redemption on their own local days', async () => {
    const { owner, store, offer } = await createStoreWithOffer();
    const { code } = await createClaim(await createUser(), offer);
    setCurrentTime('2027-02-12T23:30Z');
    await owner.api.post(`/stores/${store.id}/redemptions`).send({ code });

    const { days } = await getAnalytics(owner, store);

    expect(days.slice(-2)).toMatchObject([
      { date: '2027-02-12', claims: 1, redemptions: 0 },
      { date: '2027-02-13', claims: 0, redemptions: 1 },
    ]);
  });

  it('keeps the claims of a deleted offer', async () => {
    const { owner, store, offer } = await createStoreWithOffer();
    await createClaim(await createUser(), offer);

    await database.deleteFrom('offers').execute();

    expect((await getAnalytics(owner, store)).totals.claims).toBe(1);
  });

  it("gives the store's average rating", async () => {
    const { owner, store } = await createOwnerWithStore();
    await setStoreColumns(store, { ratingAvg: 4.5, ratingCount: 2 });

    expect((await getAnalytics(owner, store)).totals).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
  });

  it('marks each day that a promotion overlaps', async () => {
    const { owner, store } = await createOwnerWithStore();
    await createPromotion(owner, store, { plan: 'day1' });
    setCurrentTime('2027-02-15T12:00Z');

    expect(await listPromotedDates(owner, store)).toEqual(['2027-02-12', '2027-02-13']);
  });

  it('marks a day on which an item was promoted', async () => {
    const { owner, store } = await createOwnerWithStore();
    await createPromotion(owner, await createItem(owner, store));

    expect(await listPromotedDates(owner, store)).toEqual(['2027-02-12']);
  });

  it('refuses another owner', async () => {
    const { store } = await createOwnerWithStore();
    const { owner: otherOwner } = await createOwnerWithStore();

    expect((await otherOwner.api.get(`/stores/${store.id}/analytics?days=7`)).status).toBe(403);
  });

  it.each(['14', '', 'week'])('rejects days=%s', async days => {
    const { owner, store } = await createOwnerWithStore();

    expect((await owner.api.get(`/stores/${store.id}/analytics?days=${days}`)).status).toBe(422);
  });
});

describe('GET /me/analytics/today', () => {
  it("uses each store's own local day", async () => {
    const { owner, store: berlinStore } = await createOwnerWithStore();
    const newYorkStore = await createPublishedStore(owner, NEW_YORK);
    await createVisit(berlinStore);
    await createVisit(newYorkStore);
    setCurrentTime('2027-02-12T23:30Z');

    const response = await owner.api.get('/me/analytics/today');

    expect(response.body.data).toMatchObject([{ storeId: newYorkStore.id, views: 1 }]);
  });

  it("omits other owners' stores", async () => {
    const { store } = await createOwnerWithStore();
    const member = await createUser();
    await createVisit(store);

    expect((await member.api.get('/me/analytics/today')).body.data).toEqual([]);
  });
});
