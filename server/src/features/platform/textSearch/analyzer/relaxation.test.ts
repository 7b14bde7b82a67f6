import { describe, expect, it } from 'vitest';

import { insertGrocery } from '../../../../../test/factories/catalogues.ts';
import { fetchNearby } from '../../../../../test/nearbyRequests.ts';
import { searchStoreNames } from '../../../../../test/textSearch.ts';

describe('a number of pieces', () => {
  it.each(['بيض 30 حبة', '٣٠ قطعة بيض', 'Eier 30Stk', 'oeufs 30 pièces'])('in %s matches any unit', async q => {
    await insertGrocery([{ title: 'Eier 30 Stück' }], { name: 'Thirty' });
    await insertGrocery([{ title: 'بيض 10 حبات' }], { name: 'Ten' });

    expect(await searchStoreNames(q)).toEqual(['Thirty']);
  });

  it('is reported as ignored when no title states it', async () => {
    await insertGrocery([{ title: 'طبق بيض' }], { name: 'البركة' });

    expect(await fetchNearby('/stores', { q: 'بيض 30 حبة' })).toMatchObject({
      data: [{ name: 'البركة' }],
      interpretation: { ignoredWords: ['30'] },
    });
  });
});
