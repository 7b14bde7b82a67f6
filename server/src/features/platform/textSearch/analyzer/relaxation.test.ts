import { describe, expect, it } from 'vitest';

import { insertStores } from '../../../../../test/factories/storeRows.ts';
import { fetchNearby } from '../../../../../test/nearbyRequests.ts';
import { insertIndexedItem, searchStoreNames } from '../../../../../test/textSearch.ts';

async function insertGrocery(name, itemTitle) {
  const [store] = await insertStores([{ name, category: 'grocery' }]);
  await insertIndexedItem(store, itemTitle);
}

describe('a number of pieces', () => {
  it.each(['بيض 30 حبة', '٣٠ قطعة بيض', 'Eier 30Stk', 'oeufs 30 pièces'])('in %s matches any unit', async q => {
    await insertGrocery('Thirty', 'Eier 30 Stück');
    await insertGrocery('Ten', 'بيض 10 حبات');

    expect(await searchStoreNames(q)).toEqual(['Thirty']);
  });

  it('is reported as ignored when no title states it', async () => {
    await insertGrocery('البركة', 'طبق بيض');

    expect(await fetchNearby('/stores', { q: 'بيض 30 حبة' })).toMatchObject({
      data: [{ name: 'البركة' }],
      interpretation: { ignoredWords: ['30'] },
    });
  });
});
