import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createItem, insertUnindexedItems } from '../../../../test/factories/items.ts';
import { createDraftStore, createPublishedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';

async function createCatalogue(itemFields) {
  const owner = await createUser();
  const store = await createPublishedStore(owner, { category: 'grocery' });
  for (const fields of itemFields) {
    await createItem(owner, store, fields);
  }
  return store;
}

/** Reads one item a page, so that each cursor is used. */
async function listTitles(store, query) {
  const titles = [];
  let cursor;
  do {
    const { body } = await visitorApi
      .get(`/stores/${store.id}/items`)
      .query({ ...query, limit: 1, cursor })
      .expect(200);
    titles.push(...body.data.map(item => item.title));
    cursor = body.nextCursor;
  } while (cursor);
  return titles;
}

describe('GET /stores/:id/items with q', () => {
  const GROCERIES = [
    { title: 'فريكة خشنة', barcode: '6251124004236' },
    { title: 'أرز بسمتي', sku: 'RZ-12' },
    { title: 'مربى كرز' },
  ];

  it.each([
    ['فريكه', 'فريكة خشنة'],
    ['freekeh', 'فريكة خشنة'],
    ['بسم', 'أرز بسمتي'],
    ['رز', 'أرز بسمتي'],
    ['٦٢٥١١٢٤٠٠٤٢٣٦', 'فريكة خشنة'],
    ['rz-12', 'أرز بسمتي'],
  ])('finds by %s only %s', async (q, title) => {
    expect(await listTitles(await createCatalogue(GROCERIES), { q })).toEqual([title]);
  });

  it.each(['شامبو', '%', "' & !"])('finds nothing by %s', async q => {
    expect(await listTitles(await createCatalogue(GROCERIES), { q })).toEqual([]);
  });

  it('lists the closest title first', async () => {
    const store = await createCatalogue([{ title: 'قص شعر' }, { title: 'قص شعر أطفال' }]);

    expect(await listTitles(store, { q: 'قص شعر' })).toEqual(['قص شعر', 'قص شعر أطفال']);
  });

  it('lists a match in the description after a match in the title', async () => {
    const store = await createCatalogue([{ title: 'Soup', description: 'With freekeh' }, { title: 'Roasted freekeh' }]);

    expect(await listTitles(store, { q: 'freekeh' })).toEqual(['Roasted freekeh', 'Soup']);
  });

  it('matches an equal size in another notation', async () => {
    const store = await createCatalogue([{ title: 'رز 5 كيلو' }, { title: 'رز 1 كيلو' }]);

    expect(await listTitles(store, { q: 'Reis 5kg' })).toEqual(['رز 5 كيلو']);
  });

  it('finds an item by its product and the sound of its brand', async () => {
    const store = await createCatalogue([{ title: 'فريكة غضنفر' }, { title: 'فريكة خشنة' }, { title: 'برغل غضنفر' }]);

    expect(await listTitles(store, { q: 'freekeh ghadanfar' })).toEqual(['فريكة غضنفر']);
  });

  it('finds an item that is not indexed yet', async () => {
    const store = await createCatalogue([]);
    await insertUnindexedItems(store, [{ title: 'Zwetschgenmus' }]);

    expect(await listTitles(store, { q: 'zwetschgen' })).toEqual(['Zwetschgenmus']);
  });

  it('finds an unavailable item', async () => {
    const store = await createCatalogue([{ title: 'فريكة', isAvailable: false }]);

    expect(await listTitles(store, { q: 'freekeh' })).toEqual(['فريكة']);
  });
});

describe('GET /stores/:id/items with section', () => {
  it('lists that section only', async () => {
    const store = await createCatalogue([
      { title: 'Rice', section: 'Pantry' },
      { title: 'Labneh', section: 'Dairy' },
    ]);

    expect(await listTitles(store, { section: 'Dairy' })).toEqual(['Labneh']);
  });
});

describe('GET /stores/:id/items with sort', () => {
  it.each([
    ['title', ['Basket', 'Catering', 'Rice 1 kg', 'Rice 5 kg']],
    ['price', ['Rice 1 kg', 'Basket', 'Rice 5 kg', 'Catering']],
    ['unitPrice', ['Rice 5 kg', 'Rice 1 kg', 'Basket', 'Catering']],
  ])('sorts by %s', async (sort, expectedTitles) => {
    const store = await createCatalogue([
      { title: 'Rice 5 kg', price: 10 },
      { title: 'Catering', priceKind: 'on_request' },
      { title: 'Rice 1 kg', price: 2.99 },
      { title: 'Basket', price: 5 },
    ]);

    expect(await listTitles(store, { sort })).toEqual(expectedTitles);
  });
});

describe('GET /stores/:id/item-sections', () => {
  it('counts all items, and those of each section with the largest first', async () => {
    const store = await createCatalogue([{ section: 'Dairy' }, { section: 'Pantry' }, { section: 'Pantry' }, {}]);

    const response = await visitorApi.get(`/stores/${store.id}/item-sections`);

    expect(response.body).toEqual({
      itemCount: 4,
      sections: [
        { name: 'Pantry', itemCount: 2 },
        { name: 'Dairy', itemCount: 1 },
      ],
    });
  });

  it('hides a draft store from visitors', async () => {
    const store = await createDraftStore(await createUser());

    expect((await visitorApi.get(`/stores/${store.id}/item-sections`)).status).toBe(404);
  });
});
