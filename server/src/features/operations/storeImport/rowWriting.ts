import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import { eraseImportRowLocations } from '../../owner/storeManagement/locationErasure.ts';
import { insertUnclaimedStores, updateUnclaimedStores } from '../../owner/storeManagement/storeBatchWrites.ts';
import type { BatchContext } from '../../platform/imports/importJob.ts';
import { updateImport } from '../../platform/imports/importRecords.ts';
import {
  buildSourceCondition,
  findStoresBySourceId,
  getSource,
  type ImportedStore,
  pickFields,
  planUpdate,
} from './importedStores.ts';
import { getPosition } from './listings.ts';
import { markDuplicates } from './rowDuplicates.ts';
import type { ImportedFields, StoreImportRow } from './schemas.ts';
import { dequeueRows, enqueueRows, lockStoreCreation } from './unplacedStores.ts';

type WrittenRow = StoreImportRow & { previousValues?: Partial<ImportedFields> };

async function updateStores(
  { transaction, record, now }: BatchContext,
  matches: { row: StoreImportRow; store: ImportedStore }[],
): Promise<WrittenRow[]> {
  const plans = matches.map(({ row, store }) => ({ row, store, ...planUpdate(store, row.fields) }));
  const updates = plans
    .filter(({ outcome }) => outcome === 'changed')
    .map(({ row, store, changedFields }) => ({ store, changes: pickFields(row.fields, changedFields) }));
  await updateUnclaimedStores(transaction, { actor: { kind: 'import', userId: record.userId }, now }, updates);

  return plans.map(({ row, store, outcome, changedFields, problems }) => ({
    ...row,
    outcome,
    targetId: store.id,
    problems: outcome === 'changed' ? row.problems : problems,
    previousValues: pickFields(store, changedFields),
  }));
}

async function createStores(
  { transaction, record, now }: BatchContext,
  selectedRows: StoreImportRow[],
): Promise<WrittenRow[]> {
  const source = getSource(record);
  const rows = await markDuplicates(
    transaction,
    selectedRows.map(row => ({ ...row, outcome: 'new' })),
  );
  const newRows = rows.filter(row => row.outcome === 'new').map(row => ({ ...row, targetId: randomUUID() }));
  const stores = newRows.map(row => ({ id: row.targetId, source, sourceId: row.sourceKey, input: row.fields }));
  await insertUnclaimedStores(transaction, now, stores);
  await dequeueRows(transaction, source, newRows);
  return [...newRows, ...rows.filter(row => row.outcome !== 'new')];
}

async function saveResults(transaction: DatabaseTransaction, importId: string, rows: WrittenRow[]): Promise<void> {
  // An upsert finds each row through the primary key. A join's plan would depend on statistics that a new import lacks.
  await sql`
    INSERT INTO import_rows (import_id, row_number, outcome, target_id, problems, previous_values, fields, is_selected)
    SELECT ${importId}, result.*, '{}', true FROM json_to_recordset(${JSON.stringify(rows)})
      AS result ("rowNumber" integer, outcome import_outcome, "targetId" uuid, problems jsonb, "previousValues" jsonb)
    ON CONFLICT (import_id, row_number) DO UPDATE SET outcome = excluded.outcome, target_id = excluded.target_id,
      problems = excluded.problems, previous_values = excluded.previous_values`.execute(transaction);
}

/** Matches `rows` again, since stores can have been added or edited after the preview, and writes them. */
export async function applyRows(context: BatchContext, rows: StoreImportRow[]): Promise<void> {
  const { transaction, record } = context;
  const source = getSource(record);
  const sourceIds = rows.map(row => row.sourceKey);
  await lockStoreCreation(transaction);
  await transaction
    .selectFrom('stores')
    .select('id')
    .where(buildSourceCondition(source, sourceIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const storesBySourceId = await findStoresBySourceId(transaction, source, sourceIds);

  const matches = rows.flatMap(row => {
    const store = storesBySourceId.get(row.sourceKey);
    return store ? [{ row, store }] : [];
  });
  const unmatchedRows = rows.filter(row => !storesBySourceId.has(row.sourceKey));
  const placedRows = unmatchedRows.filter(row => getPosition(row.fields));
  const unplacedRows = unmatchedRows.filter(row => !getPosition(row.fields));

  const writtenRows = [...(await updateStores(context, matches)), ...(await createStores(context, placedRows))];
  await enqueueRows(context, unplacedRows);
  await saveResults(transaction, record.id, writtenRows);
}

/** Column samples, duplicates and queued rows have no link to a store, so its conversion to a service area misses them. */
export async function eraseUnlinkedLocations({ transaction, record }: BatchContext): Promise<void> {
  await updateImport(transaction, record.id, { columns: '[]' });
  await eraseImportRowLocations(
    transaction,
    sql`import_id = ${record.id} AND (outcome = 'duplicate' OR (outcome = 'review' AND is_selected))`,
  );
}
