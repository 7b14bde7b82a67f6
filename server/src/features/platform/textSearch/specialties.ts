import { hasConcept, type Word } from './analyzer/segmentation.ts';
import { findPhraseEntry, getWordEntry } from './vocabulary/lookup.ts';

const DOCTOR_TERM = '+doctor';

/**
 * Takes the `terms` that were guessed for a misspelled or unfinished word. A term that names a specialty together with
 * `previousWord` is replaced with that specialty's concept, as in `namesSpecialty`: طبيب اطفل is not a children's dentist.
 */
export function replaceSpecialtyTerms(terms: string[], previousWord: Word | undefined): string[] {
  if (!previousWord || !hasConcept(previousWord, DOCTOR_TERM)) {
    return terms;
  }
  const replacedTerms = new Set<string>();
  const specialtyTerms: string[] = [];
  for (const term of terms) {
    const phrase = findPhraseEntry([previousWord.text, term], 0);
    if (phrase) {
      replacedTerms.add(term);
      getWordEntry(term)?.senses.forEach(({ group }) => replacedTerms.add(group.conceptTerm));
      specialtyTerms.push(...phrase.senses.map(({ group }) => group.conceptTerm));
    }
  }
  return [...terms.filter(term => !replacedTerms.has(term)), ...specialtyTerms];
}
