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

describe('a typo of a vocabulary word in Latin letters', () => {
  it.each(['falafl', 'flafel'])('%s finds that word, and not another one that it also spells', async q => {
    await insertStores([
      { name: 'الأصيل', category: 'restaurant', description: 'فلافل' },
      { name: 'البركة', category: 'grocery', description: 'فلفل' },
    ]);

    expect(await searchStoreNames(q)).toEqual(['الأصيل']);
  });
});

describe('a vocabulary word in Latin letters', () => {
  it.each([
    ['falafel', 'فلفل'],
    ['gazzar', 'جزر'],
  ])('%s does not find %s, another word that it also spells', async (q, description) => {
    await insertStores([{ name: 'البركة', category: 'grocery', description }]);

    expect(await searchStoreNames(q)).toEqual([]);
  });

  it('finds the butcher for gazzar, and not the name الجسر', async () => {
    await insertStores([
      { name: 'ملحمة النور', category: 'butcher' },
      { name: 'مكتب الجسر', category: 'legal_translation' },
    ]);

    expect(await searchStoreNames('gazzar')).toEqual(['ملحمة النور']);
  });
});
