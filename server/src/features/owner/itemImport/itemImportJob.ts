import { randomUUID } from 'node:crypto';
import { deserialize } from 'node:v8';

import { selectStaffRoles } from '../../../actor.ts';
import type { DatabaseTransaction } from '../../../database/connection.ts';
import { lockStoreForAction, type StoreRow } from '../../marketplace/stores/storeRows.ts';
import { type BatchContext, defineImportJob } from '../../platform/imports/importJob.ts';
import { upsertRows } from '../../platform/imports/importRows.ts';
import { screenItems } from '../../platform/moderation/listingScreening.ts';
import { recordManagerEdit } from '../../platform/moderation/managerEdits.ts';
import { indexStoreText } from '../../platform/textSearch/textIndex.ts';
import type { ItemColumns } from '../itemManagement/itemColumns.ts';
import { assertWithinItemLimit } from '../itemManagement/itemLimit.ts';
import { type ItemImportRecord, toItemImportRecord } from './itemImportRecord.ts';
import { markMissingItems } from './missingItems.ts';
import type { CatalogueRow } from './reading/shopExports.ts';
import { analyzeRows, type ItemImportRow } from './rows/rowAnalysis.ts';
import { toSourceRow } from './rows/sourceRows.ts';

type ItemWrite = ItemColumns & { id: string };

/** The user who confirmed can have lost the store or their role since. */
async function lockImportedStore(
  transaction: DatabaseTransaction,
  { storeId, userId }: ItemImportRecord,
): Promise<StoreRow> {
  const { staffRoles } = await transaction
    .selectNoFrom(selectStaffRoles(userId).as('staffRoles'))
    .executeTakeFirstOrThrow();
  return lockStoreForAction(transaction, storeId, { kind: 'member', userId, staffRoles }, 'manageItems');
}

/** An existing item keeps the columns that `items` lack: its photos, ratings and promotion. */
async function upsertItems({ transaction, now }: BatchContext, storeId: string, items: ItemWrite[]): Promise<void> {
  const [firstItem] = items;
  if (!firstItem) {
    return;
  }
  const columnNames = Object.keys(firstItem).filter(name => name !== 'id') as (keyof ItemColumns)[];
  await transaction
    .insertInto('items')
    .values(items.map(item => ({ ...item, storeId, createdAt: now })))
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(eb => Object.fromEntries(columnNames.map(name => [name, eb.ref(`excluded.${name}`)]))),
    )
    .execute();
}

/** Analyzes `previewRows` again, so that an item that was added, edited or deleted since the preview is respected. */
async function applyRows(context: BatchContext, previewRows: ItemImportRow[]): Promise<void> {
  const { transaction } = context;
  const record = toItemImportRecord(context.record);
  const store = await lockImportedStore(transaction, record);
  const sourceRows = previewRows.map(({ rowNumber, fields }) => ({ rowNumber, values: fields.values }));

  const rows: ItemImportRow[] = [];
  const items: ItemWrite[] = [];
  for (const { row, columns } of await analyzeRows(transaction, record, sourceRows)) {
    if (columns) {
      row.targetId ??= randomUUID();
      items.push({ ...columns, id: row.targetId });
    }
    rows.push(row);
  }

  await assertWithinItemLimit(transaction, record.storeId, rows.filter(row => row.outcome === 'new').length);
  await upsertItems(context, record.storeId, items);
  await recordManagerEdit(
    transaction,
    { userId: record.userId, storeId: store.id, targetType: 'item', targetIds: items.map(item => item.id) },
    context.now,
  );
  await screenItems(transaction, store, items, context.now);
  await upsertRows(transaction, record.id, rows);
  await indexStoreText(transaction, record.storeId);
}

export const itemImportJob = defineImportJob<CatalogueRow, ItemImportRow>({
  kind: 'items',
  jobName: 'importItems',
  readContent: async storedCatalogue => deserialize(storedCatalogue),

  async analyzeRows(context, catalogueRows) {
    const record = toItemImportRecord(context.record);
    const sourceRows = catalogueRows.map(row => toSourceRow(row, record));
    const analyses = await analyzeRows(context.transaction, record, sourceRows);
    return analyses.map(({ row }) => row);
  },

  applyRows,

  async finishImport({ transaction, record: importRecord }) {
    const record = toItemImportRecord(importRecord);
    if (record.options.markMissingUnavailable) {
      await lockImportedStore(transaction, record);
      await markMissingItems(transaction, record);
      await indexStoreText(transaction, record.storeId);
    }
  },
});
