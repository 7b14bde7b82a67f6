import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { MAX_ITEMS_PER_STORE } from '../itemManagement/itemLimit.ts';
import { parseCatalogue } from './reading/catalogueParsing.ts';
import { getPriceSettings, mergeColumns, parseRow } from './rows/rowEvaluation.ts';
import { toSourceRow } from './rows/sourceRows.ts';

const parseLines = (...lines) => parseCatalogue({ file: Buffer.from(lines.join('\n')), encoding: 'UTF-8' });

/** Returns the columns of a new item, or the first problem, for each row that is not skipped. */
async function readItems(...lines) {
  const { columns, mapping, decimalSeparators, rowBatches } = await parseLines(...lines);
  const record = JSON.parse(
    JSON.stringify({ columns, mapping, options: { currency: 'EUR', corrections: [], decimalSeparators } }),
  );
  return JSON.parse(rowBatches[0])
    .map(row => toSourceRow(row, record))
    .filter(row => !row.isSkipped)
    .map(({ values }) => parseRow(values, record, getPriceSettings(record)))
    .map(row => row.problems[0] ?? mergeColumns(row, row.price));
}

describe('column detection', () => {
  it.each([
    'الصنف;سعر الشراء;سعر البيع;المجموعة',
    'Item;Cost;Sale price;Category name',
    'Bezeichnung;EK-Preis;VK-Preis;Warengruppe',
    "Désignation;Prix d'achat;Prix de vente;Rayon",
    'Description;Purchase price;Retail price;Department',
  ])('maps %s', async header => {
    const catalogue = await parseLines(header, 'Freekeh;3;5;Pantry');

    expect(catalogue).toMatchObject({ mapping: { title: 0, price: 2, section: 3 }, costColumns: [1] });
  });

  it.each([
    ['two prices', ['Name;Preis netto;Preis brutto', 'Reis;3;4'], [1, 2]],
    ['a wholesale price', ['Name;Wholesale price', 'Rice;3'], [1]],
    ['a cost and a quantity', ['Name;Cost;Qty', 'Rice;3;40'], [2]],
    ['no header and two amounts', ['Rice;3;4', 'Tea;1;2'], [1, 2]],
  ])('chooses no price in a file with %s', async (_description, lines, priceCandidates) => {
    expect(await parseLines(...lines)).toMatchObject({ mapping: { price: undefined }, priceCandidates });
  });

  it('maps a till export without a header by its content', async () => {
    const { mapping } = await parseLines(
      '7;4006381333931;رز مصري;0.000;5.000000',
      '12;96385074;شاي أخضر;NULL;2.500000',
    );

    expect(mapping).toEqual({ sku: 0, barcode: 1, title: 2, price: 4 });
  });

  it('takes no line number for a SKU', async () => {
    expect((await parseLines('ID,Name,Price', '1,Rice,5', '2,Tea,2')).mapping).toEqual({ title: 1, price: 2 });
  });

  it('takes no shipping weight for a size', async () => {
    const { mapping } = await parseLines('Name,Price,Weight,Weight unit', 'Oud,5,0.2,kg');

    expect(mapping).toEqual({ title: 0, price: 1 });
  });

  it('takes no section for a missing title', async () => {
    expect((await parseLines('Price,Section', '5,Pantry')).mapping).toEqual({ price: 0, section: 1 });
  });

  it('reads the header in the chosen encoding', async () => {
    const file = iconv.encode('السعر;الاسم\n5;رز', 'windows-1256');

    expect((await parseCatalogue({ file, encoding: 'windows-1256' })).columns[1]).toEqual({
      title: 'الاسم',
      sampleValue: 'رز',
    });
  });
});

describe('a price', () => {
  it.each([
    ['3,50 €', { price: 3.5, currency: 'EUR' }],
    ['$1,250.50', { price: 1250.5, currency: 'USD' }],
    ['49,00 TND', { price: 49, currency: 'TND' }],
    ['١٢٫٥ ر.س', { price: 12.5, currency: 'SAR' }],
    ['30.1875', { price: 30.19 }],
    ['ab 20', { price: 20, priceKind: 'from' }],
    ['8,90 €/kg', { price: 8.9, priceUnit: 'kg' }],
    ['عند الطلب', { priceKind: 'on_request' }],
    ['gratis', { price: 0, priceKind: 'fixed' }],
    ['0.00', { code: 'price_zero' }],
    ['1.250', { code: 'amount_ambiguous' }],
    ['2 for 5', { code: 'amount_invalid' }],
    ['-3', { code: 'too_small' }],
    ['', { code: 'required' }],
  ])('written as "%s" gives %o', async (price, expected) => {
    const [item] = await readItems('Name;Price', `Rice;${price}`, 'Tea;2');

    expect(item).toMatchObject(expected);
  });

  it.each([
    ['2.5', 1.25],
    ['2,5', 1250],
  ])('of 1.250 in a column with %s is %d', async (otherPrice, price) => {
    expect(await readItems('Name;Price', 'Rice;1.250', `Tea;${otherPrice}`)).toMatchObject([{ price }, { price: 2.5 }]);
  });

  it("has the currency of its column's title", async () => {
    expect(await readItems('Name;Preis (CHF)', 'Reis;5')).toMatchObject([{ currency: 'CHF' }]);
  });
});

