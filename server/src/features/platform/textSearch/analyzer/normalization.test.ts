import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { normalizeText } from './normalization.ts';

const anyText = fc.string({
  unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.constantFrom(..."aAsßİΣ'’ اأءةهىيـً٣ﷺ\0\u200F\uD800")),
  maxLength: 40,
  size: 'max',
});

describe('normalizeText', () => {
  it.each([
    ['vowel marks', 'صَيْدَلِيَّة', 'صيدليه'],
    ['hamza', 'أم إياد آسيا لؤلؤ وائل شفاء', 'ام اياد اسيا لولو وايل شفا'],
    ['tatweel', 'فتـــوش', 'فتوش'],
    ['alef maqsura', 'سلمى', 'سلمي'],
    ['Persian letters', 'کلیچة', 'كليجه'],
    ['presentation forms', 'ﻣﻜﺘﺒﺔ', 'مكتبه'],
    ['Arabic-Indic and Persian digits', 'عيار٢١ ۲۴', 'عيار 21 24'],
    ['direction marks', '\u200Fفلا\u200Cفل', 'فلافل'],
    ['elongation', 'شاورماااا', 'شاورما'],
    ['Arabic punctuation', 'سمك،دجاج؟', 'سمك دجاج'],
    ['case and accents', 'PÂTISSERIE Öztürk Süß', 'patisserie ozturk suss'],
    ['apostrophes', "Khaled’s za'atar d'olive", 'khaled zaatar olive'],
    ['emoji and operators', '🎂 a&b:* 100%', 'a b 100'],
  ])('normalizes %s', (_, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it('is idempotent', () => {
    const property = fc.property(anyText, text => normalizeText(normalizeText(text)) === normalizeText(text));

    fc.assert(property, { seed: 1, numRuns: 20_000 });
  });

  it('leaves only letters, digits and spaces', () => {
    const property = fc.property(anyText, text => /^[\p{L}\p{N} ]*$/u.test(normalizeText(text)));

    fc.assert(property, { seed: 1, numRuns: 5000 });
  });
});
