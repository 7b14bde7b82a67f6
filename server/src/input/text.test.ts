import { describe, expect, it } from 'vitest';

import { cleanText, convertToWesternDigits, createTextSchema } from './text.ts';

describe('cleanText', () => {
  it.each([
    ['surrounding spaces', '  مخبز \u00A0', 'مخبز'],
    ['direction marks', '\u200Fمخبز\u202C', 'مخبز'],
    ['a NUL', 'a\0b', 'ab'],
    ['the carriage return of a Windows line ending', 'a\r\nb', 'a\nb'],
  ])('removes %s', (_description, text, expected) => {
    expect(cleanText(text)).toBe(expected);
  });

  it('replaces a lone surrogate', () => {
    expect(cleanText('a\uD800')).toBe('a\uFFFD');
  });

  it('preserves the joiner in an emoji sequence', () => {
    expect(cleanText('👨‍🍳')).toBe('👨‍🍳');
  });
});

describe('convertToWesternDigits', () => {
  it.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'])('converts %s', digits => {
    expect(convertToWesternDigits(digits)).toBe('0123456789');
  });
});

describe('createTextSchema', () => {
  it('counts an emoji as one character', () => {
    expect(createTextSchema({ maxLength: 2 }).safeParse('🥙🥙').success).toBe(true);
  });

  it('joins the lines of single-line text', () => {
    expect(createTextSchema({ maxLength: 80 }).parse('Sonnenallee 84\n12045  Berlin')).toBe(
      'Sonnenallee 84 12045 Berlin',
    );
  });
});
