import { isArabicWord } from './normalization.ts';

const ARABIC_ARTICLE_PATTERN = /^و?(?:[بفكع]ال(?=...)|بال|ال|لل)(?=..)/;
/** The article joined to a name, also in its assimilated form: Alnour, Errahma, Ashsham. */
const LATIN_ARTICLE_PATTERN = /^[ae](?:l|([dnrstz]|[cs]h)(?=\1))(?=...)/;
/** The elided French article in Arabic script: ليتوال is L'Étoile. */
const FRENCH_ARTICLE_PATTERN = /^ل(?=[اوي].{4})/;
const CONJUNCTION_PATTERN = /^و(?=...)/;
const PREPOSITION_PATTERN = /^و?[بل](?=...)/;
/** A dialect verb with its indirect object: يصلحلي, "repairs for me". */
const VERB_OBJECT_PATTERN = /^ب?([ايتن].{3,})(?:لي|لنا)$/;

// A stem keeps four letters, since shorter ones join unrelated words: بركة is not برك, and عمرة is not عمر.
// The ز is the English possessive in Arabic script.
const ARABIC_SUFFIX_PATTERN = /(?<=.{4})(?:يات|يين|يه|تي|ات|ين|ون|ه|ي|ز)$|(?<=^.[اوي][^اوي])ز$/;
const SHORT_FEMININE_SUFFIX_PATTERN = /(?<=^.{3})(?:ات|تي)$/;
const LATIN_SUFFIX_PATTERN = /(?<=.{4})(?:ies|e[mnrs]|[esy]|(?<=e[lr])n)$/;

export function removeArticle(word: string): string {
  return word.replace(isArabicWord(word) ? ARABIC_ARTICLE_PATTERN : LATIN_ARTICLE_PATTERN, '');
}

/** The forms of a proper name, whose first letter is no preposition: بسام is not سام. */
export function listNameForms(word: string): string[] {
  return [
    ...new Set([
      word,
      word.replace(CONJUNCTION_PATTERN, ''),
      removeArticle(word),
      word.replace(FRENCH_ARTICLE_PATTERN, ''),
    ]),
  ];
}

/**
 * Lists the word, then its readings without attached particles. All are kept, since the same letters can belong to
 * the word: والبان is "and dairy", and وليد is a name.
 */
export function listWordForms(word: string): string[] {
  const forms = [
    ...listNameForms(word),
    word.replace(PREPOSITION_PATTERN, ''),
    word.replace(VERB_OBJECT_PATTERN, '$1'),
  ];
  return [...new Set(forms)];
}

/** The forms under which a query's word is sought. Its first letter stays, or وسام would find بسام through سام. */
export function listQueryForms(word: string): string[] {
  return [...new Set([word, removeArticle(word)])];
}

/** Removes one ending of number, gender or case. */
export function stemWord(word: string): string {
  return isArabicWord(word)
    ? word.replace(SHORT_FEMININE_SUFFIX_PATTERN, 'ه').replace(ARABIC_SUFFIX_PATTERN, '')
    : word.replace(LATIN_SUFFIX_PATTERN, '');
}
