import { describe, expect, it } from 'vitest';

import { createSpellingVerifier } from './transliteration.ts';

describe('createSpellingVerifier', () => {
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
    expect(createSpellingVerifier(word)(spelling)).toBe(0);
  });

  it.each([
    ['حسين', 'hasan'],
    ['سمير', 'samira'],
    ['تونس', 'tennis'],
  ])('tells %s from %s, which has the same consonants', (arabicWord, latinWord) => {
    expect(createSpellingVerifier(arabicWord)(latinWord)).toBe(Infinity);
  });

  it('prefers the word that accounts for a long vowel', () => {
    expect(createSpellingVerifier('amira')('اميره')).toBeLessThan(createSpellingVerifier('amira')('عمره'));
  });
});
