import { listNameMeanings } from '../vocabulary/nameTranslations.ts';
import { listAcronyms } from './acronyms.ts';
import { isArabicWord } from './normalization.ts';
import type { Word } from './segmentation.ts';
import { listSoundKeys } from './soundKeys.ts';
import { listQueryForms } from './stemming.ts';

const NAME_MARKER = '^';
const MIN_CONSONANT_COUNT = 3;
/** Three consonants are a root that many Arabic words share, and make a vocabulary word a name: Greek is not الكرك. */
const STRICT_MIN_CONSONANT_COUNT = 4;

/** Marks a term as part of the store's name. */
export function toNameTerm(term: string): string {
  return term.startsWith(NAME_MARKER) ? term : NAME_MARKER + term;
}

/** An item has the translations and sounds of a name, but its words and concepts have no marker. */
export function toTitleTerm(term: string): string {
  return term.replace(/^\^(?![=~])/, '');
}

function listSoundTerms(forms: string[], minConsonantCount: number): string[] {
  return forms.flatMap(form => listSoundKeys(form, minConsonantCount)).map(key => toNameTerm(`~${key}`));
}

export function listTranslationTerms(word: Word): string[] {
  return listNameMeanings(word.text).map(meaning => toNameTerm(`=${meaning}`));
}

export function listAdjacentPairs(words: Word[]): Word[][] {
  return words.slice(1).map((_, index) => words.slice(index, index + 2));
}

function joinWords(words: Word[]): string {
  return words.map(word => word.text).join('');
}

/** The terms that only a store's name has: translations, acronyms, and the sound of each word and adjacent pair. */
export function listStoreNameTerms(words: Word[]): string[] {
  const texts = words.map(word => word.text);
  // The ز is the English possessive, which normalization removes from Latin script.
  const forms = [...texts, ...listAdjacentPairs(words).map(joinWords)]
    .flatMap(listQueryForms)
    .flatMap(form => [form, form.replace(/ز$/, '')]);
  return [
    ...words.flatMap(listTranslationTerms),
    ...listAcronyms(texts).map(toNameTerm),
    ...listSoundTerms([...new Set(forms)], MIN_CONSONANT_COUNT),
  ];
}

/** The terms of the names that sound like a query's word, or spell it out as an acronym. */
export function listSimilarNameTerms({ text, senses }: Word): string[] {
  // An Arabic vocabulary word is spelled correctly: مسبح is not مصباح.
  if (isArabicWord(text) && senses.length > 0) {
    return [];
  }
  const isStrict = isArabicWord(text) || senses.length > 0;
  const minConsonantCount = isStrict ? STRICT_MIN_CONSONANT_COUNT : MIN_CONSONANT_COUNT;
  return [toNameTerm(text), ...listSoundTerms(listQueryForms(text), minConsonantCount)];
}

/** The terms of the names that write a query's adjacent `words` as one. */
export function listJoinedNameTerms(words: Word[]): string[] {
  const text = joinWords(words);
  return [toNameTerm(text), ...listSoundTerms([text], MIN_CONSONANT_COUNT)];
}
