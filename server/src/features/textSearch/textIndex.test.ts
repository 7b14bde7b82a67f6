import { describe, expect, it, vi } from 'vitest';

import { insertStores } from '../../../test/factories/storeRows.ts';
import { createPublishedStore, setStoreColumns } from '../../../test/factories/stores.ts';
import { createUser } from '../../../test/factories/users.ts';
import { database } from '../../../test/testServer.ts';
import { insertIndexedItem, searchStoreNames } from '../../../test/textSearch.ts';
import { reindexAllStores } from './textIndex.ts';

describe('indexStoreText', () => {
  it('replaces the terms of an edited store', async () => {
    const owner = await createUser();
    const store = await createPublishedStore(owner, { name: 'الأصيل' });

    await owner.api.patch(`/stores/${store.id}`).send({ name: 'الريان' }).expect(200);

    expect([await searchStoreNames('الأصيل'), await searchStoreNames('الريان')]).toEqual([[], ['الريان']]);
  });

  it('keeps the terms of items that are written concurrently', async () => {
    const [store] = await insertStores([{ name: 'الأصيل' }]);
    const titles = ['فلافل', 'حمص', 'مندي', 'كشري', 'تبولة', 'كبة'];

    await Promise.all(titles.map(title => insertIndexedItem(store, title)));

    expect(await searchStoreNames(titles.join(' '))).toEqual(['الأصيل']);
  });

  it('indexes a description that is one word of 2,000 letters', async () => {
    await createPublishedStore(await createUser(), { name: 'الأصيل', description: 'سش'.repeat(1000) });

    expect(await searchStoreNames('سش'.repeat(100))).toEqual(['الأصيل']);
  });
});

describe('reindexAllStores', () => {
  it('rewrites outdated terms', async () => {
    const [store] = await insertStores([{ name: 'الأصيل' }]);
    await setStoreColumns(store, { name: 'الريان' });

    await reindexAllStores(database, vi.fn());

    expect(await searchStoreNames('Al Rayyan')).toEqual(['الريان']);
  });

  it('reports progress after each batch', async () => {
    await insertStores(Array.from({ length: 201 }, () => ({})));
    const onProgress = vi.fn();

    await reindexAllStores(database, onProgress);

    expect(onProgress.mock.calls).toEqual([[200], [201]]);
  });
});
