import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../../database/connection.ts';
import { PREPARED } from '../../../database/preparedStatements.ts';
import { priceKindSchema, priceUnitSchema } from '../../../input/amounts.ts';
import type { TextResult } from './interpretation.ts';
import { excludeIngredients } from './productLevel.ts';
import { asksForCheapest } from './queryConditions.ts';
import { buildTitleRank } from './titleRank.ts';
import { listQueryTerms, matchAnyTerm } from './tsquery.ts';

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

type MatchedItemRow = Omit<z.infer<typeof matchedItemSchema>, 'matchedWords'> & {
  storeId: string;
  /** Whether the title has the sought words as its product, and not as an ingredient. */
  isProduct: boolean;
};

/** Returns the available item that matches `tsquery` best for each of `storeIds` that has one, by store id. */
export async function findMatchedItems(
  database: Database,
  storeIds: string[],
  tsquery: string,
  { conditions, match }: Partial<TextResult> = {},
): Promise<Map<string, MatchedItemRow>> {
  const anyTermQuery = sql`${matchAnyTerm(listQueryTerms(tsquery))}::tsquery`;
  const matchesAllWords = sql`text_terms @@ ${tsquery}::tsquery`;
  const titleTerms = sql`strip(ts_filter(text_terms, '{a,b}'))`;
  const isProduct = sql`(${titleTerms} || product_terms) @@ ${excludeIngredients(match?.tsquery ?? tsquery)}::tsquery`;
  const priceOrder = asksForCheapest(conditions) ? sql`price_kind = 'on_request', price,` : sql``;

  // One term in the title is enough, since the store's own text can hold the rest of the query.
  const { rows } = await sql<MatchedItemRow>`
    SELECT DISTINCT ON (store_id) id, store_id, title, price, currency, price_kind, price_unit, is_product,
      count(*) OVER (PARTITION BY store_id, word_share) - 1 AS other_match_count
    FROM (
      SELECT id, store_id, title, price, currency, price_kind, price_unit, ${buildTitleRank(tsquery)} AS title_rank,
        ${isProduct} AS is_product,
        CASE WHEN ${matchesAllWords} THEN 1 ELSE ts_rank(${titleTerms}, ${anyTermQuery}) END AS word_share
      FROM items
      WHERE store_id = ANY (${storeIds}) AND is_available AND hidden_reason IS NULL
        AND text_terms @@ ${anyTermQuery} AND (${matchesAllWords} OR ${titleTerms} @@ ${anyTermQuery})
    ) AS matches
    ORDER BY store_id, word_share DESC, is_product DESC, ${priceOrder} title_rank, id ${PREPARED}`.execute(database);
  return new Map(rows.map(row => [row.storeId, row]));
}
