import { describe, expect, it } from 'vitest';

import { listSoundKeys } from './soundKeys.ts';

const listSharedKeys = (first, second) => listSoundKeys(first, 3).filter(key => listSoundKeys(second, 3).includes(key));

describe('listSoundKeys', () => {
  it.each([
    ['directory', 'دايركتري'],
    ['adventure', 'ادفنتشر'],
  ])('gives %s a key of %s', (latinWord, arabicWord) => {
    expect(listSharedKeys(latinWord, arabicWord)).not.toEqual([]);
  });

  it.each([
    ['first', 'اكرم'],
    ['last', 'كرامه'],
  ])('tells words apart by a %s vowel', (_, arabicWord) => {
    expect(listSharedKeys('karam', arabicWord)).toEqual([]);
  });

  it('lists no key with fewer consonants than minConsonantCount', () => {
    expect(listSoundKeys('amira', 3)).toEqual([]);
  });
});
