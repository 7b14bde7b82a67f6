import type { Database } from '../../../database/connection.ts';
import { listNumberVariants } from './analyzer/brokenPlurals.ts';
import { listConsonantKeys } from './analyzer/consonantKeys.ts';
import { toNameTerm } from './analyzer/nameTerms.ts';
import { isArabicWord } from './analyzer/normalization.ts';
import { listPronunciations } from './analyzer/pronunciations.ts';
import { hasConcept, type Word } from './analyzer/segmentation.ts';
import { listQueryForms, removeArticle, stemWord } from './analyzer/stemming.ts';
import { createSpellingVerifier } from './analyzer/transliteration.ts';
import { listTypoCorrections } from './analyzer/typos.ts';
import { findTerms, findTermsByKey, findTermsByPrefix } from './termTable.ts';
import { PREFIX_WILDCARD } from './tsquery.ts';
import type { Sense } from './vocabulary/entries.ts';
import {
  findEntriesByPrefix,
  getWordEntry,
  listArabicCandidates,
  listJoinedPhraseCandidates,
} from './vocabulary/lookup.ts';

/** Up to this many completions are listed in the tsquery, since GIN can skip through exact terms but not a prefix. */
const MAX_COMPLETION_COUNT = 24;
const MIN_CONCEPT_PREFIX_LENGTH = 4;
const USUAL_COST = 0;
const RARE_COST = 1;
/** A shorter vocabulary word is one letter away from too many names. */
const MIN_MISSPELLED_VOCABULARY_LENGTH = 6;
/** A similar spelling must not list a store for these: pork is not بورك, a pastry. */
const UNTRANSLITERATED_CONCEPTS = ['+pork', '+alcohol'];

interface VerifiedSpelling {
  term: string;
  cost: number;
}

interface SpellingMatches {
  /** The word in any inflection, and its best spellings in the other script. */
  closeTerms: string[];
  /** Every spelling that verification accepts. */
  allTerms: string[];
}

/** A guessed word is not given the meanings that only context supports: Hakim is a name before it is حكيم, a doctor. */
function listUnboundConcepts(senses: Sense[]): string[] {
  return senses.filter(sense => !sense.isCategoryBound).map(sense => sense.group.conceptTerm);
}

function listConceptsOfWord(word: string): string[] {
  return listUnboundConcepts(getWordEntry(word)?.senses ?? []);
}

/** The terms that the vocabulary gives for `word`, which takes no database query. */
export function listVocabularyTerms(word: Word): string[] {
  const conceptTerms = word.senses.map(sense => sense.group.conceptTerm);
  return word.kind === 'unknown' ? conceptTerms : [word.headword, ...conceptTerms];
}

type CandidateLister = (form: string) => string[];

function verifySpellings(forms: string[], listCandidates: CandidateLister): VerifiedSpelling[] {
  return forms.flatMap(form => {
    const getCost = createSpellingVerifier(form);
    return listCandidates(form)
      .filter(term => getCost(term) < Infinity)
      .map(term => ({ term, cost: getCost(term) }));
  });
}

/** A pronunciation is a guess, so it counts as a rare spelling and matches in store names only. */
function verifyPronunciations(pronunciations: string[], listCandidates: CandidateLister): VerifiedSpelling[] {
  return verifySpellings(pronunciations, pronunciation => listCandidates(pronunciation).filter(isArabicWord))
    .filter(({ cost }) => cost <= RARE_COST)
    .map(({ term, cost }) => ({ term: toNameTerm(term), cost: cost + RARE_COST }));
}

function listTermsUpToCost(spellings: VerifiedSpelling[], maxCost: number): string[] {
  return spellings.filter(({ cost }) => cost <= maxCost).map(({ term }) => term);
}

/** كنافع is a typo of كنافة that also spells Kunafa. It must find every store of the concept, not only that spelling. */
function listMisspelledConcepts(forms: string[], spellings: VerifiedSpelling[]): string[] {
  const spelledConcepts = spellings.flatMap(({ term }) => listConceptsOfWord(term));
  const corrections = spelledConcepts.length > 0 ? forms.flatMap(listTypoCorrections) : [];
  return corrections.flatMap(listConceptsOfWord).filter(conceptTerm => spelledConcepts.includes(conceptTerm));
}

/** Whether the vocabulary knows `term` only outside `intendedConcepts`: falafel also spells فلفل, which is pepper. */
function hasOtherMeaning(term: string, intendedConcepts: string[]): boolean {
  const conceptTerms = intendedConcepts.length > 0 ? listConceptsOfWord(term) : [];
  return conceptTerms.length > 0 && !conceptTerms.some(conceptTerm => intendedConcepts.includes(conceptTerm));
}

