import { type Expression, sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../../database/connection.ts';
import { newestFirstQuerySchema } from '../../../http/pagination.ts';
import { createTextSchema } from '../../../input/text.ts';

export const searchQuerySchema = newestFirstQuerySchema.extend({ q: createTextSchema({ maxLength: 200 }).optional() });

export type SearchQuery = z.infer<typeof searchQuerySchema>;

/** A scan in created_at order soon fills a page of a text with more matches than this. */
export const MAX_LISTED_MATCH_COUNT = 1000;

export interface SearchColumns {
  tableName: 'stores' | 'ratings' | 'users';
  prefixColumn: string;
  userIdColumn: string;
  idColumns: string[];
}

/** Each word of `searchText` must begin a word of the text from which `prefixColumn` is generated. */
export function buildWordCondition(prefixColumn: string, searchText: string): Expression<SqlBool> {
  return sql`${sql.ref(prefixColumn)} @> split_words(${searchText})`;
}

/**
 * The planner takes words to be independent. For two common words that no row combines, it would expect an early match
 * and scan the whole table in created_at order. So the index lists the matches first, unless they are many.
 */
async function resolvePhraseCondition(
  database: Database,
  { tableName, prefixColumn }: SearchColumns,
  searchText: string,
): Promise<Expression<SqlBool>> {
  const wordCondition = buildWordCondition(prefixColumn, searchText);
  const { rows } = await sql<{ id: string }>`
    WITH matches AS MATERIALIZED (SELECT id FROM ${sql.table(tableName)} WHERE ${wordCondition})
    SELECT id FROM matches LIMIT ${MAX_LISTED_MATCH_COUNT + 1}`.execute(database);
  return rows.length > MAX_LISTED_MATCH_COUNT
    ? wordCondition
    : sql`${sql.ref(`${tableName}.id`)} = ANY(${rows.map(row => row.id)})`;
}

export function findId(searchText: string): string | undefined {
  return searchText.split(/[\s/?#]/).find(segment => z.regexes.guid.test(segment));
}

/** Reads `searchText` as a member's e-mail address, else as an id or a link that holds one, else as words. */
export async function resolveSearchCondition(
  database: Database,
  columns: SearchColumns,
  searchText: string,
): Promise<Expression<SqlBool>> {
  if (z.regexes.email.test(searchText)) {
    return sql`${sql.ref(columns.userIdColumn)} = (SELECT id FROM users WHERE email = ${searchText.toLowerCase()})`;
  }

  const id = findId(searchText);
  if (id) {
    return sql`${id}::uuid IN (${sql.join(columns.idColumns.map(column => sql.ref(column)))})`;
  }
  return /\s/.test(searchText)
    ? resolvePhraseCondition(database, columns, searchText)
    : buildWordCondition(columns.prefixColumn, searchText);
}
