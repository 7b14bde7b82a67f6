import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../database/connection.ts';

/** Rewrites `stores.text_terms`. Call it in the transaction that changes the store or one of its items. */
export async function indexStoreText(transaction: DatabaseTransaction, storeId: string): Promise<void> {
  await transaction
    .updateTable('stores')
    .set({ textTerms: sql`to_tsvector('simple', name || ' ' || description)` })
    .where('id', '=', storeId)
    .execute();
}
