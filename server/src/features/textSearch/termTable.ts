import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import { getConsonantKey } from './analyzer/consonantKeys.ts';

const LAST_CODE_POINT = '\u{10FFFF}';

/** Adds the `terms` that `search_terms` lacks. */
export async function insertTerms(database: Database, terms: string[]): Promise<void> {
  // Concurrent transactions that insert the same new terms in different orders would deadlock.
  const sortedTerms = [...new Set(terms)].sort();
  await sql`
    INSERT INTO search_terms (term, consonant_key)
    SELECT * FROM unnest(${sortedTerms}::text[], ${sortedTerms.map(getConsonantKey)}::text[])
    ON CONFLICT DO NOTHING`.execute(database);
}

/** Finds the indexed terms that are among `terms` or have one of `consonantKeys`. */
export async function findTerms(database: Database, terms: string[], consonantKeys: string[] = []): Promise<string[]> {
  const selectTerms = database.selectFrom('searchTerms').select('term');
  const rows = await selectTerms
    .where(eb => eb('term', '=', eb.fn.any(eb.val(terms))))
    .unionAll(selectTerms.where(eb => eb('consonantKey', '=', eb.fn.any(eb.val(consonantKeys)))))
    .execute();
  return rows.map(row => row.term);
}

export async function findTermsByPrefix(database: Database, prefix: string, limit: number): Promise<string[]> {
  const rows = await database
    .selectFrom('searchTerms')
    .select('term')
    .where('term', '>=', prefix)
    .where('term', '<', prefix + LAST_CODE_POINT)
    .orderBy('term')
    .limit(limit)
    .execute();
  return rows.map(row => row.term);
}
