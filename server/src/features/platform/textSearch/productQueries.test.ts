import { describe, expect, it } from 'vitest';

import { insertGrocery } from '../../../../test/factories/catalogues.ts';
import { searchStoreNames } from '../../../../test/textSearch.ts';

function insertCatalogue(itemTitles, description = '') {
  const items = itemTitles.map(title => ({ title }));
  return insertGrocery(items, { name: 'البركة', description });
}

describe("a product's words", () => {
  it.each([
    ['زيت زيتون', ['زيت ذرة', 'زيتون أخضر']],
    ['وين بلاقي زيت سمسم', ['زيت ذرة', 'سمسم']],
    ['رز محمود', ['رز بسمتي', 'شاي محمود']],
    ['Reis 5kg', ['Reis 1kg', 'Bulgur 5kg']],
    ['كيك بدون سكر', ['كيك', 'معمول بدون سكر']],
    ['صابون ورد', ['صابون غار', 'مربى ورد']],
    ['عطر ليمون', ['عطر ورد', 'صابون ليمون']],
    ['شامبو أطفال', ['شامبو', 'بسكويت أطفال']],
    ['سائل جلي ليمون', ['سائل جلي تفاح', 'ليمون']],
  ])('do not match %s across %j', async (q, itemTitles) => {
    await insertCatalogue(itemTitles);

    expect(await searchStoreNames(q)).toEqual([]);
  });

  it.each([
    ['in one item', 'زيت سمسم', ['زيت ذرة', 'زيت السمسم'], ''],
    ['in the description', 'زيت سمسم', ['زيت ذرة'], 'زيت سمسم'],
    ["beside the store's name and trade", 'بقالة البركة زيت ذرة', ['زيت ذرة'], ''],
    ['in another language', 'صابون ورد', ['Rosenseife'], ''],
    ['as a list', 'رز وعدس', ['رز', 'عدس'], ''],
    ['as a list of dishes', 'فلافل شاورما', ['فلافل', 'شاورما'], ''],
  ])('match %s', async (_, q, itemTitles, description) => {
    await insertCatalogue(itemTitles, description);

    expect(await searchStoreNames(q)).toEqual(['البركة']);
  });
});
