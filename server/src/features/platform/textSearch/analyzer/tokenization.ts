import { normalizeText } from './normalization.ts';

const MAX_WORD_LENGTH = 40;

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

function truncateWord(word: string): string {
  return word.length > MAX_WORD_LENGTH ? [...word].slice(0, MAX_WORD_LENGTH).join('') : word;
}

/** Splits text into normalized words, which hold only letters and digits. */
export function tokenizeText(text: string): string[] {
  return NAME_SPLITS.reduce((result, [pattern, parts]) => result.replace(pattern, parts), normalizeText(text))
    .split(' ')
    .filter(word => word !== '')
    .map(truncateWord);
}
