import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import { convertToWesternDigits } from '../../../input/text.ts';
import { isAddressTerm } from '../../platform/textSearch/analyzer/addresses.ts';
import { analyzeQuery } from '../../platform/textSearch/analyzer/queries.ts';
import { listItemMatchLevels } from '../../platform/textSearch/itemLevels.ts';
import { buildTitleRank } from '../../platform/textSearch/titleRank.ts';
import { listQueryTerms, matchAnyTerm } from '../../platform/textSearch/tsquery.ts';

interface CatalogueSearch {
  /** Holds for the items that match by their words, their barcode or their SKU. */
  isMatch: RawBuilder<SqlBool>;
  /** Lowest for the closest title. */
  rank: RawBuilder<number>;
}

/** Joining the two columns takes longer than searching them, so it is done only for an item that has a queried term. */
function buildTermCondition(tsquery: string): RawBuilder<SqlBool> {
  // Only a store has address terms.
  const terms = listQueryTerms(tsquery).filter(term => !isAddressTerm(term));
  const anyTerm = sql`${matchAnyTerm(terms)}::tsquery`;
  return sql`(text_terms @@ ${anyTerm} OR product_terms @@ ${anyTerm})
    AND (text_terms || product_terms) @@ ${tsquery}::tsquery`;
}

/** Lowering the titles takes longer than reading them, and Arabic text has no case. */
function buildTitlePartCondition(text: string): RawBuilder<SqlBool> {
  const hasCase = text.toLowerCase() !== text.toUpperCase();
  return hasCase ? sql`strpos(lower(title), lower(${text})) > 0` : sql`strpos(title, ${text}) > 0`;
}

/** Returns the tsquery of the strictest level at which an item of the store matches every word of `text`. */
async function findMatchingTsquery(database: Database, storeId: string, text: string): Promise<string | null> {
  const storeItems = database.selectFrom('items').select('id').where('storeId', '=', storeId).limit(1);
  const triedTsqueries = new Set<string>();
  for (const level of listItemMatchLevels(database, analyzeQuery(text)).filter(
    ({ hasIgnoredWords }) => !hasIgnoredWords,
  )) {
    const tsquery = (await level.resolveMatch())?.tsquery;
    if (tsquery && !triedTsqueries.has(tsquery)) {
      if (await storeItems.where(buildTermCondition(tsquery)).executeTakeFirst()) {
        return tsquery;
      }
      triedTsqueries.add(tsquery);
    }
  }
  return null;
}

export async function buildCatalogueSearch(
  database: Database,
  storeId: string,
  text: string,
): Promise<CatalogueSearch> {
  const tsquery = await findMatchingTsquery(database, storeId, text);
  // A part of a title also finds the items whose words a pending job has yet to index.
  const isTextMatch = tsquery ? buildTermCondition(tsquery) : buildTitlePartCondition(text);
  const code = convertToWesternDigits(text);
  return {
    isMatch: sql`(${isTextMatch} OR barcode = ${code.replaceAll(' ', '')} OR lower(sku) = lower(${code}))`,
    rank: tsquery ? buildTitleRank(tsquery) : sql`char_length(title)`,
  };
}