export async function findSpellingMatches(
  database: Database,
  word: Word,
  maxCandidateCount: number,
): Promise<SpellingMatches> {
  if (UNTRANSLITERATED_CONCEPTS.some(conceptTerm => hasConcept(word, conceptTerm)) && word.kind === 'vocabulary') {
    return { closeTerms: [], allTerms: [] };
  }

  const isUnknown = word.kind === 'unknown';
  const forms = listQueryForms(word.text);
  const stems = isUnknown ? forms.map(stemWord) : [];
  const pronunciations = listPronunciations(word.text);
  const keysByForm = new Map([...forms, ...pronunciations].map(form => [form, [...new Set(listConsonantKeys(form))]]));
  const termsByKey = await findTermsByKey(database, stems, [...keysByForm.values()].flat(), maxCandidateCount);
  const indexedStems = termsByKey.get(null) ?? [];
  const listCandidates: CandidateLister = form =>
    (keysByForm.get(form) ?? []).flatMap(key => termsByKey.get(key) ?? []);
  const indexedSpellings = [
    ...verifySpellings(forms, listCandidates),
    ...verifyPronunciations(pronunciations, listCandidates),
  ];
  const vocabularySpellings = verifySpellings(isUnknown ? forms : [], listArabicCandidates);

  const canBeTypo = isUnknown && indexedStems.length === 0;
  const misspelledConcepts = canBeTypo
    ? listMisspelledConcepts(forms, [...indexedSpellings, ...vocabularySpellings])
    : [];
  const intendedConcepts =
    word.kind === 'vocabulary' ? word.senses.map(({ group }) => group.conceptTerm) : misspelledConcepts;
  const hasIntendedMeaning = ({ term }: VerifiedSpelling): boolean => !hasOtherMeaning(term, intendedConcepts);
  const spellings = indexedSpellings.filter(hasIntendedMeaning);

  const hasUsualSpelling =
    indexedStems.length > 0 ||
    listTermsUpToCost(spellings, USUAL_COST).some(term => isArabicWord(term) !== isArabicWord(word.text));
  const closeSpellings = listTermsUpToCost(spellings, hasUsualSpelling ? USUAL_COST : RARE_COST);

  // A concept finds many stores, so it takes a better spelling than a single term does.
  const listConcepts = (maxCost: number): string[] =>
    listTermsUpToCost(vocabularySpellings.filter(hasIntendedMeaning), maxCost).flatMap(listConceptsOfWord);

  return {
    closeTerms: [...indexedStems, ...closeSpellings, ...listConcepts(USUAL_COST), ...misspelledConcepts],
    allTerms: isUnknown ? [...spellings.map(({ term }) => term), ...listConcepts(RARE_COST)] : closeSpellings,
  };
}

export function findNumberVariants(database: Database, word: Word): Promise<string[]> {
  const variants = word.kind === 'unknown' ? listNumberVariants(removeArticle(word.text)) : [];
  return findTerms(database, variants);
}

export async function findCompletions(database: Database, prefix: string): Promise<string[]> {
  const completions = await findTermsByPrefix(database, prefix, MAX_COMPLETION_COUNT + 1);
  const terms = completions.length > MAX_COMPLETION_COUNT ? [prefix + PREFIX_WILDCARD] : completions;
  if (prefix.length < MIN_CONCEPT_PREFIX_LENGTH) {
    return terms;
  }

  // Synonyms are added only when every completion of `prefix` has the same concept.
  const conceptTerms = new Set(listUnboundConcepts(findEntriesByPrefix(prefix).flatMap(entry => entry.senses)));
  return conceptTerms.size === 1 ? [...terms, ...conceptTerms] : terms;
}

/** The concepts of the phrases that `word` spells without their spaces: ورقعنب, kalbelouz. */
function listJoinedPhraseConcepts(word: string): string[] {
  const getCost = createSpellingVerifier(word);
  return listJoinedPhraseCandidates(word)
    .filter(({ words }) => words.join('') === word || getCost(words.join('')) <= RARE_COST)
    .flatMap(({ senses }) => listUnboundConcepts(senses));
}

export async function findTypoMatches(database: Database, word: Word): Promise<string[]> {
  if (word.kind === 'unknown') {
    const corrections = listQueryForms(word.text).flatMap(listTypoCorrections);
    return [
      ...(await findTerms(database, corrections)),
      ...corrections.flatMap(listConceptsOfWord),
      ...listJoinedPhraseConcepts(word.text),
    ];
  }
  if (word.headword.length < MIN_MISSPELLED_VOCABULARY_LENGTH) {
    return [];
  }

  // A vocabulary word is spelled correctly, so the typo can only be the store's.
  const terms = await findTerms(database, listTypoCorrections(word.headword));
  return terms.filter(term => getWordEntry(term) === undefined);
}
