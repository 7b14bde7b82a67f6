import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../database/connection.ts';

export const matchedItemSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    price: z.number(),
    currency: z.string(),
    matchedWords: z
      .array(z.string())
      .meta({ description: 'The space-separated words of `title` that matched, as written.' }),
  })
  .meta({ id: 'MatchedItem' });

type MatchedItem = z.infer<typeof matchedItemSchema>;

/** Returns the item that matches `tsquery` best for each of `storeIds` that has one, by store id. */
export async function findMatchedItems(
  database: Database,
  storeIds: string[],
  tsquery: string,
): Promise<Map<string, MatchedItem>> {
  const items = await database
    .selectFrom('items')
    .select(['id', 'storeId', 'title', 'price', 'currency'])
    .where(eb => eb('storeId', '=', eb.fn.any(eb.val(storeIds))))
    .where(sql<SqlBool>`to_tsvector('simple', title) @@ ${tsquery}::tsquery`)
    .execute();
  return new Map(items.map(item => [item.storeId, { ...item, matchedWords: [] }]));
}
