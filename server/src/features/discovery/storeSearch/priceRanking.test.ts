import { describe, expect, it } from 'vitest';

import { insertGrocery } from '../../../../test/factories/catalogues.ts';
import { insertStores } from '../../../../test/factories/storeRows.ts';
import { fetchNearby } from '../../../../test/nearbyRequests.ts';
import { database, setCurrentTime } from '../../../../test/testServer.ts';
import { searchByText } from '../../../../test/textSearch.ts';
import { COMPARED_STORE_COUNT } from './priceRanking.ts';

const OLIVE_OIL = { title: 'زيت زيتون بكر', price: 9 };
const SARDINES = { title: 'سردين بزيت الزيتون', price: 1 };

async function searchMatchedTitles(q) {
  return (await searchByText(q)).map(store => store.matchedItem.title);
}

describe('a store search for the cheapest', () => {
  it.each([
    ['an ingredient', SARDINES],
    ['a word of the description', { title: 'مكدوس', description: 'محفوظ في زيت زيتون', price: 1 }],
  ])('shows the product, and not a cheaper item that has it as %s', async (_, otherItem) => {
    await insertGrocery([OLIVE_OIL, otherItem]);

    expect(await searchMatchedTitles('cheapest olive oil')).toEqual([OLIVE_OIL.title]);
  });

  it.each(['أرخص زيت زيتون', 'أرخص زيت زيتون حلال'])('ranks a store with only the ingredient last for %s', async q => {
    await insertGrocery([SARDINES], { distanceKm: 1, halal: 'all' });
    await insertGrocery([OLIVE_OIL], { distanceKm: 2, halal: 'all' });

    expect(await searchMatchedTitles(q)).toEqual([OLIVE_OIL.title, SARDINES.title]);
  });

  it('continues after a store that was unpublished between two pages', async () => {
    const groceries = await Promise.all([1, 2, 3, 4].map(price => insertGrocery([{ price }])));
    const query = { q: 'أرخص فريكة', limit: 2 };
    const { nextCursor } = await fetchNearby('/stores', query);
    await database.updateTable('stores').set({ status: 'draft' }).where('id', '=', groceries[1].store.id).execute();

    const { data } = await fetchNearby('/stores', { ...query, cursor: nextCursor });

    expect(data.map(store => store.matchedItem.price)).toEqual([3, 4]);
  });

  it('omits a store that has closed between two pages', async () => {
    setCurrentTime('2027-02-12T17:59+01:00');
    await insertGrocery([{ price: 1 }], { hours: { fri: '09:00-20:00' } });
    await insertGrocery([{ price: 2 }], { hours: { fri: '09:00-18:00' } });
    await insertGrocery([{ price: 3 }], { hours: { fri: '09:00-20:00' } });
    const query = { q: 'أرخص فريكة', openNow: true, limit: 1 };
    const { nextCursor } = await fetchNearby('/stores', query);
    setCurrentTime('2027-02-12T18:01+01:00');

    const { data } = await fetchNearby('/stores', { ...query, cursor: nextCursor });

    expect(data.map(store => store.matchedItem.price)).toEqual([3]);
  });

  it('repeats no store whose promotion has ended between two pages', async () => {
    setCurrentTime('2027-02-12T17:59+01:00');
    await insertGrocery([{ price: 1 }], { promotedUntil: new Date('2027-02-12T18:00+01:00') });
    await insertGrocery([{ price: 2 }]);
    const query = { q: 'أرخص فريكة', limit: 1 };
    const { nextCursor } = await fetchNearby('/stores', query);
    setCurrentTime('2027-02-12T18:01+01:00');

    const { data } = await fetchNearby('/stores', { ...query, cursor: nextCursor });

    expect(data.map(store => store.matchedItem.price)).toEqual([2]);
  });

  it('lists the stores beyond the compared ones', async () => {
    const stores = await insertStores(Array(COMPARED_STORE_COUNT + 3).fill({ description: 'فريكة' }));
    const listedIds = [];

    let cursor;
    do {
      const page = await fetchNearby('/stores', { q: 'أرخص فريكة', limit: 40, cursor });
      listedIds.push(...page.data.map(store => store.id));
      cursor = page.nextCursor;
    } while (cursor);

    expect(listedIds.toSorted()).toEqual(stores.map(store => store.id).toSorted());
  });

  it('orders service-area stores by price', async () => {
    await insertGrocery([{ price: 5 }], { distanceKm: 11, serviceRadiusKm: 15 });
    await insertGrocery([{ price: 3 }], { distanceKm: 12, serviceRadiusKm: 15 });

    const { data } = await fetchNearby('/service-area-stores', { q: 'أرخص فريكة' });

    expect(data.map(store => store.matchedItem.price)).toEqual([3, 5]);
  });
});
