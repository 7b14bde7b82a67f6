import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import type { StoreCategory } from '../../../database/tables.js';
import { computeSha256 } from '../../../hashing.ts';
import { analyzeStoreText, combineStoreTerms } from './analyzer/documents.ts';
import { ANALYZER_HASH } from './analyzerHash.ts';
import { insertTerms } from './termTable.ts';

/** A tsvector holds less than 1 MiB of lexemes, and the store's own text needs a share of that. */
const MAX_ITEM_TERM_BYTES = 750_000;
/** What `compute_search_keys` adds to each term. */
const REGION_SUFFIX_BYTES = 4;

interface AnalyzedStore {
  id: string;
  category: StoreCategory | null;
  ownTerms: string[];
}

/** Returns the terms of each store's own text. Only a text whose stored terms are outdated is analyzed. */
async function refreshOwnTerms(transaction: DatabaseTransaction, storeIds: string[]): Promise<AnalyzedStore[]> {
  const rows = await transaction
    .selectFrom('stores')
    .leftJoin('storeTexts', 'storeTexts.storeId', 'stores.id')
    .select(['id', 'textHash as storedHash', 'terms as storedTerms'])
    .select(['name', 'specialty', 'description', 'category', 'address', 'phone', 'whatsapp', 'halal', 'attributes'])
    .where('id', 'in', storeIds)
    .execute();

  const stores = [];
  const changedTexts = [];
  for (const { id, storedHash, storedTerms, ...text } of rows) {
    const textHash = computeSha256(JSON.stringify([ANALYZER_HASH, text]));
    let ownTerms = storedTerms ?? [];
    if (textHash !== storedHash) {
      ownTerms = analyzeStoreText(text);
      changedTexts.push({ storeId: id, textHash, terms: ownTerms });
      await setImmediate();
    }
    stores.push({ id, category: text.category, ownTerms });
  }

  if (changedTexts.length > 0) {
    await transaction
      .insertInto('storeTexts')
      .values(changedTexts)
      .onConflict(conflict =>
        conflict
          .column('storeId')
          .doUpdateSet(eb => ({ textHash: eb.ref('excluded.textHash'), terms: eb.ref('excluded.terms') })),
      )
      .execute();
  }
  return stores;
}

/** Returns the distinct stored terms of each store's items, by store id. The rarest are left out of a list too long. */
async function readItemTerms(transaction: DatabaseTransaction, storeIds: string[]): Promise<Map<string, string[]>> {
  const { rows } = await sql<{ storeId: string; terms: string[] }>`
    SELECT store_id, json_agg(term) AS terms FROM (
      SELECT store_id, term,
        sum(octet_length(term) + ${REGION_SUFFIX_BYTES}) OVER (PARTITION BY store_id ORDER BY count(*) DESC, term)
          AS byte_count
      FROM items, unnest(tsvector_to_array(text_terms) || trade_terms COLLATE "C") AS term
      WHERE store_id = ANY(${storeIds}) AND hidden_reason IS NULL
      GROUP BY store_id, term
    ) AS ranked_terms
    WHERE byte_count <= ${MAX_ITEM_TERM_BYTES}
    GROUP BY store_id`.execute(transaction);
  return new Map(rows.map(({ storeId, terms }) => [storeId, terms]));
}

/** Combines each store's own terms with the stored terms of its items. The caller has locked the stores. */
export async function writeStoreTerms(transaction: DatabaseTransaction, storeIds: string[]): Promise<void> {
  const analyzedStores = await refreshOwnTerms(transaction, storeIds);
  const itemTermsByStoreId = await readItemTerms(transaction, storeIds);
  const stores = analyzedStores.map(({ id, category, ownTerms }) => ({
    id,
    ...combineStoreTerms(category, ownTerms, itemTermsByStoreId.get(id) ?? []),
  }));

  const rows = stores.map(({ id, storeTerms }) => ({ id, terms: storeTerms }));
  await sql`
    UPDATE stores SET text_terms = array_to_tsvector(analysis.terms)
    FROM json_to_recordset(${JSON.stringify(rows)}) AS analysis (id uuid, terms text[])
    WHERE stores.id = analysis.id AND stores.text_terms <> array_to_tsvector(analysis.terms)`.execute(transaction);

  const wordTerms = stores.flatMap(store => store.wordTerms);
  await insertTerms(transaction, wordTerms);
}
