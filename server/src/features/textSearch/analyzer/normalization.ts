import { convertToWesternDigits } from '../../../input/text.ts';

/** Letters that keyboards and writers use interchangeably. NFKD has already split hamza and accents from the rest. */
const LETTER_FOLDS: [RegExp, string][] = [
  [/[ىیےې]/g, 'ي'],
  [/[ةەہھ]/g, 'ه'],
  [/[کگڭݣ]/g, 'ك'],
  [/[ڤڥڢ]/g, 'ف'],
  [/[ڨڧ]/g, 'ق'],
  [/چ/g, 'ج'],
  [/پ/g, 'ب'],
  [/ٱ/g, 'ا'],
  [/ß/g, 'ss'],
  [/ı/g, 'i'],
  [/ø/g, 'o'],
  [/œ/g, 'oe'],
  [/æ/g, 'ae'],
];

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
  const foldedText = LETTER_FOLDS.reduce((result, [pattern, letter]) => result.replace(pattern, letter), bareText);
  return (foldedText.match(WORD_PATTERN) ?? []).join(' ').replace(ELONGATION_PATTERN, '$1');
}

export function isArabicWord(normalizedWord: string): boolean {
  return /^[ا-ي]/.test(normalizedWord);
}
