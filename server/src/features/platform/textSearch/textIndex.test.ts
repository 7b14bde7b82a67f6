import { describe, expect, it } from 'vitest';

import { insertStores } from '../../../../test/factories/storeRows.ts';
import { createPublishedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { insertIndexedItem, searchStoreNames } from '../../../../test/textSearch.ts';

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

  it('indexes a description that is one word of 2,000 letters', async () => {
    await createPublishedStore(await createUser(), { name: 'الأصيل', description: 'سش'.repeat(1000) });

    expect(await searchStoreNames('سش'.repeat(100))).toEqual(['الأصيل']);
  });
});
