import { describe, expect, it } from 'vitest';

import { getConsonantKey, listConsonantKeys } from './consonantKeys.ts';

const PAIRS = [
  ['شاورما', 'chawarma'],
  ['خالد', 'chaled'],
  ['ملحمه', 'mal7amet'],
  ['عثمان', 'osman'],
  ['جميله', 'dschamila'],
  ['ابراهيم', 'brahim'],
  ['حلاق', '7alla2'],
];

describe('listConsonantKeys', () => {
  it.each(PAIRS)('leads from %s to the key of %s', (arabicWord, latinWord) => {
    expect(listConsonantKeys(arabicWord)).toContain(getConsonantKey(latinWord));
  });

  it.each(PAIRS)('leads to the key of %s from %s', (arabicWord, latinWord) => {
    expect(listConsonantKeys(latinWord)).toContain(getConsonantKey(arabicWord));
  });

  it('bounds the keys of a word of ambiguous letters', () => {
    expect(listConsonantKeys('szc'.repeat(13)).length).toBeLessThanOrEqual(16);
  });
});
