import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { insertGrocery } from '../../../../test/factories/catalogues.ts';
import { BERLIN } from '../../../../test/factories/stores.ts';

async function searchTitles(q, titles) {
  await insertGrocery(titles.map(title => ({ title })));
  const { body } = await visitorApi
    .get('/items')
    .query({ ...BERLIN, q })
    .expect(200);
  return body.data.map(item => item.title);
}

describe('the text of GET /items', () => {
  it.each([
    ["another dialect's word", 'صابون مواعين', 'سائل جلي ليمون', 'صابون غار'],
    ['German', 'Sonnenblumenöl', 'زيت دوار الشمس', 'زيت ذرة'],
    ['a German compound with a short last part', 'Vanilleeis', 'بوظة فانيلا', 'بوظة فستق'],
    ['French', 'fromage râpé', 'موزاريلا مبروشة', 'جبنة شرائح'],
    ['a colour in another language', 'roter Kohl', 'ملفوف أحمر', 'ملفوف أبيض'],
    ['a listed brand', 'Pepsi', 'بيبسي ماكس', 'كوكاكولا'],
    ['an unlisted brand', 'Balconi', 'كيك بالكوني', 'كيك صباحو'],
    ["a brand's product", 'Windeln', 'بامبرز رقم 4', 'أولويز رقم 4'],
    ['milk, which in the Levant is not لبن', 'Milch', 'حليب طازج', 'لبن بلدي'],
    ['a product, and not a flavour', 'عسل', 'عسل سدر', 'بسكويت بالعسل'],
    ['a product, and not what is made of it', 'زيتون', 'زيتون بلدي', 'زيت زيتون'],
    ['a product, and not what follows "in"', 'olive oil', 'Olivenöl nativ', 'Sardinen in Olivenöl'],
    ['a product, and not what follows "au"', 'عسل', 'Miel de thym', 'Amandes au miel'],
    ['a product, and not a processed one that names it', 'honey', 'Wild honey', 'Honey biscuits'],
    ['a product before "with"', 'Honig', 'Honig mit Nüssen', 'Nüsse mit Honig'],
    ['a product after its use', 'Reis', 'Sushi Reis', 'Reis Pudding'],
    ['a product after "3 in 1"', 'Tee', '3 in 1 Tee', 'Kekse mit Tee'],
    ['a product after its maker', 'حليب', 'المراعي حليب طازج', 'المراعي بسكويت بالحليب'],
    ['a product after its cut', 'دجاج', 'فيليه دجاج', 'شوربة دجاج'],
    ['a product before its use', 'chicken', 'Chicken for soup', 'Chicken soup'],
    ['French tea, and not the English article', 'du thé', 'شاي سيلاني', 'The best dates'],
    ['French tea that is typed without its accent', 'the vert', 'Thé vert', 'Thé noir'],
    ['a plural whose stem is another word', 'cookies', 'بسكويت سادة', 'بوتاجاز صغير'],
    ['a kind after its product', 'موزاريلا', 'جبنة موزاريلا', 'بيتزا موزاريلا'],
    ['a product with its flavour', 'Erdbeerjoghurt', 'لبن بالفراولة', 'لبن بالموز'],
    ['a word, and not a size that spells it in Arabizi', 'خل', 'خل عنب', 'مياه 1.5L'],
    ['a listed spelling with an Arabizi digit', '7alawa', 'حلاوة طحينية', 'بقلاوة'],
    ['an adjective that states an absence', 'pitted olives', 'زيتون بدون عجم', 'زيتون مع عجم'],
    ['a grade with or without its hyphen', '5W-30', 'Castrol 5W30', 'Castrol 5W40'],
    ['a material in French', 'خاتم فضة', 'Bague en argent', 'Bague en or'],
  ])('matches %s', async (_, q, title, otherTitle) => {
    expect(await searchTitles(q, [title, otherTitle])).toEqual([title]);
  });

  it('matches a flavour when no item is the product itself', async () => {
    expect(await searchTitles('عسل', ['بسكويت بالعسل'])).toEqual(['بسكويت بالعسل']);
  });
});
