import { sql } from 'kysely';

import type { Database } from '../../../database/connection.ts';

/**
 * Store ids are random, so their first two hex digits divide the stores into 256 equal ranges of the primary key. A
 * range is one sitemap file, which needs neither a count nor an offset.
 */
const ID_PREFIXES = Array.from({ length: 256 }, (_, index) => index.toString(16).padStart(2, '0'));
const MIN_ID_SUFFIX = '000000-0000-0000-0000-000000000000';
const MAX_ID_SUFFIX = 'ffffff-ffff-ffff-ffff-ffffffffffff';

/** A sitemap file may have 50,000 URLs, and a page has one for each of the two languages. */
const MAX_STORE_COUNT = 25_000;
const MAX_CONTENT_COUNT = 10_000;

export function isIdPrefix(text: string): boolean {
  return ID_PREFIXES.includes(text);
}

/** Returns the prefixes that have a published store. */
export async function listStoreIdPrefixes(database: Database): Promise<string[]> {
  const { rows } = await sql<{ prefix: string }>`
    SELECT prefix FROM unnest(${ID_PREFIXES}::text[]) AS prefix, LATERAL (
      SELECT FROM stores
      WHERE id BETWEEN (prefix || ${MIN_ID_SUFFIX})::uuid AND (prefix || ${MAX_ID_SUFFIX})::uuid AND status = 'published'
      ORDER BY id LIMIT 1
    ) AS first_store
  `.execute(database);
  return rows.map(row => row.prefix);
}

export async function listStorePaths(database: Database, idPrefix: string): Promise<string[]> {
  const stores = await database
    .selectFrom('stores')
    .select('id')
    .where(eb => eb.between('id', idPrefix + MIN_ID_SUFFIX, idPrefix + MAX_ID_SUFFIX))
    .where('status', '=', 'published')
    .orderBy('id')
    .limit(MAX_STORE_COUNT)
    .execute();
  return stores.map(store => `/share/stores/${store.id}`);
}

/** The landmarks and the newest published posts. */
export async function listContentPaths(database: Database, now: Date): Promise<string[]> {
  const landmarks = await database
    .selectFrom('landmarks')
    .select('id')
    .orderBy('id')
    .limit(MAX_CONTENT_COUNT)
    .execute();
  const posts = await database
    .selectFrom('newsPosts')
    .select('id')
    .where('publishedAt', '<=', now)
    .orderBy('publishedAt', 'desc')
    .limit(MAX_CONTENT_COUNT)
    .execute();
  return [...landmarks.map(({ id }) => `/share/landmarks/${id}`), ...posts.map(({ id }) => `/share/news/${id}`)];
}
