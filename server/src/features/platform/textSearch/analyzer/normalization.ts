import { convertToWesternDigits } from '../../../../input/text.ts';

/** Letters that keyboards and writers use interchangeably. NFKD has already split hamza and accents from the rest. */
const VARIANTS_BY_LETTER = {
  ي: 'ىیےېێ',
  و: 'ۆۇۈۉۊۋ',
  ر: 'ڕڒڔ',
  ل: 'ڵڶ',
  ز: 'ژ',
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

/** Without its accent, thé would be the English article. It takes the Dutch spelling instead. */
const FRENCH_TEA_PATTERN = /\bthe\u0301s?(?!\p{L})/gu;

const KURDISH_WORD_PATTERN = /(?<!\S)(?:ئ|\S*?[ەۆێڕڵ])\S*/g;

/** Kurdish writes the short vowel ە, doubles a long و, and starts a word's first vowel with ئ: کەرکووک is كركوك. */
function respellKurdishWord(word: string): string {
  return word
    .replace(/^ئ[اە]?/, 'ا')
    .replace(/ە(?=\p{L})/gu, '')
    .replaceAll('وو', 'و');
}

/** Reduces a document or a query to lower-case words in one spelling, separated by single spaces. */
export function normalizeText(text: string): string {
  const respelledText = text.replace(KURDISH_WORD_PATTERN, respellKurdishWord);
  const bareText = convertToWesternDigits(respelledText.normalize('NFKD').toLowerCase())
    .replace(FRENCH_TEA_PATTERN, 'thee')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replaceAll(' & ', ' and ')
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(CLITIC_PATTERN, ' ')
    .replaceAll("'", '');
  const foldedText = bareText.replace(VARIANT_PATTERN, variant => letterByVariant.get(variant) ?? variant);
  return (foldedText.match(WORD_PATTERN) ?? []).join(' ').replace(ELONGATION_PATTERN, '$1');
}

export function isArabicWord(normalizedWord: string): boolean {
  return /^[ا-ي]/.test(normalizedWord);
}
