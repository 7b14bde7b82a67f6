import { convertToWesternDigits } from '../../../../input/text.ts';

/** Letters that keyboards and writers use interchangeably. NFKD has already split hamza and accents from the rest. */
const VARIANTS_BY_LETTER = {
  ي: 'ىیےې',
  ه: 'ةەہھ',
  ك: 'کگڭݣ',
  ف: 'ڤڥڢ',
  ق: 'ڨڧ',
  ج: 'چ',
  ب: 'پ',
  ا: 'ٱ',
  ss: 'ß',
  i: 'ı',
  o: 'ø',
  oe: 'œ',
  ae: 'æ',
};
const VARIANT_PATTERN = new RegExp(`[${Object.values(VARIANTS_BY_LETTER).join('')}]`, 'g');
const letterByVariant = new Map(
  Object.entries(VARIANTS_BY_LETTER).flatMap(([letter, variants]) => [...variants].map(variant => [variant, letter])),
);

const IGNORED_CHARACTER_PATTERN = /[\p{M}\p{Cf}ـء]/gu;
const APOSTROPHE_PATTERN = /[‘’`ʼʻʾʿ]/g;
/** The English possessive and the French elided article. Any other apostrophe is inside a word, as in za'atar. */
const CLITIC_PATTERN = /'s\b|\b[djl]'/g;
const WORD_PATTERN = /[ا-ي]+|(?:(?![ا-ي])[\p{L}\p{N}])+/gu;
const ELONGATION_PATTERN = /(\p{L})\1{2,}/gu;

/** Reduces a document or a query to lower-case words in one spelling, separated by single spaces. */
export function normalizeText(text: string): string {
  const bareText = convertToWesternDigits(text.normalize('NFKD').toLowerCase())
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(CLITIC_PATTERN, ' ')
    .replaceAll("'", '');
  const foldedText = bareText.replace(VARIANT_PATTERN, variant => letterByVariant.get(variant) ?? variant);
  return (foldedText.match(WORD_PATTERN) ?? []).join(' ').replace(ELONGATION_PATTERN, '$1');
}

export function isArabicWord(normalizedWord: string): boolean {
  return /^[ا-ي]/.test(normalizedWord);
}
