import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import { analyzeStore } from './analyzer/documents.ts';
import { insertTerms } from './termTable.ts';

interface RowTerms {
  id: string;
  terms: string[];
}

async function writeTerms(
  transaction: DatabaseTransaction,
  table: 'stores' | 'items',
  rows: RowTerms[],
): Promise<void> {
  // array_to_tsvector takes the terms as they are, whereas to_tsvector would parse them by the database's locale.
  await sql`
    UPDATE ${sql.table(table)} AS target SET text_terms = array_to_tsvector(source.terms)
    FROM jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) AS source (id uuid, terms text[])
    WHERE target.id = source.id AND target.text_terms <> array_to_tsvector(source.terms)`.execute(transaction);
}

export async function indexStores(transaction: DatabaseTransaction, storeIds: string[]): Promise<void> {
  // The stores are locked before their items are read, so that concurrent item writes cannot drop each other's terms.
  const stores = await transaction
    .selectFrom('stores')
    .select(['id', 'name', 'specialty', 'description', 'category'])
    .where('id', 'in', storeIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const items = await transaction
    .selectFrom('items')
    .select(['id', 'storeId', 'title'])
    .where('storeId', 'in', storeIds)
    .execute();

  const storeRows: RowTerms[] = [];
  const itemRows: RowTerms[] = [];
  const wordTerms: string[] = [];
  for (const store of stores) {
    const storeItems = items.filter(item => item.storeId === store.id);
    const analysis = analyzeStore({ ...store, itemTitles: storeItems.map(item => item.title) });
    storeRows.push({ id: store.id, terms: analysis.storeTerms });
    itemRows.push(...storeItems.map((item, index) => ({ id: item.id, terms: analysis.itemTerms[index] ?? [] })));
    wordTerms.push(...analysis.wordTerms);
    // Analysis is synchronous, so a batch yields to the event loop after each store.
    await setImmediate();
  }

  await writeTerms(transaction, 'stores', storeRows);
  await writeTerms(transaction, 'items', itemRows);
  await insertTerms(transaction, wordTerms);
}

/** Rewrites the terms of a store and its items. Call it in the transaction that changes either. */
export function indexStoreText(transaction: DatabaseTransaction, storeId: string): Promise<void> {
  return indexStores(transaction, [storeId]);
}
