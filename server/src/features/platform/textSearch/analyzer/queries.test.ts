import { describe, expect, it } from 'vitest';

import { analyzeQuery } from './queries.ts';

const listSegmentTexts = text => analyzeQuery(text).segments.map(({ words }) => words.map(word => word.text).join(' '));

describe('analyzeQuery', () => {
  it.each([
    ['Standard Arabic', 'أبحث عن أقرب حلاق من فضلك'],
    ['Levantine', 'بدي حلاق قريب مني'],
    ['Egyptian', 'عايز حلاق كويس دلوقتي'],
    ['Iraqi', 'وين اكو حلاق يمي'],
    ['Maghrebi', 'بغيت شي حلاق مزيان'],
    ['Gulf', 'أبغى حلاق الحين'],
    ['Yemeni', 'أشتي حلاق'],
  ])('drops %s filler', (_, text) => {
    expect(listSegmentTexts(text)).toEqual(['حلاق']);
  });

  it('keeps a name that is spelled like filler', () => {
    expect(listSegmentTexts('صالون منى')).toEqual(['صالون', 'مني']);
  });

  it('keeps a query that is only filler', () => {
    expect(listSegmentTexts('وين في')).toEqual(['وين', 'في']);
  });

  it('keeps an inflected vocabulary phrase together', () => {
    expect(listSegmentTexts('طبيبة الأطفال ليلى')).toEqual(['طبيبه الاطفال', 'ليلي']);
  });
});
