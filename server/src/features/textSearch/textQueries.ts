import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';

/** Resolves one match level to a tsquery over `stores.text_terms`, or to `null` when the level can match nothing. */
export type TextQueryResolver = () => Promise<string | null>;

/** Returns a resolver for each match level of `text`, strictest first. An empty list means that `text` filters nothing. */
export function resolveTextQueries(database: Database, text: string): TextQueryResolver[] {
  return [
    async () => {
      const { rows } = await sql<{
        tsquery: string;
      }>`SELECT plainto_tsquery('simple', ${text})::text AS tsquery`.execute(database);
      return rows[0]?.tsquery || null;
    },
  ];
}
