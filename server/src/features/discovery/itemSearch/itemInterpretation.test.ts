import { describe, expect, it } from 'vitest';

import { insertGrocery } from '../../../../test/factories/catalogues.ts';
import { fetchNearby } from '../../../../test/nearbyRequests.ts';

describe('the interpretation of GET /items', () => {
  it.each([
    ['فريكة سورية', 'سورية'],
    ['Balconi Zorblat', 'Zorblat'],
  ])('names the word of %s that no item has', async (q, ignoredWord) => {
    await insertGrocery([{ title: 'فريكة Balconi' }]);

    expect((await fetchNearby('/items', { q })).interpretation.ignoredWords).toEqual([ignoredWord]);
  });

  it('names the filter that left no item', async () => {
    await insertGrocery([{ title: 'حلاوة' }]);

    expect(await fetchNearby('/items', { q: 'حلاوة بدون سكر' })).toMatchObject({
      data: [],
      interpretation: { filters: [{ name: 'no_sugar', remainingText: 'حلاوة' }] },
    });
  });

  it('reports halal as unmet for the items of a store of unknown status', async () => {
    await insertGrocery([{ title: 'سجق' }]);

    expect(await fetchNearby('/items', { q: 'سجق حلال' })).toMatchObject({
      data: [{ title: 'سجق' }],
      interpretation: { filters: [{ name: 'halal', isMet: false }] },
    });
  });

  it('keeps an unmet filter on the next page', async () => {
    await insertGrocery([{ title: 'سجق' }, { title: 'سجق حار' }]);
    const query = { q: 'سجق حلال', limit: 1 };
    const { nextCursor } = await fetchNearby('/items', query);

    expect((await fetchNearby('/items', { ...query, cursor: nextCursor })).data).toMatchObject([{ title: 'سجق حار' }]);
  });

  it('omits the items of a store that is not halal', async () => {
    await insertGrocery([{ title: 'سجق' }], { halal: 'no' });

    expect((await fetchNearby('/items', { q: 'سجق حلال' })).data).toEqual([]);
  });

  it('omits an item that says it is not halal', async () => {
    await insertGrocery([{ title: 'سجق حلال' }, { title: 'سجق غير حلال' }], { halal: 'all' });

    expect((await fetchNearby('/items', { q: 'سجق حلال' })).data).toMatchObject([{ title: 'سجق حلال' }]);
  });
});

describe('a text that asks for the cheapest', () => {
  it('sorts items by price', async () => {
    await insertGrocery([{ price: 5 }], { distanceKm: 1 });
    await insertGrocery([{ price: 3 }], { distanceKm: 2 });

    expect((await fetchNearby('/items', { q: 'أرخص فريكة' })).data.map(item => item.price)).toEqual([3, 5]);
  });

  it('sorts the stores of each currency apart', async () => {
    await insertGrocery([{ price: 5 }], { distanceKm: 1 });
    await insertGrocery([{ price: 4, currency: 'CHF' }], { distanceKm: 2 });
    await insertGrocery([{ price: 3 }], { distanceKm: 3 });

    const { data } = await fetchNearby('/stores', { q: 'أرخص فريكة' });

    expect(data.map(store => store.matchedItem.price)).toEqual([3, 5, 4]);
  });
});
