import { describe, expect, it } from 'vitest';

import { listQueryForms, listWordForms, stemWord } from './stemming.ts';

describe('listWordForms', () => {
  it.each([
    ['الفلافل', 'فلافل'],
    ['بالفستق', 'فستق'],
    ['وللحج', 'حج'],
    ['والبان', 'البان'],
    ['يصلحلي', 'يصلح'],
    ['alnour', 'nour'],
    ['errahma', 'rahma'],
  ])('reads %s as itself and as %s', (word, bareWord) => {
    expect(listWordForms(word)).toEqual(expect.arrayContaining([word, bareWord]));
  });

  it('leaves a short word whole', () => {
    expect(listWordForms('ورد')).toEqual(['ورد']);
  });
});

describe('listQueryForms', () => {
  it('keeps a first letter that could be a conjunction', () => {
    expect(listQueryForms('وسام')).toEqual(['وسام']);
  });
});

describe('stemWord', () => {
  it.each([
    ['سماعه', 'سماعات'],
    ['عدسه', 'عدسات'],
    ['مترجم', 'مترجمين'],
    ['سياره', 'سيارتي'],
    ['battery', 'batteries'],
    ['syrische', 'syrisches'],
  ])('gives %s and %s one stem', (firstWord, secondWord) => {
    expect(stemWord(firstWord)).toBe(stemWord(secondWord));
  });

  it('keeps short unrelated words apart', () => {
    expect(stemWord('عمره')).not.toBe(stemWord('عمر'));
  });
});
