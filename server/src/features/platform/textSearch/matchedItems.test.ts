import { describe, expect, it } from 'vitest';

import { insertGrocery } from '../../../../test/factories/catalogues.ts';
import { insertStores } from '../../../../test/factories/storeRows.ts';
import { insertIndexedItem, searchByText } from '../../../../test/textSearch.ts';

async function findMatchedItem(q, itemTitles) {
  const [store] = await insertStores([{ name: 'مطعم الأصيل', category: 'restaurant' }]);
  for (const title of itemTitles) {
    await insertIndexedItem(store, title);
  }
  const [result] = await searchByText(q);
  return result.matchedItem;
}

describe('the matched item of a result', () => {
  it('is the item that matches the most words', async () => {
    const item = await findMatchedItem('مطعم شاورما دجاج', ['شاورما لحم', 'شاورما دجاج', 'مندي دجاج']);

    expect(item.title).toBe('شاورما دجاج');
  });

  it('has the closest title', async () => {
    const item = await findMatchedItem('قص شعر', ['قص شعر للأطفال', 'قصّ شعر', 'غسيل وقص شعر']);

    expect(item.title).toBe('قصّ شعر');
  });

  it('counts the other items that match every word', async () => {
    const item = await findMatchedItem('شاورما دجاج', ['شاورما لحم', 'شاورما دجاج', 'صحن شاورما دجاج']);

    expect(item.otherMatchCount).toBe(1);
  });

  it('can match by its description', async () => {
    await insertGrocery([{ title: 'قمح أخضر', description: 'فريكة بلدية' }]);

    expect(await searchByText('فريكة')).toMatchObject([{ matchedItem: { title: 'قمح أخضر' } }]);
  });

  it('is the product rather than one that contains it', async () => {
    await insertGrocery([{ title: 'Honey cake' }, { title: 'Wild mountain honey' }]);

    expect(await searchByText('honey')).toMatchObject([{ matchedItem: { title: 'Wild mountain honey' } }]);
  });

  it('is an available item', async () => {
    await insertGrocery([{ title: 'فريكة', isAvailable: false }, { title: 'فريكة خشنة' }]);

    expect(await searchByText('فريكة')).toMatchObject([{ matchedItem: { title: 'فريكة خشنة', otherMatchCount: 0 } }]);
  });

  it('is null when only the store matches', async () => {
    expect(await findMatchedItem('مطعم الأصيل', ['شاورما'])).toBeNull();
  });

  it.each([
    ['a synonym', 'دجاج', 'ملوخية بالفِراخ', ['بالفِراخ']],
    ['a phrase', 'يبرق', 'صحن ورق عنب', ['ورق', 'عنب']],
    ['a prefix', 'cousc', 'Couscous royal', ['Couscous']],
    ['part of a compound', 'فلافل', 'Großer Falafelteller', ['Falafelteller']],
  ])('lists the words that match %s as they are written', async (_, q, title, matchedWords) => {
    expect(await findMatchedItem(q, [title])).toMatchObject({ title, matchedWords });
  });
});
