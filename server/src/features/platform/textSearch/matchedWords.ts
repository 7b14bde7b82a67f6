import type { StoreCategory } from '../../../database/tables.js';
import { memoizeByText } from '../../../memoization.ts';
import { analyzeWords, listTerms } from './analyzer/documents.ts';
import { tokenizeText } from './analyzer/tokenization.ts';
import { matchesQueryTerm } from './tsquery.ts';

interface TitleWord {
  writtenWord: string;
  terms: string[];
}

const tokenizeWord = memoizeByText(tokenizeText);

function analyzeTitleWords(title: string, category: StoreCategory): TitleWord[] {
  const segments = analyzeWords(title, { category, isStoreName: false });
  return title.split(' ').map(writtenWord => {
    const tokens = tokenizeWord(writtenWord);
    const wordSegments = segments.filter(segment => segment.words.some(word => tokens.includes(word.token)));
    return { writtenWord, terms: wordSegments.flatMap(listTerms) };
  });
}

/** The searches of one area keep matching the same items, and analyzing a page's titles takes as long as its query. */
const getTitleWords = memoizeByText(key => analyzeTitleWords(...(JSON.parse(key) as [string, StoreCategory])));

/** Lists the space-separated words of an item's `title` that have one of `queryTerms`. `category` is its store's. */
export function listMatchedWords(title: string, category: StoreCategory, queryTerms: string[]): string[] {
  return getTitleWords(JSON.stringify([title, category]))
    .filter(({ terms }) => terms.some(term => queryTerms.some(queryTerm => matchesQueryTerm(queryTerm, term))))
    .map(({ writtenWord }) => writtenWord);
}