describe("a shop's own sheet", () => {
  it('has the size of other columns added to its titles', async () => {
    const items = await readItems('Artikel;Inhalt;Einheit;Preis', 'Tahina;400;g;3', 'Reis;5;kg;9', 'Oliven;;kg;8');

    expect(items).toMatchObject([
      { title: 'Tahina 400 g' },
      { title: 'Reis 5 kg', priceUnit: null },
      { title: 'Oliven', priceUnit: 'kg' },
    ]);
  });

  it('keeps a shortened title whole in the description', async () => {
    const title = 'Amber and oud '.repeat(7).trim();

    expect(await readItems('Name;Price', `${title};5`)).toMatchObject([
      { title: expect.stringMatching(/^.{60,79}…$/), description: title },
    ]);
  });

  it('is refused with more products than a store can have', async () => {
    await expect(parseLines('Name,Price', 'Rice,5\n'.repeat(MAX_ITEMS_PER_STORE + 1))).rejects.toMatchObject({
      code: 'item_limit_reached',
    });
  });
});

describe('a shop export', () => {
  it('has its HTML converted to text', async () => {
    const [item] = await readItems(
      'Title,Body (HTML),Price',
      'Kahk,<p>Nuts &amp; dates<img src=x></p><script>run()</script><p>Fresh</p>,5',
    );

    expect(item.description).toBe('Nuts & dates\n\nFresh');
  });

  it('of Shopify gives an item for each published variant', async () => {
    const items = await readItems(
      'Handle,Title,Type,Option1 Value,Variant Price,Variant Compare At Price,Image Src,Status',
      'jar,Date jar,Sweets,Small,5,6,a.jpg,active',
      'jar,,,Large,8,9,,',
      'jar,,,,,,b.jpg,',
      'tea,Tea,Drinks,Default Title,2,,,active',
      'cake,Cake,Sweets,Default Title,9,,,draft',
    );

    expect(items).toMatchObject([
      { title: 'Date jar - Small', price: 5 },
      { title: 'Date jar - Large', price: 8, section: 'Sweets' },
      { title: 'Tea' },
    ]);
  });

  it('of WooCommerce gives variations the section of their parent', async () => {
    const items = await readItems(
      'ID,Type,Name,Sale price,Regular price,Categories,Parent',
      '41,variable,Scarf,,,"Clothing > Scarves, Sale",',
      '44,variation,Scarf - Red,18,20,,id:41',
    );

    expect(items).toMatchObject([{ title: 'Scarf - Red', price: 18, section: 'Scarves' }]);
  });

  it('of Salla gives options the name of their product', async () => {
    const items = await readItems(
      'بيانات المنتج,,,',
      'النوع,أسم المنتج,سعر المنتج,[1] القيمة',
      'منتج,عباية,100,',
      'خيار,,,أسود',
      'خيار,,120,كحلي',
    );

    expect(items).toMatchObject([
      { title: 'عباية - أسود', price: 100 },
      { title: 'عباية - كحلي', price: 120 },
    ]);
  });

  it('of Meta has the regular price after its sale', async () => {
    const items = await readItems(
      'id,title,price,sale_price,sale_price_effective_date',
      'a,Kettle,20 USD,15 USD,2020-01-01T00:00/2020-01-09T00:00',
    );

    expect(items).toMatchObject([{ price: 20, currency: 'USD', sku: 'a' }]);
  });

  it('loses a SKU that variants share', async () => {
    const items = await readItems(
      'Handle,Title,Option1 Value,Variant SKU,Variant Price',
      'jar,Jar,Small,J,5',
      'jar,,Large,J,8',
    );

    expect(items).toMatchObject([{ sku: null }, { sku: null }]);
  });

  it.each(["'4006381333931", '4006381333931.0', '4.006.381.333.931'])('has %s read as a barcode', async barcode => {
    expect(await readItems('title,price,gtin', `Kettle,20,${barcode}`)).toMatchObject([{ barcode: '4006381333931' }]);
  });

  it('loses a barcode that a spreadsheet has rounded', async () => {
    expect(await readItems('title,price,gtin', 'Kettle,20,4.00638E+12')).toMatchObject([{ barcode: null }]);
  });
});
