import { listAdjacentPairs, listJoinedNameTerms, listTranslationTerms, toNameTerm } from './analyzer/nameTerms.ts';
import { isArabicWord } from './analyzer/normalization.ts';
import { hasSenseIn, namesTrade, type Word } from './analyzer/segmentation.ts';
import { matchAll, matchAny, matchAnyTerm, type MatchLevel, type Tsquery } from './tsquery.ts';
import type { Tolerance, WordResolver } from './wordResolver.ts';

const MAX_NAME_WORD_COUNT = 5;
const MIN_DISTINCTIVE_LENGTH = 3;
/** These start too many names to identify one. */
const NAME_PREFIX_PATTERN = /^(?:ab[uod]|abou|umm|oum|ibn|b[ei]n|bou|sidi|dar|b[ae][iy]t|bab)$/;
const NAME_TOLERANCES: Tolerance[] = ['exact', 'spelling', 'translation', 'sound'];

/** A word such as Palace or Damascus, which many names share. */
function isCommonNameWord(word: Word): boolean {
  const isOrigin = hasSenseIn(word, 'arabOrigins') || hasSenseIn(word, 'otherOrigins');
  return isOrigin || (word.senses.length === 0 && listTranslationTerms(word).length > 0);
}

function isProperName(word: Word): boolean {
  const isDistinctive = word.text.length >= MIN_DISTINCTIVE_LENGTH && !NAME_PREFIX_PATTERN.test(word.text);
  return isDistinctive && word.kind === 'unknown' && word.senses.length === 0 && !isCommonNameWord(word);
}

function listSubsets(words: Word[], size: number): Word[][] {
  if (size === 0) {
    return [[]];
  }
  return words.flatMap((word, index) => listSubsets(words.slice(index + 1), size - 1).map(rest => [word, ...rest]));
}

/** Matches a store whose name has all of `words`. */
export async function matchName(
  resolveWord: WordResolver,
  words: Word[],
  tolerances = NAME_TOLERANCES,
): Promise<Tsquery> {
  const termLists = await Promise.all(words.map(word => resolveWord(word, tolerances)));
  return matchAll(termLists.map(terms => matchAnyTerm(terms.map(toNameTerm))));
}

/** Matches a name that has no space where the query has one: Bou Said for بوسعيد, Le Chateau for لوشاتو. */
export async function matchJoinedWords(resolveWord: WordResolver, words: Word[]): Promise<Tsquery> {
  const pairQueries = listAdjacentPairs(words.slice(0, MAX_NAME_WORD_COUNT)).map(async pair => {
    const otherWords = words.filter(word => !pair.includes(word) && word.kind !== 'particle');
    const termLists = await Promise.all(otherWords.map(word => resolveWord(word, ['exact'])));
    return matchAll([listJoinedNameTerms(pair), ...termLists].map(matchAnyTerm));
  });
  return matchAny(await Promise.all(pairQueries));
}

/**
 * The match levels for a name in Latin script, which is often partly translated: "Sultan Home Cooking" for مطبخ
 * السلطان. Each level needs fewer or less distinctive words, and seeks them in store names only.
 */
export function listPartialNameLevels(resolveWord: WordResolver, queryWords: Word[]): MatchLevel[] {
  const words = queryWords.slice(0, MAX_NAME_WORD_COUNT);
  if (words.length < 2 || words.every(word => word.senses.length > 0) || words.some(word => isArabicWord(word.text))) {
    return [];
  }

  const nameWords = words.filter(word => !namesTrade(word));

  async function matchSubsets(
    size: number,
    isRequired: (word: Word) => boolean,
    tolerances?: Tolerance[],
  ): Promise<Tsquery> {
    const subsets = listSubsets(nameWords, size).filter(subset => subset.some(isRequired));
    return matchAny(await Promise.all(subsets.map(subset => matchName(resolveWord, subset, tolerances))));
  }

  async function matchWordAndTrade(isRequired: (word: Word) => boolean): Promise<Tsquery> {
    const tradeTerms = await Promise.all(words.filter(namesTrade).map(word => resolveWord(word, NAME_TOLERANCES)));
    return matchAll([await matchSubsets(1, isRequired), matchAnyTerm(tradeTerms.flat())]);
  }

  return [
    { name: 'partialName.threeWords', resolveTsquery: () => matchSubsets(3, isProperName) },
    {
      name: 'partialName.twoWords',
      resolveTsquery: () => matchSubsets(2, word => isProperName(word) || isCommonNameWord(word)),
    },
    { name: 'partialName.properNameInTrade', resolveTsquery: () => matchWordAndTrade(isProperName) },
    { name: 'partialName.exactProperName', resolveTsquery: () => matchSubsets(1, isProperName, ['exact']) },
    { name: 'partialName.commonWordInTrade', resolveTsquery: () => matchWordAndTrade(isCommonNameWord) },
    { name: 'partialName.properName', resolveTsquery: () => matchSubsets(1, isProperName) },
    { name: 'partialName.commonWord', resolveTsquery: () => matchSubsets(1, isCommonNameWord) },
  ];
}
