import { setImmediate } from 'node:timers/promises';

import { sql, type SqlBool } from 'kysely';

import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import { computeItemTermColumns } from './analyzer/itemDocuments.ts';
import { parseCertainSize } from './analyzer/sizes.ts';
import { ANALYZER_HASH } from './analyzerHash.ts';

/** Covers every input of `writeItemTerms`, so a write need not say which columns it changed. */
const TEXT_HASH = sql<string>`md5(ROW(
  ${ANALYZER_HASH}::text, stores.id, stores.category, stores.lat, stores.lng, items.title, items.description, items.barcode
)::text)`;
const IS_OUTDATED = sql<SqlBool>`items.text_hash IS DISTINCT FROM ${TEXT_HASH}`;

export interface ItemKey {
  id: string;
  storeId: string;
}

export function listOutdatedItems(database: Database, storeIds: string[]): Promise<ItemKey[]> {
  return database
    .selectFrom('items')
    .innerJoin('stores', 'stores.id', 'items.storeId')
    .select(['items.id', 'items.storeId'])
    .where('stores.id', 'in', storeIds)
    .where(IS_OUTDATED)
    .orderBy('items.storeId')
    .execute();
}

/** Analyzes those of `itemIds` whose terms are outdated, and returns their number. The caller has locked their stores. */
export async function writeItemTerms(transaction: DatabaseTransaction, itemIds: string[]): Promise<number> {
  const items = await transaction
    .selectFrom('items')
    .innerJoin('stores', 'stores.id', 'items.storeId')
    .select(['items.id', 'items.title', 'items.description', 'items.barcode', 'stores.category', TEXT_HASH.as('hash')])
    .where('items.id', 'in', itemIds)
    .where(IS_OUTDATED)
    .execute();

  const rows = [];
  for (const { id, hash, category, ...text } of items) {
    // The size too, so that stored items follow a changed parser.
    rows.push({ id, hash, ...computeItemTermColumns(text, category), ...parseCertainSize(text.title) });
    // Analysis is synchronous, so a batch yields to the event loop after each text.
    await setImmediate();
  }

  // A tsvector literal takes the terms as they are, whereas to_tsvector would parse them by the database's locale.
  await sql`
    UPDATE items
    SET text_hash = source.hash, text_terms = source."textTerms", product_terms = source."productTerms",
      trade_terms = source."tradeTerms", store_position = stores.position, store_geohash = stores.geohash,
      size_amount = source.amount, size_unit = source.unit
    FROM stores, json_to_recordset(${JSON.stringify(rows)}) AS source (
      id uuid, hash text, "textTerms" tsvector, "productTerms" tsvector, "tradeTerms" text[], amount numeric, unit size_unit
    )
    WHERE items.id = source.id AND stores.id = items.store_id`.execute(transaction);
  return rows.length;
}
