import { type Expression, sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import { newestFirstQuerySchema } from '../../../http/pagination.ts';
import { createTextSchema } from '../../../input/text.ts';

export const searchQuerySchema = newestFirstQuerySchema.extend({ q: createTextSchema({ maxLength: 200 }).optional() });

export type SearchQuery = z.infer<typeof searchQuerySchema>;

interface SearchColumns {
  prefixColumn: string;
  userIdColumn: string;
  idColumns: string[];
}

/** Each word of `searchText` must begin a word of the text from which `prefixColumn` is generated. */
export function buildWordCondition(prefixColumn: string, searchText: string): Expression<SqlBool> {
  return sql`${sql.ref(prefixColumn)} @> split_words(${searchText})`;
}

export function findId(searchText: string): string | undefined {
  return searchText.split(/[\s/?#]/).find(segment => z.regexes.guid.test(segment));
}

/** Reads `searchText` as a member's e-mail address, else as an id or a link that holds one, else as words. */
export function buildSearchCondition(columns: SearchColumns, searchText: string): Expression<SqlBool> {
  if (z.regexes.email.test(searchText)) {
    return sql`${sql.ref(columns.userIdColumn)} = (SELECT id FROM users WHERE email = ${searchText.toLowerCase()})`;
  }

  const id = findId(searchText);
  if (id) {
    return sql`${id}::uuid IN (${sql.join(columns.idColumns.map(column => sql.ref(column)))})`;
  }
  return buildWordCondition(columns.prefixColumn, searchText);
}
