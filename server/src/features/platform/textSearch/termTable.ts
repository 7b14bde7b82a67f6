import { sql } from 'kysely';

import { splitIntoBatches } from '../../../batches.ts';
import type { Database } from '../../../database/connection.ts';
import { PREPARED } from '../../../database/preparedStatements.ts';
import { getConsonantKey } from './analyzer/consonantKeys.ts';

const LAST_CODE_POINT = '\u{10FFFF}';
const INSERT_BATCH_SIZE = 2000;

/** Adds the `terms` that `search_terms` lacks. Pass the transaction that gives them to a store as `database`. */
export async function insertTerms(database: Database, terms: string[]): Promise<void> {
  // Concurrent transactions that insert the same new terms in different orders would deadlock.
  for (const batch of splitIntoBatches([...new Set(terms)].sort(), INSERT_BATCH_SIZE)) {
    // The pruning job cannot see the store until the commit. This lock blocks only that job.
    await sql`SELECT count(*) FROM (
      SELECT FROM search_terms WHERE term = ANY(${batch}) ORDER BY term FOR KEY SHARE
    ) AS locked_terms`.execute(database);
    await sql`
      INSERT INTO search_terms (term, consonant_key)
      SELECT * FROM unnest(${batch}::text[], ${batch.map(getConsonantKey)}::text[])
      ON CONFLICT DO NOTHING`.execute(database);
  }
}

/** Finds the indexed terms that are among `terms`. */
export async function findTerms(database: Database, terms: string[]): Promise<string[]> {
  if (terms.length === 0) {
    return [];
  }
  const { rows } = await sql<{ term: string }>`
    SELECT term FROM search_terms WHERE term = ANY(${terms}) ${PREPARED}`.execute(database);
  return rows.map(row => row.term);
}

/**
 * Finds the indexed terms that have each of `consonantKeys`, up to the `maxCount` shortest in all. Under the key `null`
 * are those among `terms`.
 */
export async function findTermsByKey(
  database: Database,
  terms: string[],
  consonantKeys: string[],
  maxCount: number,
): Promise<Map<string | null, string[]>> {
  // A short key has hundreds of terms, and one JSON value is decoded faster than a row for each.
  const { rows } = await sql<{ key: string | null; terms: string[] | null }>`
    SELECT NULL AS key, json_agg(term) AS terms FROM search_terms WHERE term = ANY(${terms})
    UNION ALL
    SELECT consonant_key, json_agg(term) FROM (
      SELECT * FROM search_terms WHERE consonant_key = ANY(${consonantKeys})
      ORDER BY char_length(term), term LIMIT ${maxCount}
    ) AS shortest_terms
    GROUP BY consonant_key ${PREPARED}`.execute(database);
  return new Map(rows.map(row => [row.key, row.terms ?? []]));
}

export async function findTermsByPrefix(database: Database, prefix: string, limit: number): Promise<string[]> {
  const rows = await database
    .selectFrom('searchTerms')
    .select('term')
    .where('term', '>=', prefix)
    .where('term', '<', prefix + LAST_CODE_POINT)
    .orderBy('term')
    .limit(sql.lit(limit))
    .modifyEnd(PREPARED)
    .execute();
  return rows.map(row => row.term);
}
