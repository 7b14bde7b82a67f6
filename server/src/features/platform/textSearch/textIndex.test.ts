import { describe, expect, it, vi } from 'vitest';

import { createItem, insertUnindexedItems } from '../../../../test/factories/items.ts';
import { insertStores } from '../../../../test/factories/storeRows.ts';
import { createPublishedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { database, dependencies, runDelayedJobs } from '../../../../test/testServer.ts';
import { insertIndexedItem, searchStoreNames } from '../../../../test/textSearch.ts';
import { analyzeItem, analyzeStoreText } from './analyzer/documents.ts';
import { indexStores } from './textIndex.ts';

vi.mock('./analyzer/documents.ts', { spy: true });

async function createCatalogue(itemCount) {
  const owner = await createUser();
  const store = await createPublishedStore(owner, { name: 'الأصيل' });
  const [item] = await insertUnindexedItems(store, Array(itemCount).fill({}));
  await indexStores(database, [store.id]);
  vi.clearAllMocks();
  return { owner, store, item };
}

function countAnalyzedTexts() {
  return { itemCount: analyzeItem.mock.calls.length, storeCount: analyzeStoreText.mock.calls.length };
}

describe('indexStoreText', () => {
  it('replaces the terms of an edited store', async () => {
    const owner = await createUser();
    const store = await createPublishedStore(owner, { name: 'الأصيل' });

    await owner.api.patch(`/stores/${store.id}`).send({ name: 'الريان' }).expect(200);

    expect([await searchStoreNames('الأصيل'), await searchStoreNames('الريان')]).toEqual([[], ['الريان']]);
  });

  it('indexes the specialty', async () => {
    await createPublishedStore(await createUser(), { name: 'سلمى', category: 'health', specialty: 'طبيبة أطفال' });

    expect(await searchStoreNames('Kinderarzt')).toEqual(['سلمى']);
  });

  it('keeps the terms of items that are written concurrently', async () => {
    const [store] = await insertStores([{ name: 'الأصيل' }]);
    const titles = ['فلافل', 'حمص', 'مندي', 'كشري', 'تبولة', 'كبة'];

    await Promise.all(titles.map(title => insertIndexedItem(store, title)));

    expect(await searchStoreNames(titles.join(' '))).toEqual(['الأصيل']);
  });

  it('keeps a word of a deleted item only if another item has it', async () => {
    const { owner, store } = await createCatalogue(1);
    const item = await createItem(owner, store, { title: 'Falafel غضنفر' });

    await owner.api.delete(`/items/${item.id}`).expect(204);

    expect([await searchStoreNames('Falafel'), await searchStoreNames('غضنفر')]).toEqual([['الأصيل'], []]);
  });

  it('indexes a description that is one word of 2,000 letters', async () => {
    await createPublishedStore(await createUser(), { name: 'الأصيل', description: 'سش'.repeat(1000) });

    expect(await searchStoreNames('سش'.repeat(100))).toEqual(['الأصيل']);
  });
});

describe.each([3, 201])('in a store of %i items', itemCount => {
  it.each([
    ['price', { price: 9 }, 0],
    ['title', { title: 'غضنفر' }, 1],
  ])("a change of an item's %s analyzes no unchanged text", async (_fieldName, changes, expectedCount) => {
    const { owner, item } = await createCatalogue(itemCount);

    await owner.api.patch(`/items/${item.id}`).send(changes).expect(200);
    await runDelayedJobs();

    expect(countAnalyzedTexts()).toEqual({ itemCount: expectedCount, storeCount: 0 });
  });

  it.each([
    ['name', { name: 'الريان' }, 0],
    ['category', { category: 'automotive' }, itemCount],
  ])("a change of the store's %s analyzes the items that depend on it", async (_fieldName, changes, expectedCount) => {
    const { owner, store } = await createCatalogue(itemCount);

    await owner.api.patch(`/stores/${store.id}`).send(changes).expect(200);
    await runDelayedJobs();

    expect(countAnalyzedTexts()).toEqual({ itemCount: expectedCount, storeCount: 1 });
  });

  it("an item's new title finds the store", async () => {
    const { owner, item } = await createCatalogue(itemCount);

    await owner.api.patch(`/items/${item.id}`).send({ title: 'غضنفر' }).expect(200);
    await runDelayedJobs();

    expect(await searchStoreNames('غضنفر')).toEqual(['الأصيل']);
  });
});

describe('a store whose items have more terms than a tsvector holds', () => {
  it('is found by its name and its most frequent words', async () => {
    const { store } = await createCatalogue(100);
    await dependencies.pool.query(`
      UPDATE items SET text_terms = text_terms ||
        array_to_tsvector(ARRAY(SELECT repeat(md5(id::text || term_index), 2) FROM generate_series(1, 200) AS term_index))`);

    await indexStores(database, [store.id]);

    expect(await searchStoreNames('الأصيل plate')).toEqual(['الأصيل']);
  });
});
