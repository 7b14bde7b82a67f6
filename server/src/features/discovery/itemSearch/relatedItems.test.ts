import { describe, expect, it } from 'vitest';

import { insertGrocery } from '../../../../test/factories/catalogues.ts';
import { fetchNearby } from '../../../../test/nearbyRequests.ts';

const HONEY = { title: 'عسل سدر' };
const BISCUITS = { title: 'بسكويت بالعسل', price: 2 };
const CAKE = { title: 'Honey cake', price: 1 };

async function listRelatedTitles(query) {
  return (await fetchNearby('/related-items', query)).data.map(item => item.title);
}

describe('GET /related-items', () => {
  it('lists the items that GET /items omits as ingredients', async () => {
    await insertGrocery([HONEY, BISCUITS, { title: 'برغل' }]);

    expect(await listRelatedTitles({ q: 'عسل' })).toEqual([BISCUITS.title]);
  });

  it('applies the chosen sort', async () => {
    await insertGrocery([HONEY, { ...BISCUITS, price: 0.5 }, CAKE]);

    expect(await listRelatedTitles({ q: 'عسل', sort: 'price' })).toEqual([BISCUITS.title, CAKE.title]);
  });

  it('continues on the next page', async () => {
    await insertGrocery([HONEY, BISCUITS, CAKE]);
    const query = { q: 'أرخص عسل', limit: 1 };
    const { nextCursor } = await fetchNearby('/related-items', query);

    expect(await listRelatedTitles({ ...query, cursor: nextCursor })).toEqual([BISCUITS.title]);
  });

  it('is empty when GET /items lists the ingredients itself', async () => {
    await insertGrocery([BISCUITS]);

    expect(await listRelatedTitles({ q: 'عسل' })).toEqual([]);
  });

  it('keeps the halal condition that GET /items meets', async () => {
    await insertGrocery([HONEY], { halal: 'all' });
    await insertGrocery([BISCUITS]);

    expect(await listRelatedTitles({ q: 'عسل حلال' })).toEqual([]);
  });
});
