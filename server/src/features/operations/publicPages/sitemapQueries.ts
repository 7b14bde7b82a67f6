import { type Expression, sql } from 'kysely';

import type { Database } from '../../../database/connection.ts';

/**
 * Ids are random, so their first two hex digits divide the pages into 256 equal ranges of the primary keys. A range
 * is one sitemap file, which needs neither a count nor an offset.
 */
const ID_PREFIXES = Array.from({ length: 256 }, (_, index) => index.toString(16).padStart(2, '0'));
const MIN_ID_SUFFIX = '000000-0000-0000-0000-000000000000';
const MAX_ID_SUFFIX = 'ffffff-ffff-ffff-ffff-ffffffffffff';

/** A sitemap file may have 50,000 URLs, and a page has one for each of the two languages. */
const MAX_PAGE_COUNT = 25_000;

export function isIdPrefix(text: string): boolean {
  return ID_PREFIXES.includes(text);
}

/** Selects the `kind` and `id` of each public store, landmark and post whose id starts with `idPrefix`. */
function selectPages(idPrefix: Expression<string>, now: Date): Expression<unknown> {
  const hasPrefix = sql`id BETWEEN (${idPrefix} || ${MIN_ID_SUFFIX})::uuid AND (${idPrefix} || ${MAX_ID_SUFFIX})::uuid`;
  // Without ORDER BY, the planner expects an early match, and reads a table instead of its index.
  return sql`
    (SELECT 'stores' AS kind, id FROM stores WHERE ${hasPrefix} AND status = 'published' ORDER BY id)
    UNION ALL (SELECT 'landmarks', id FROM landmarks WHERE ${hasPrefix} ORDER BY id)
    UNION ALL (SELECT 'news', id FROM news_posts WHERE ${hasPrefix} AND published_at <= ${now} ORDER BY id)`;
}

/** Returns the prefixes that have a page. */
export async function listIdPrefixes(database: Database, now: Date): Promise<string[]> {
  const { rows } = await sql<{ prefix: string }>`
    SELECT prefix FROM unnest(${ID_PREFIXES}::text[]) AS prefix,
      LATERAL (${selectPages(sql`prefix`, now)} LIMIT 1) AS first_page`.execute(database);
  return rows.map(row => row.prefix);
}

export async function listPagePaths(database: Database, idPrefix: string, now: Date): Promise<string[]> {
  const { rows } = await sql<{ kind: string; id: string }>`
    ${selectPages(sql.val(idPrefix), now)} LIMIT ${MAX_PAGE_COUNT}`.execute(database);
  return rows.map(({ kind, id }) => `/share/${kind}/${id}`);
}
