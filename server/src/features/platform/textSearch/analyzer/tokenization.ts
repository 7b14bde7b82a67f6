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

/** A number and its unit are written joined or apart: 24h, 128GB, 55R16, 5W30. Joined, 5l would be Arabizi for خل. */
const NUMBER_SPLITS: [RegExp, string][] = [
  [/\b(\d+)(?=(?:[gt]b|[cm]m|[cm]?l|k?g|h|er|stk|pcs|r\d+)\b)/g, '$1 '],
  [/\b(\d+w)(?=\d+\b)/g, '$1 '],
];

/** A point or comma before a digit is a part of a number. */
const CLAUSE_END_PATTERN = /[.,](?!\d)|[،;؛!?؟()|•·\n]|\s[-–—]\s/;
const CLAUSE_SEPARATOR = ' \n ';

function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? [...text].slice(0, maxLength).join('') : text;
}

/** Splits text at its punctuation, and each part into normalized words, which hold only letters and digits. */
export function tokenizeClauses(text: string): string[][] {
  const normalizedText = truncateText(
    text.split(CLAUSE_END_PATTERN).map(normalizeText).filter(Boolean).join(CLAUSE_SEPARATOR),
    text.length * MAX_EXPANSION_FACTOR + EXPANSION_ALLOWANCE,
  );
  return [...NAME_SPLITS, ...NUMBER_SPLITS]
    .reduce((result, [pattern, parts]) => result.replace(pattern, parts), normalizedText)
    .split(CLAUSE_SEPARATOR)
    .map(clause => (clause.match(/\S+/g) ?? []).map(word => truncateText(word, MAX_WORD_LENGTH)));
}

export function tokenizeText(text: string): string[] {
  return tokenizeClauses(text).flat();
}
