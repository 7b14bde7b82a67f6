import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../../database/connection.ts';
import { PREPARED } from '../../../database/preparedStatements.ts';
import type { StoreCategory } from '../../../database/tables.js';
import { priceKindSchema, priceUnitSchema } from '../../../input/amounts.ts';
import { memoizeByText } from '../../../memoization.ts';
import { analyzeWords, listTerms } from './analyzer/documents.ts';
import { tokenizeText } from './analyzer/tokenization.ts';
import { buildTitleRank } from './titleRank.ts';
import { listQueryTerms, matchAnyTerm, matchesQueryTerm } from './tsquery.ts';

export const matchedItemSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    price: z.number(),
    currency: z.string(),
    priceKind: priceKindSchema,
    priceUnit: priceUnitSchema.nullable(),
    matchedWords: z
      .array(z.string())
      .meta({ description: 'The space-separated words of `title` that matched, as written.' }),
    otherMatchCount: z
      .int()
      .meta({ description: "The number of the store's other available items that match as well." }),
  })
  .meta({ id: 'MatchedItem' });

type MatchedItem = z.infer<typeof matchedItemSchema>;

interface TitleWord {
  writtenWord: string;
  terms: string[];
}

function analyzeTitleWords(title: string, category: StoreCategory | null): TitleWord[] {
  const segments = analyzeWords(title, { category, isStoreName: false });
  return title.split(' ').map(writtenWord => {
    const tokens = tokenizeWord(writtenWord);
    const wordSegments = segments.filter(segment => segment.words.some(word => tokens.includes(word.token)));
    return { writtenWord, terms: wordSegments.flatMap(listTerms) };
  });
}

const tokenizeWord = memoizeByText(tokenizeText);
/** Searches in one area match the same items again and again, and analysis takes longer than their query. */
const getTitleWords = memoizeByText(key => analyzeTitleWords(...(JSON.parse(key) as [string, StoreCategory | null])));

function listMatchedWords(title: string, category: StoreCategory | null, queryTerms: string[]): string[] {
  return getTitleWords(JSON.stringify([title, category]))
    .filter(({ terms }) => terms.some(term => queryTerms.some(queryTerm => matchesQueryTerm(queryTerm, term))))
    .map(({ writtenWord }) => writtenWord);
}

/** Returns the available item that matches `tsquery` best for each of `storeIds` that has one, by store id. */
export async function findMatchedItems(
  database: Database,
  storeIds: string[],
  tsquery: string,
  prefersLowPrice = false,
): Promise<Map<string, MatchedItem>> {
  const queryTerms = listQueryTerms(tsquery);
  const anyTermQuery = sql`${matchAnyTerm(queryTerms)}::tsquery`;
  const matchesAllWords = sql`items.text_terms @@ ${tsquery}::tsquery`;
  const titleTerms = sql`strip(ts_filter(items.text_terms, '{a,b}'))`;
  // One term in the title is enough, since the store's own text can hold the rest of the query.
  const isMatch = sql<SqlBool>`items.text_terms @@ ${anyTermQuery} AND (${matchesAllWords} OR ${titleTerms} @@ ${anyTermQuery})`;

  const matches = database
    .selectFrom('items')
    .select(['id', 'storeId', 'title', 'price', 'currency', 'priceKind', 'priceUnit'])
    .select(sql`CASE WHEN ${matchesAllWords} THEN 1 ELSE ts_rank(${titleTerms}, ${anyTermQuery}) END`.as('wordShare'))
    .select(buildTitleRank(tsquery).as('titleRank'))
    .where(eb => eb('storeId', '=', eb.fn.any(eb.val(storeIds))))
    .where('isAvailable', '=', true)
    .where('hiddenReason', 'is', null)
    .where(isMatch);
  const rows = await database
    .selectFrom(matches.as('matches'))
    .innerJoin('stores', 'stores.id', 'storeId')
    .distinctOn('storeId')
    .select(['matches.id', 'storeId', 'title', 'price', 'currency', 'priceKind', 'priceUnit', 'category'])
    .select(sql<number>`count(*) OVER (PARTITION BY store_id, word_share) - 1`.as('otherMatchCount'))
    .orderBy(sql`store_id, word_share DESC`)
    .$if(prefersLowPrice, query => query.orderBy(sql`price_kind = 'on_request', price`))
    .orderBy(sql`title_rank, matches.id`)
    .modifyEnd(PREPARED)
    .execute();

  return new Map(
    rows.map(({ storeId, category, ...item }) => [
      storeId,
      { ...item, matchedWords: listMatchedWords(item.title, category, queryTerms) },
    ]),
  );
}
