import { describe, expect, it } from 'vitest';

import { extractSizes, parseCertainSize } from './sizes.ts';

describe('parseCertainSize', () => {
  it.each([
    ['Tahina 400g', 0.4, 'kg'],
    ['TAHINA 400G', 0.4, 'kg'],
    ['طحينة ٤٠٠ غم', 0.4, 'kg'],
    ['لبن الجبل350 مل', 0.35, 'l'],
    ['Ayran 1,5 l', 1.5, 'l'],
    ['عصير ١٫٥ لتر', 1.5, 'l'],
    ['Sirop 75 cl', 0.75, 'l'],
    ['Reis 1.250 kg', 1.25, 'kg'],
    ['Reis 1.250 g', 1.25, 'kg'],
    ['رز 5 كيلو غرام', 5, 'kg'],
    ['كولا 6×330 مل', 1.98, 'l'],
    ['Cola 330mlx6', 1.98, 'l'],
    ['كرتونة ماء 12 * 1.5 لتر', 18, 'l'],
    ['جبنة نص كيلو', 0.5, 'kg'],
    ['قهوة ربع كيلو', 0.25, 'kg'],
    ['قهوة 1/4 كيلو', 0.25, 'kg'],
    ['Baklava 1½ kg', 1.5, 'kg'],
    ['Baklava half a kilo', 0.5, 'kg'],
    ['سكر كيلو', 1, 'kg'],
    ['لبن كيلو ونص', 1.5, 'kg'],
    ['رز خمسة كيلو', 5, 'kg'],
    ['زيت لترين', 2, 'l'],
    ['حليب 3% 1 لتر', 1, 'l'],
    ['عصير 250 ملم', 0.25, 'l'],
    ['فريكة 900 غ Freekeh 900g', 0.9, 'kg'],
  ])('reads %s as %d %s', (title, amount, unit) => {
    expect(parseCertainSize(title)).toEqual({ amount, unit });
  });

  it.each([
    'iPhone 13 128 GB',
    'حليب 3%',
    'Pixel 8 5G',
    'T-Shirt 2XL',
    'مسمار 50 ملم',
    'لمبة 10 واط',
    'وعاء لتر بوكس',
    'غسالة 7 كيلو',
    'Müllbeutel 20 l',
    'دجاج 900-1000 غم',
    'Nutella 750g + 75g',
    'زيت 1 لتر 2+1',
    'زيتون 900 غ مصفّى 500 غ',
    'كولا 330 مل 6 علب',
    'Cola 6er 0,33 l',
    '6x Cola 330 ml',
    'كرتونة ماء 500 مل',
    'Riegel 20g Protein',
    'شراب 250 mg / 5 ml',
    'طحين 500 كغم',
    'سكر 0 كغ',
  ])('finds no certain size in %s', title => {
    expect(parseCertainSize(title)).toBeNull();
  });
});

describe('extractSizes', () => {
  it('gives equal sizes one value in every notation', () => {
    expect(extractSizes('Reis 5000g').sizes).toEqual(extractSizes('رز ٥ كيلو').sizes);
  });

  it('returns the text around a size', () => {
    expect(extractSizes('Tahina 400 g Glas').remainingText.split(/ +/)).toEqual(['tahina', 'glas']);
  });
});
