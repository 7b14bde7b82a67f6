import { toNameTerm } from './analyzer/documents.ts';
import { isArabicWord } from './analyzer/normalization.ts';
import { hasSenseIn, lookUpWord, type Word } from './analyzer/segmentation.ts';
import { matchAll, matchAny, matchAnyTerm, type Tsquery } from './tsquery.ts';
import type { WordResolver } from './wordResolver.ts';

const MAX_NAME_WORD_COUNT = 5;
const MIN_DISTINCTIVE_LENGTH = 3;
/** These start too many names to identify one. */
const NAME_PREFIX_PATTERN = /^(?:ab[uod]|abou|umm|oum|ibn|b[ei]n|bou|sidi)$/;

function isUntranslated(word: Word): boolean {
  return word.kind === 'unknown' && word.text.length >= MIN_DISTINCTIVE_LENGTH && !NAME_PREFIX_PATTERN.test(word.text);
}

function isDistinctive(word: Word): boolean {
  return isUntranslated(word) || hasSenseIn(word, 'nameWords') || hasSenseIn(word, 'origins');
}

function listSubsets(words: Word[], size: number): Word[][] {
  if (size === 0) {
    return [[]];
  }
  return words.flatMap((word, index) => listSubsets(words.slice(index + 1), size - 1).map(rest => [word, ...rest]));
}

async function matchInName(resolveWord: WordResolver, words: Word[]): Promise<Tsquery> {
  const termLists = await Promise.all(words.map(word => resolveWord(word, words.length > 1 ? 'spelling' : 'exact')));
  return matchAll(termLists.map(terms => matchAnyTerm(terms.map(toNameTerm))));
}

/** Matches a name that has no space where the query has one: بو سعيد or Bou Said for بوسعيد. */
export async function matchJoinedWords(resolveWord: WordResolver, words: Word[]): Promise<Tsquery> {
  const joinedWords = words
    .slice(1, MAX_NAME_WORD_COUNT)
    .map((word, index) => lookUpWord(`${words[index]?.text}${word.text}`));
  return matchAny(await Promise.all(joinedWords.map(word => matchInName(resolveWord, [word]))));
}

/**
 * The match levels for a name in Latin script, which is often partly translated: "Sultan Home Cooking" for مطبخ
 * السلطان. Each level needs fewer of the words, and seeks them in store names only.
 */
export function listPartialNameLevels(resolveWord: WordResolver, queryWords: Word[]): (() => Promise<Tsquery>)[] {
  const words = queryWords.slice(0, MAX_NAME_WORD_COUNT);
  const hasNameWord = words.some(word => isUntranslated(word) || hasSenseIn(word, 'nameWords'));
  if (words.length < 2 || !hasNameWord || words.some(word => isArabicWord(word.text))) {
    return [];
  }

  const subsetsByLevel = [
    listSubsets(words, 3),
    listSubsets(words, 2),
    listSubsets(words.filter(isUntranslated), 1),
    listSubsets(words, 1),
  ];
  return subsetsByLevel.map(subsets => async () => {
    const distinctiveSubsets = subsets.filter(subset => subset.some(isDistinctive));
    return matchAny(await Promise.all(distinctiveSubsets.map(subset => matchInName(resolveWord, subset))));
  });
}
