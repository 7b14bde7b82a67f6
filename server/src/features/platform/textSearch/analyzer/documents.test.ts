import { describe, expect, it } from 'vitest';

import { analyzeStore } from './documents.ts';

const analyzeFields = fields => analyzeStore({ name: 'ليلى', description: '', itemTitles: [], ...fields });
const listStoreTerms = fields => analyzeFields(fields).storeTerms;

describe('analyzeStore', () => {
  it('adds the concept of the category', () => {
    expect(listStoreTerms({ category: 'butcher' })).toContain('+butcher');
  });

  it('adds the broader concepts of an item', () => {
    expect(listStoreTerms({ category: 'cafe', itemTitles: ['كنافة'] })).toContain('+sweets');
  });

  it('adds no narrower concept', () => {
    expect(listStoreTerms({ category: 'bakery_sweets', description: 'حلويات' })).not.toContain('+knafeh');
  });

  it("adds no trade for another category's goods", () => {
    expect(listStoreTerms({ category: 'grocery', itemTitles: ['صمون'] })).not.toContain('+bakery');
  });

  it('adds no broader concept for an ingredient', () => {
    expect(listStoreTerms({ category: 'bakery_sweets', itemTitles: ['فطاير سبانخ'] })).not.toContain('+vegetable');
  });

  it('reads an ambiguous word by the category', () => {
    const terms = listStoreTerms({ category: 'automotive', description: 'سمكري' });

    expect(terms).toContain('+bodywork');
    expect(terms).not.toContain('+plumber');
  });

  it('reads a phrase as a whole', () => {
    expect(listStoreTerms({ category: 'grocery', itemTitles: ['ماء ورد'] })).not.toContain('+florist');
  });

  it('takes no unrelated trade from a name', () => {
    expect(listStoreTerms({ category: 'restaurant', name: 'Gold' })).not.toContain('+gold');
  });

  it('reads no preposition in a proper name', () => {
    expect(listStoreTerms({ category: 'cafe', name: 'بسام' })).not.toContain('سام');
  });

  it('reads a Latin spelling that the vocabulary does not list', () => {
    expect(listStoreTerms({ category: 'restaurant', itemTitles: ['Chawerma'] })).toContain('+shawarma');
  });

  it('assumes both trades of a category when the text names neither', () => {
    expect(listStoreTerms({ category: 'travel_shipping' })).toEqual(expect.arrayContaining(['+travel', '+shipping']));
  });

  it('assumes no second trade when the text names one', () => {
    expect(listStoreTerms({ category: 'legal_translation', description: 'مترجم' })).not.toContain('+lawyer');
  });

  it("does not give an item its store's trade", () => {
    expect(analyzeFields({ category: 'restaurant', itemTitles: ['مندي'] }).itemTerms).toEqual([['مندي', '+mandi']]);
  });
});
