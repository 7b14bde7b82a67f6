import { describe, expect, it } from 'vitest';

import { listTypoCorrections } from './typos.ts';

describe('listTypoCorrections', () => {
  it.each([
    ['an extra letter', 'بقللاوه', 'بقلاوه'],
    ['a missing letter', 'bouchrie', 'boucherie'],
    ['swapped letters', 'مجوهارت', 'مجوهرات'],
    ['an adjacent key', 'ملحنه', 'ملحمه'],
    ['a similar sound', 'تزاكر', 'تذاكر'],
  ])('corrects %s', (_, typo, word) => {
    expect(listTypoCorrections(typo)).toContain(word);
  });

  it('makes no unrelated substitution in a short word', () => {
    expect(listTypoCorrections('سوشي')).not.toContain('سوري');
  });

  it.each(['نور', '2018'])('does not correct %s', word => {
    expect(listTypoCorrections(word)).toEqual([]);
  });
});
