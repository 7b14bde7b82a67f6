import { beforeEach, describe, expect, it } from 'vitest';

import { insertStores } from '../../../../test/factories/storeRows.ts';
import { searchStoreNames } from '../../../../test/textSearch.ts';

describe('the word after "doctor"', () => {
  beforeEach(async () => {
    await insertStores([
      { name: 'Pediatrician', category: 'health', description: 'Kinderarzt' },
      { name: 'Dentist', category: 'health', description: 'طبيب أسنان للكبار والأطفال' },
    ]);
  });

  it.each([
    ['misspelled', 'طبيب اطفل'],
    ['unfinished', 'دكتور أطف'],
  ])('names a specialty when it is %s', async (_, q) => {
    expect(await searchStoreNames(q)).toEqual(['Pediatrician']);
  });

  it('still matches a name that starts like a specialty', async () => {
    await insertStores([{ name: 'دكتور أطفيش', category: 'health' }]);

    expect(await searchStoreNames('دكتور أطف')).toContain('دكتور أطفيش');
  });
});
