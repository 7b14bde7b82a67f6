import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createItem } from '../../../../test/factories/items.ts';
import { createOffer } from '../../../../test/factories/offers.ts';
import { createOwnerWithStore, createPromotion } from '../../../../test/factories/promotions.ts';
import { BERLIN, setStoreColumns } from '../../../../test/factories/stores.ts';
import { computeDestination } from '../../../../test/geodesy.ts';
import { database, setCurrentTime } from '../../../../test/testServer.ts';

async function createPromotedItem(title, { distanceKm = 1, ...storeFields } = {}) {
  const { owner, store } = await createOwnerWithStore({ ...computeDestination(BERLIN, distanceKm), ...storeFields });
  const promotion = await createPromotion(owner, await createItem(owner, store, { title }));
  return { owner, store, promotion };
}

async function searchItems(query = {}) {
  const { body: page } = await visitorApi
    .get('/promotions/items')
    .query({ ...BERLIN, ...query })
    .expect(200);
  return page;
}

async function searchTitles(query) {
  return (await searchItems(query)).data.map(item => item.title);
}

describe('GET /promotions/items', () => {
  it('lists the nearest item first, with its distance', async () => {
    await createPromotedItem('Baklava', { distanceKm: 3 });
    await createPromotedItem('Falafel', { distanceKm: 1 });

    expect((await searchItems()).data).toMatchObject([
      { title: 'Falafel', distanceKm: expect.closeTo(1) },
      { title: 'Baklava', distanceKm: expect.closeTo(3) },
    ]);
  });

  it('omits an item outside the radius', async () => {
    await createPromotedItem('Falafel', { distanceKm: 5.1 });

    expect(await searchTitles({ radius: 5 })).toEqual([]);
  });

  it('omits an item that has become unavailable', async () => {
    const { owner, promotion } = await createPromotedItem('Falafel');

    await owner.api.patch(`/items/${promotion.targetId}`).send({ isAvailable: false }).expect(200);

    expect(await searchTitles()).toEqual([]);
  });

  it("omits the store's other items", async () => {
    const { owner, store } = await createPromotedItem('Falafel');
    await createItem(owner, store, { title: 'Baklava' });

    expect(await searchTitles()).toEqual(['Falafel']);
  });

  it('omits an item from the instant its promotion ends', async () => {
    const { promotion } = await createPromotedItem('Falafel');
    setCurrentTime(promotion.endsAt);

    expect(await searchTitles()).toEqual([]);
  });

  it.each(['draft', 'hidden'])('omits the item of a %s store', async status => {
    const { store } = await createPromotedItem('Falafel');
    await setStoreColumns(store, { status });

    expect(await searchTitles()).toEqual([]);
  });

  it("filters by the store's category", async () => {
    await createPromotedItem('Falafel', { category: 'restaurant' });
    await createPromotedItem('Baklava', { category: 'bakery_sweets' });

    expect(await searchTitles({ category: 'bakery_sweets' })).toEqual(['Baklava']);
  });

  it.each([{ halal: true }, { attribute: 'delivery' }])('filters by %j', async filters => {
    await createPromotedItem('Falafel');
    await createPromotedItem('Baklava', { halal: 'all', attributes: ['delivery'] });

    expect(await searchTitles(filters)).toEqual(['Baklava']);
  });

  it('filters by hasOffer', async () => {
    await createPromotedItem('Falafel');
    const { owner, store } = await createPromotedItem('Baklava');
    await createOffer(owner, store);

    expect(await searchTitles({ hasOffer: true })).toEqual(['Baklava']);
  });

  it('matches text across scripts', async () => {
    await createPromotedItem('صحن فلافل');
    await createPromotedItem('زيت زيتون');

    expect(await searchTitles({ q: 'falafel' })).toEqual(['صحن فلافل']);
  });

  it('omits a promoted item when only another item of its store matches the text', async () => {
    const { owner, store } = await createPromotedItem('Baklava');
    await createItem(owner, store, { title: 'Falafel' });

    expect(await searchTitles({ q: 'falafel' })).toEqual([]);
  });

  it('omits a prefix match when a store matches the text exactly', async () => {
    await createPromotedItem('Zentrovia box');
    await createOwnerWithStore({ name: 'Zentro' });

    expect(await searchTitles({ q: 'zentro' })).toEqual([]);
  });

  it('lists nothing when the text matches no store', async () => {
    await createPromotedItem('Falafel');

    expect(await searchTitles({ q: 'xylophone' })).toEqual([]);
  });

  it('pages through the items of one store without repeating any', async () => {
    const { owner, store } = await createPromotedItem('Falafel');
    await createPromotion(owner, await createItem(owner, store, { title: 'Baklava' }));
    await createPromotion(owner, await createItem(owner, store, { title: 'Hummus' }));

    const firstPage = await searchItems({ limit: 2 });
    const secondPage = await searchItems({ limit: 2, cursor: firstPage.nextCursor });

    const titles = [...firstPage.data, ...secondPage.data].map(item => item.title);
    expect(titles.toSorted()).toEqual(['Baklava', 'Falafel', 'Hummus']);
  });

  describe('with perStoreLimit', () => {
    const TITLES = ['Baklava', 'Hummus', 'Kunafa', 'Tabbouleh'];

    async function createStoreWithPromotedItems() {
      const { owner, store } = await createOwnerWithStore(BERLIN);
      for (const title of TITLES) {
        await createItem(owner, store, { title });
      }
      await database.updateTable('items').set({ promotedUntil: '2100-01-01' }).execute();
    }

    it('leaves room for a more distant store', async () => {
      await createStoreWithPromotedItems();
      await createPromotedItem('Falafel', { distanceKm: 3 });

      expect((await searchTitles({ perStoreLimit: 2, limit: 3 }))[2]).toBe('Falafel');
    });

    it('counts only the items that match the text', async () => {
      await createStoreWithPromotedItems();

      const results = await Promise.all(TITLES.map(q => searchTitles({ perStoreLimit: 1, q })));

      expect(results.flat()).toEqual(TITLES);
    });

    it("gives each of a store's items a turn", async () => {
      await createStoreWithPromotedItems();
      const shownTitles = [];

      for (let hour = 0; hour < 24; hour += 1) {
        setCurrentTime(new Date(Date.UTC(2030, 0, 1, hour)).toISOString());
        shownTitles.push(...(await searchTitles({ perStoreLimit: 2 })));
      }

      expect(new Set(shownTitles)).toEqual(new Set(TITLES));
    });
  });
});
