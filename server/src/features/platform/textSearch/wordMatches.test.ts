import { describe, expect, it } from 'vitest';

import { insertStores } from '../../../../test/factories/storeRows.ts';
import { searchStoreNames } from '../../../../test/textSearch.ts';

describe('a typo that also spells a word of the other script', () => {
  it.each([
    ['كنافع', 'كنافة', 'Kunafa'],
    ['بقلاوع', 'بقلاوة', 'Baklawa'],
  ])('%s finds both %s and %s', async (q, arabicWord, latinWord) => {
    await insertStores([
      { name: 'Arabic', category: 'bakery_sweets', description: arabicWord, ratingAvg: 5 },
      { name: 'Latin', category: 'bakery_sweets', description: latinWord },
    ]);

    expect(await searchStoreNames(q)).toEqual(['Arabic', 'Latin']);
  });
});
