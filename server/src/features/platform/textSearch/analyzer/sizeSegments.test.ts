import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../../test/apiClient.ts';
import { insertGrocery } from '../../../../../test/factories/catalogues.ts';
import { BERLIN } from '../../../../../test/factories/stores.ts';

describe.each(['/stores', '/items'])('a size in the text of GET %s', path => {
  it.each([
    ['Tahina 400 g', 'طحينة ٤٠٠غم', 'طحينة 800 غم'],
    ['Reis 5kg', 'رز 5 كيلو', 'رز 1.5 كيلو'],
    ['قهوة نص كيلو', 'قهوة 500g', 'قهوة 1 كيلو'],
    ['lait 1,5 l', 'حليب 1500 مل', 'حليب 1.5 كغ'],
    ['مياه لتر ونص', 'مياه 1.5L', 'مياه 1 لتر'],
    ['رز ثلاثة كيلو ونص', 'رز 3.5 كغ', 'رز 1.5 كغ'],
    ['Zucker 1000 g', 'كيلو سكر', 'سكر 2 كيلو'],
    ['عصير 330ml', 'عصير 6×330 مل', 'عصير 250 مل'],
    ['عيران 250ml', 'عيران 250 ملم', 'عيران 1 لتر'],
  ])('%s matches %s and not %s', async (q, title, otherTitle) => {
    await insertGrocery([{ title }], { distanceKm: 1 });
    await insertGrocery([{ title: otherTitle }], { distanceKm: 2 });

    const { body } = await visitorApi.get(path).query({ ...BERLIN, q });

    expect(body.data.map(result => Math.round(result.distanceKm))).toEqual([1]);
  });
});
