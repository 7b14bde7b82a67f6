import { describe, expect, it } from 'vitest';

import { insertStores } from '../../../../test/factories/storeRows.ts';
import { searchStoreNames } from '../../../../test/textSearch.ts';

describe('searching by name', () => {
  it.each([
    ['its pronunciation', 'White', 'وايت'],
    ['its sound', 'تلمسين', 'Tlemsane'],
    ['its translation', 'Secret Garden', 'حديقة الأسرار'],
    ['its acronym', 'MBS', 'إم بي إس'],
    ['two words for one', 'Bou Alem', 'بوعلام'],
    ['one word for two', 'Moonlight', 'مون لايت'],
    ['a word and its French article', "L'Étoile", 'ليتوال'],
  ])('finds a name by %s', async (_, q, name) => {
    await insertStores([{ name }, { name: 'ليلى' }]);

    expect(await searchStoreNames(q)).toEqual([name]);
  });

  it('omits a translation when a name has the word itself', async () => {
    await insertStores([{ name: 'أسواق المدينة' }, { name: 'City Market' }]);

    expect(await searchStoreNames('Al Madina')).toEqual(['أسواق المدينة']);
  });

  it('does not translate a query of one vocabulary word', async () => {
    await insertStores([{ name: 'صالون الزهرة', category: 'beauty' }]);

    expect(await searchStoreNames('flower')).toEqual([]);
  });

  it('prefers a name that has the filler of the query', async () => {
    await insertStores([{ name: 'مركز النور' }, { name: 'مخبز النور' }]);

    expect(await searchStoreNames('مركز النور')).toEqual(['مركز النور']);
  });

  it('finds a partly translated name in names only', async () => {
    await insertStores([{ name: 'مطبخ السلطان' }, { name: 'ليلى', description: 'خلف جامع السلطان' }]);

    expect(await searchStoreNames('Sultan Delights')).toEqual(['مطبخ السلطان']);
  });

  it('prefers a partial name in the trade of the query', async () => {
    await insertStores([
      { name: 'السلطان', category: 'cafe' },
      { name: 'ملحمة السلطان', category: 'butcher' },
    ]);

    expect(await searchStoreNames('Sultan Artisan Cafe')).toEqual(['السلطان']);
  });
});
