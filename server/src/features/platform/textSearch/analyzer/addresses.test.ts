import { describe, expect, it } from 'vitest';

import { insertStores } from '../../../../../test/factories/storeRows.ts';
import { searchStoreNames } from '../../../../../test/textSearch.ts';

const insertPharmacies = () =>
  insertStores([
    { name: 'صيدلية ليلى', category: 'health', address: 'Hermannstraße 20, 12049 Berlin', phone: '+493023125101' },
    { name: 'صيدلية سلمى', category: 'health', address: 'Kastanienallee 3, 20359 Hamburg' },
  ]);

describe("a store's address and phone", () => {
  it.each([
    'Hermannstraße',
    'Hermannstr. 20',
    'Hermann Strasse',
    'هيرمان شتراسه',
    'Apotheke 12049',
    'صيدلية ببرلين',
    '030 23125101',
    '+49 (0)30 231 251 01',
    '٠٣٠٢٣١٢٥١٠١',
  ])('are found by %s', async q => {
    await insertPharmacies();

    expect(await searchStoreNames(q)).toEqual(['صيدلية ليلى']);
  });

  it.each(['Kastanien', '20', '030 23125102'])('are not found by %s', async q => {
    await insertPharmacies();

    expect(await searchStoreNames(q)).toEqual([]);
  });
});
