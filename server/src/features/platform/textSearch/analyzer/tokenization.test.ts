import { describe, expect, it } from 'vitest';

import { tokenizeText } from './tokenization.ts';

describe('tokenizeText', () => {
  it.each([
    ['عبدالله', 'عبد الله'],
    ['أبوسامر', 'أبو سامر'],
    ['نورالدين', 'نور الدين'],
    ['Abdullah', 'Abd Allah'],
    ['Abdelrahman', 'Abd Alrahman'],
    ['Abuali', 'Abu Ali'],
    ['Noureddine', 'Nour Aldin'],
  ])('splits %s like %s', (joinedName, separateName) => {
    expect(tokenizeText(joinedName)).toEqual(tokenizeText(separateName));
  });

  it('gives no words for text without letters or digits', () => {
    expect(tokenizeText(' %&🎂 ')).toEqual([]);
  });

  it('bounds a text that normalization expands', () => {
    expect(tokenizeText('ﷺ'.repeat(80)).join(' ').length).toBeLessThanOrEqual(180);
  });

  it('keeps the words that follow one ligature', () => {
    expect(tokenizeText('ﷺ كتاب')).toContain('كتاب');
  });

  it('truncates a word to 40 letters', () => {
    expect(tokenizeText('ab'.repeat(1000))).toEqual(['ab'.repeat(20)]);
  });
});
