import { normalizeText } from './normalization.ts';

const MAX_WORD_LENGTH = 40;
/** Normalization turns the one character ﷺ into 18, so the length limit of a field does not bound its result. */
const MAX_EXPANSION_FACTOR = 2;
const EXPANSION_ALLOWANCE = 20;

/** Compound personal names are written joined or apart: عبدالله, Abdelrahman, Noureddine, Abuali. */
const NAME_SPLITS: [RegExp, string][] = [
  [/عبد(?=ال)/g, 'عبد '],
  [/(?<=^| )ابو(?=\S{3})/g, 'ابو '],
  [/(?<=\S{3})(?=(?:الدين|الله)(?: |$))/g, ' '],
  [/\babd(?:ou|[aeiou])(?=l|([a-z])\1)/g, 'abd a'],
  [/\bab(?:ou|u)(?=[a-z]{3})/g, 'abu '],
  [/(?<=[a-z]{3})[aeu]?[dl]d(?:ine?|een)\b/g, ' aldin'],
  [/(?<=[a-z]{3})(?:[aeiu]llah|alla)\b/g, ' allah'],
];

function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? [...text].slice(0, maxLength).join('') : text;
}

/** Splits text into normalized words, which hold only letters and digits. */
export function tokenizeText(text: string): string[] {
  const normalizedText = truncateText(normalizeText(text), text.length * MAX_EXPANSION_FACTOR + EXPANSION_ALLOWANCE);
  return NAME_SPLITS.reduce((result, [pattern, parts]) => result.replace(pattern, parts), normalizedText)
    .split(' ')
    .filter(word => word !== '')
    .map(word => truncateText(word, MAX_WORD_LENGTH));
}
