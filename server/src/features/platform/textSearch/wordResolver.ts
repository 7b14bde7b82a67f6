import type { Database } from '../../../database/connection.ts';
import { listAddressWordTerms, listSimilarAddressTerms } from './analyzer/addresses.ts';
import { listSimilarNameTerms, listTranslationTerms } from './analyzer/nameTerms.ts';
import { listPhoneSuffixTerms } from './analyzer/phoneNumbers.ts';
import { listWords, type QueryAnalysis } from './analyzer/queries.ts';
import type { Word } from './analyzer/segmentation.ts';
import { removeArticle } from './analyzer/stemming.ts';
import { replaceSpecialtyTerms } from './specialties.ts';
import {
  findCompletions,
  findNumberVariants,
  findSpellingMatches,
  findTypoMatches,
  listVocabularyTerms,
} from './wordMatches.ts';

/** The ways in which a term can differ from the typed word, strictest first. */
export const TOLERANCES = ['exact', 'prefix', 'spelling', 'translation', 'typo', 'sound'] as const;

/** The number of a query's words in which a typo is sought, since each takes hundreds of index lookups. */
const MAX_TYPO_COUNT = 2;
/** The lookups grow with a word's length, so a longer word is corrected only if it is the likeliest. */
const MAX_SECOND_TYPO_WORD_LENGTH = 12;
/** The indexed terms whose spelling is verified, shared among a query's words. Only a word with few consonants has more. */
const MAX_SPELLING_CANDIDATE_COUNT = 1000;

export type Tolerance = (typeof TOLERANCES)[number];
export type WordResolver = (word: Word, tolerances: Tolerance[]) => Promise<string[]>;

function memoizeByWord<Result>(findResult: (word: Word) => Result): (word: Word) => Result {
  const resultsByWord = new Map<Word, Result>();
  return word => {
    const result = resultsByWord.get(word) ?? findResult(word);
    resultsByWord.set(word, result);
    return result;
  };
}

/**
 * Creates the function that gives the index terms for a word of one query. Each lookup runs once, when a match level
 * first needs it. Only the last word can be unfinished.
 */
export function createWordResolver(
  database: Database,
  { words, addressSegments, houseNumbers }: QueryAnalysis,
): WordResolver {
  const lastWord = words.at(-1);
  const addressWords = listWords(addressSegments);
  const maxCandidateCount = Math.ceil(MAX_SPELLING_CANDIDATE_COUNT / words.length);
  const findSpellings = memoizeByWord(word => findSpellingMatches(database, word, maxCandidateCount));
  const findExactTerms = memoizeByWord(async word => [
    ...listVocabularyTerms(word),
    ...(word.kind === 'unknown' ? (await findSpellings(word)).closeTerms : []),
    ...(addressWords.includes(word) ? listAddressWordTerms(word) : []),
    ...listPhoneSuffixTerms(word.text).slice(0, 1),
  ]);

  /** The words with the fewest exact terms are the likeliest to be misspelled, and vocabulary words the least. */
  async function canHaveTypo(word: Word): Promise<boolean> {
    const candidates = await Promise.all(
      words.map(async candidate => ({
        candidate,
        termCount: candidate.kind === 'unknown' ? (await findExactTerms(candidate)).length : Number.MAX_VALUE,
      })),
    );
    const likeliestCandidates = candidates
      .toSorted((first, second) => first.termCount - second.termCount)
      .slice(0, MAX_TYPO_COUNT);
    return likeliestCandidates.some(
      ({ candidate }, index) => candidate === word && (index === 0 || word.text.length <= MAX_SECOND_TYPO_WORD_LENGTH),
    );
  }

  function listSoundTerms(word: Word): string[] {
    const canBeAddress = word.senses.length === 0 || addressWords.includes(word);
    return [...listSimilarNameTerms(word), ...(canBeAddress ? listSimilarAddressTerms(word, words.length === 1) : [])];
  }

  const findersByTolerance: Record<Tolerance, (word: Word) => string[] | Promise<string[]>> = {
    exact: findExactTerms,
    prefix: memoizeByWord(async word => (word === lastWord ? findCompletions(database, word.text) : [])),
    spelling: memoizeByWord(async word => {
      const bareWord = removeArticle(word.text);
      const [completions, numberVariants, spellings] = await Promise.all([
        word === lastWord && bareWord !== word.text ? findCompletions(database, bareWord) : [],
        findNumberVariants(database, word),
        findSpellings(word),
      ]);
      return [...completions, ...numberVariants, ...spellings.allTerms];
    }),
    translation: memoizeByWord(listTranslationTerms),
    typo: memoizeByWord(async word => ((await canHaveTypo(word)) ? findTypoMatches(database, word) : [])),
    sound: memoizeByWord(listSoundTerms),
  };

  return async (word, tolerances) => {
    if (houseNumbers.includes(word)) {
      return listAddressWordTerms(word);
    }
    const termLists = await Promise.all(tolerances.map(async tolerance => findersByTolerance[tolerance](word)));
    const terms = termLists.flat();
    return word.kind === 'unknown' ? replaceSpecialtyTerms(terms, words[words.indexOf(word) - 1]) : terms;
  };
}
