import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../../database/connection.ts';
import type { StoreCategory } from '../../../database/tables.js';
import { priceKindSchema, priceUnitSchema } from '../../../input/amounts.ts';
import { analyzeText, listTerms } from './analyzer/documents.ts';
import { tokenizeText } from './analyzer/tokenization.ts';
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
  })
  .meta({ id: 'MatchedItem' });

type MatchedItem = z.infer<typeof matchedItemSchema>;

function listMatchedWords(title: string, category: StoreCategory | null, queryTerms: string[]): string[] {
  const isQueried = (term: string): boolean => queryTerms.some(queryTerm => matchesQueryTerm(queryTerm, term));
  const matchedTokens = analyzeText(title, { category, isStoreName: false })
    .filter(segment => listTerms(segment).some(isQueried))
    .flatMap(segment => segment.words.map(word => word.token));
  return title.split(' ').filter(writtenWord => tokenizeText(writtenWord).some(token => matchedTokens.includes(token)));
}

/** Returns the item that matches `tsquery` best for each of `storeIds` that has one, by store id. */
export async function findMatchedItems(
  database: Database,
  storeIds: string[],
  tsquery: string,
): Promise<Map<string, MatchedItem>> {
  // One term is enough, since the store's own text can hold the rest of the query.
  const queryTerms = listQueryTerms(tsquery);
  const anyTermQuery = sql`${matchAnyTerm(queryTerms)}::tsquery`;

  const rows = await database
    .selectFrom('items')
    .innerJoin('stores', 'stores.id', 'items.storeId')
    .distinctOn('items.storeId')
    .select(['items.id', 'items.storeId', 'items.title', 'items.price', 'items.currency', 'stores.category'])
    .select(['items.priceKind', 'items.priceUnit'])
    .where(eb => eb('items.storeId', '=', eb.fn.any(eb.val(storeIds))))
    .where(sql<SqlBool>`items.text_terms @@ ${anyTermQuery}`)
    .orderBy('items.storeId')
    .orderBy(sql`items.text_terms @@ ${tsquery}::tsquery`, 'desc')
    .orderBy(sql`ts_rank(items.text_terms, ${anyTermQuery})`, 'desc')
    .orderBy('items.createdAt')
    .orderBy('items.id')
    .execute();

  return new Map(
    rows.map(({ storeId, category, ...item }) => [
      storeId,
      { ...item, matchedWords: listMatchedWords(item.title, category, queryTerms) },
    ]),
  );
}
