import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { ItemImportRecord } from './itemImportRecord.ts';
import { buildUnmatchedCondition } from './rows/itemMatching.ts';

/** An item that was added after the upload is not missing from it. */
function buildMissingCondition({ id, storeId, createdAt }: ItemImportRecord): Expression<SqlBool> {
  return sql`store_id = ${storeId} AND is_available AND created_at <= ${createdAt} AND ${buildUnmatchedCondition(id)}`;
}

export async function countMissingItems(database: Database, record: ItemImportRecord): Promise<number> {
  const { itemCount } = await database
    .selectFrom('items')
    .select(eb => eb.fn.countAll<number>().as('itemCount'))
    .where(buildMissingCondition(record))
    .executeTakeFirstOrThrow();
  return itemCount;
}

export async function markMissingItems(database: Database, record: ItemImportRecord): Promise<void> {
  await database
    .updateTable('items')
    .set({ isAvailable: false, isMissingFromImport: true })
    .where(buildMissingCondition(record))
    .execute();
}
