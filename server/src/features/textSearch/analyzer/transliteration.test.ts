import { describe, expect, it } from 'vitest';

import { getTransliterationCost } from './transliteration.ts';

describe('getTransliterationCost', () => {
  it.each([
    ['English', 'ياسمين', 'yasmeen'],
    ['French', 'ياسين', 'yacine'],
    ['German', 'جميله', 'dschamila'],
    ['Egyptian', 'جمال', 'gamal'],
    ['Arabizi', 'حواوشي', '7awawshi'],
    ['doubled consonant', 'غسان', 'ghassan'],
    ['construct state', 'ملحمه', 'malhamet'],
    ['second Latin', 'nour', 'noor'],
  ])('accepts the %s spelling of %s', (_, word, spelling) => {
    expect(getTransliterationCost(word, spelling)).toBe(0);
  });

  it.each([
    ['حسين', 'hasan'],
    ['سمير', 'samira'],
    ['تونس', 'tennis'],
  ])('tells %s from %s, which has the same consonants', (arabicWord, latinWord) => {
    expect(getTransliterationCost(arabicWord, latinWord)).toBe(Infinity);
  });

  it('prefers the word that accounts for a long vowel', () => {
    expect(getTransliterationCost('amira', 'اميره')).toBeLessThan(getTransliterationCost('amira', 'عمره'));
  });
});
