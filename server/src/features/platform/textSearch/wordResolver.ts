import type { Database } from '../../../database/connection.ts';
import { listSimilarNameTerms, listTranslationTerms } from './analyzer/nameTerms.ts';
import type { Word } from './analyzer/segmentation.ts';
import { removeArticle } from './analyzer/stemming.ts';
import {
  findCompletions,
  findNumberVariants,
  findSpellingMatches,
  findTypoMatches,
  listVocabularyTerms,
} from './wordMatches.ts';

/** The ways in which a term can differ from the typed word, strictest first. */
export const TOLERANCES = ['exact', 'prefix', 'spelling', 'translation', 'typo', 'sound'] as const;

export type Tolerance = (typeof TOLERANCES)[number];
export type WordResolver = (word: Word, tolerances: Tolerance[]) => Promise<string[]>;

function memoizeByWord<Result>(findResult: (word: Word) => Promise<Result>): (word: Word) => Promise<Result> {
  const resultsByWord = new Map<Word, Promise<Result>>();
  return word => {
    const result = resultsByWord.get(word) ?? findResult(word);
    resultsByWord.set(word, result);
    return result;
  };
}

/**
 * Creates the function that gives the index terms for a word of one query. Each lookup runs once, when a match level
 * first needs it. Only `lastWord` can be unfinished.
 */
export function createWordResolver(database: Database, lastWord: Word | undefined): WordResolver {
  const findSpellings = memoizeByWord(word => findSpellingMatches(database, word));

  const findersByTolerance: Record<Tolerance, (word: Word) => string[] | Promise<string[]>> = {
    exact: async word => [
      ...listVocabularyTerms(word),
      ...(word.kind === 'unknown' ? (await findSpellings(word)).closeTerms : []),
    ],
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
    translation: listTranslationTerms,
    typo: memoizeByWord(word => findTypoMatches(database, word)),
    sound: listSimilarNameTerms,
  };

  return async (word, tolerances) => {
    const termLists = await Promise.all(tolerances.map(async tolerance => findersByTolerance[tolerance](word)));
    return termLists.flat();
  };
}
