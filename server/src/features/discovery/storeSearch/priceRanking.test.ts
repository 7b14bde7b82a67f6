import { describe, expect, it } from 'vitest';

import { insertGrocery } from '../../../../test/factories/catalogues.ts';
import { searchByText } from '../../../../test/textSearch.ts';

const OLIVE_OIL = { title: 'زيت زيتون بكر', price: 9 };
const SARDINES = { title: 'سردين بزيت الزيتون', price: 1 };

async function searchMatchedTitles(q) {
  return (await searchByText(q)).map(store => store.matchedItem.title);
}

describe('a store search for the cheapest', () => {
  it.each([
    ['an ingredient', SARDINES],
    ['a word of the description', { title: 'مكدوس', description: 'محفوظ في زيت زيتون', price: 1 }],
  ])('shows the product, and not a cheaper item that has it as %s', async (_, otherItem) => {
    await insertGrocery([OLIVE_OIL, otherItem]);

    expect(await searchMatchedTitles('cheapest olive oil')).toEqual([OLIVE_OIL.title]);
  });

  it.each(['أرخص زيت زيتون', 'أرخص زيت زيتون حلال'])('ranks a store with only the ingredient last for %s', async q => {
    await insertGrocery([SARDINES], { distanceKm: 1, halal: 'all' });
    await insertGrocery([OLIVE_OIL], { distanceKm: 2, halal: 'all' });

    expect(await searchMatchedTitles(q)).toEqual([OLIVE_OIL.title, SARDINES.title]);
  });
});
