import { describe, expect, it } from 'vitest';

import { insertStores } from '../../../../../test/factories/storeRows.ts';
import { insertIndexedItem, searchStoreNames } from '../../../../../test/textSearch.ts';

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

describe('a house number', () => {
  it.each(['Goethestr 15', 'Goethe Str. 15', 'Goethe Straße 15'])('in %s matches only that address', async q => {
    await insertStores([
      { name: 'Match', address: 'Goethestraße 15' },
      { name: 'Other number', address: 'Goethestraße 21', description: 'Seit 15 Jahren' },
      { name: 'Other kind of street', address: 'Goetheplatz 15' },
    ]);

    expect(await searchStoreNames(q)).toEqual(['Match']);
  });

  it('is not completed', async () => {
    await insertStores([{ address: 'Goethestraße 150', description: '150 Sorten' }]);

    expect(await searchStoreNames('Goethestr 15')).toEqual([]);
  });

  it('can precede the street', async () => {
    await insertStores([
      { name: 'Match', address: '60 rue Timbaud' },
      { name: 'Other number', address: '14 rue Timbaud' },
    ]);

    expect(await searchStoreNames('60 rue Timbaud')).toEqual(['Match']);
  });

  it('is not the model number before a street', async () => {
    const [store] = await insertStores([{ name: 'Match', category: 'electronics', address: 'Goethestraße 21' }]);
    await insertIndexedItem(store, 'iPhone 15');

    expect(await searchStoreNames('iPhone 15 Goethestraße')).toEqual(['Match']);
  });
});
