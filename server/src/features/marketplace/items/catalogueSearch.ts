import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import { convertToWesternDigits } from '../../../input/text.ts';
import { listMatchLevels } from '../../platform/textSearch/matchLevels.ts';

/** Returns the tsquery of the strictest level at which an item of the store matches every word of `text`. */
async function findMatchingTsquery(database: Database, storeId: string, text: string): Promise<string | null> {
  const storeItems = database.selectFrom('items').select('id').where('storeId', '=', storeId).limit(1);
  const triedTsqueries = new Set<string>();
  for (const level of listMatchLevels(database, text).filter(({ hasIgnoredWords }) => !hasIgnoredWords)) {
    const tsquery = await level.resolveTsquery();
    if (tsquery !== null && !triedTsqueries.has(tsquery)) {
      if (await storeItems.where(sql<SqlBool>`text_terms @@ ${tsquery}::tsquery`).executeTakeFirst()) {
        return tsquery;
      }
      triedTsqueries.add(tsquery);
    }
  }
  return null;
}

/** Holds for the store's items that match `text` by their words, their barcode or their SKU. */
export async function buildCatalogueCondition(
  database: Database,
  storeId: string,
  text: string,
): Promise<Expression<SqlBool>> {
  const tsquery = await findMatchingTsquery(database, storeId, text);
  // A part of a title also finds the items whose words a pending job has yet to index.
  const isTextMatch = tsquery ? sql`text_terms @@ ${tsquery}::tsquery` : sql`strpos(lower(title), lower(${text})) > 0`;
  const code = convertToWesternDigits(text);
  return sql`(${isTextMatch} OR barcode = ${code.replaceAll(' ', '')} OR lower(sku) = lower(${code}))`;
}
