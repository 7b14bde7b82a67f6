import { analyzeStoreText } from './analyzer/documents.ts';
import { listSimilarNameTerms, listTranslationTerms } from './analyzer/nameTerms.ts';
import { analyzeQuery } from './analyzer/queries.ts';
import type { Segment, Word } from './analyzer/segmentation.ts';
import { listQueryForms, stemWord } from './analyzer/stemming.ts';
import { tokenizeText } from './analyzer/tokenization.ts';
import { createSpellingVerifier } from './analyzer/transliteration.ts';
import { listTypoCorrections } from './analyzer/typos.ts';
import { listVocabularyTerms } from './wordMatches.ts';

const MIN_PREFIX_LENGTH = 3;
const MAX_SPELLING_COST = 1;

export interface AnalyzedName {
  terms: ReadonlySet<string>;
  words: string[];
}

type NameMatcher = (name: AnalyzedName) => boolean;

export function analyzeName(name: string): AnalyzedName {
  return {
    terms: new Set(analyzeStoreText({ name, description: '', category: 'other' })),
    words: tokenizeText(name).flatMap(listQueryForms),
  };
}

function createWordMatcher(word: Word, isLastWord: boolean): NameMatcher {
  const knownTerms = [...listVocabularyTerms(word), ...listTranslationTerms(word)];
  if (word.kind !== 'unknown') {
    return name => knownTerms.some(term => name.terms.has(term));
  }
  const forms = listQueryForms(word.text);
  const stems = forms.map(stemWord);
  const terms = [...knownTerms, ...stems, ...listSimilarNameTerms(word), ...listTypoCorrections(word.text)];
  const termSet = new Set(terms);
  const verifiers = [...new Set([...forms, ...stems])].map(createSpellingVerifier);
  const isPrefix = isLastWord && word.text.length >= MIN_PREFIX_LENGTH;
  const matchesWord = (nameWord: string): boolean =>
    (isPrefix && nameWord.startsWith(word.text)) || verifiers.some(getCost => getCost(nameWord) <= MAX_SPELLING_COST);
  return name => [...name.terms].some(term => termSet.has(term)) || name.words.some(matchesWord);
}

/** Creates the test whether a name has the words of `text`, in either script, for lists too short for an index. */
export function createNameMatcher(text: string): NameMatcher {
  const query = analyzeQuery(text);
  const createSegmentMatcher = ({ senses, words }: Segment): NameMatcher => {
    const wordMatchers = words.map(word => createWordMatcher(word, word === query.words.at(-1)));
    return name =>
      senses.some(({ group }) => name.terms.has(group.conceptTerm)) || wordMatchers.every(isMatch => isMatch(name));
  };
  // A name need not repeat the city that a query adds to it.
  const unlocatedSegments = query.segments.filter(segment => !query.addressSegments.includes(segment));
  const matchers = (unlocatedSegments.length > 1 ? unlocatedSegments : query.segments).map(createSegmentMatcher);
  return name => matchers.length > 0 && matchers.every(isMatch => isMatch(name));
}
