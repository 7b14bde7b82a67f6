import { readFile } from 'node:fs/promises';
import { deserialize, serialize } from 'node:v8';

import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import { runInTransaction } from '../../../database/transactions.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { getStoreForAction } from '../../marketplace/stores/storeRows.ts';
import {
  assertReady,
  confirmImport,
  createImport,
  getImportFile,
  type ImportRecord,
  lockImport,
  restartAnalysis,
  updateImport,
} from '../../platform/imports/importRecords.ts';
import { countRows, upsertRows } from '../../platform/imports/importRows.ts';
import { assertWithinItemLimit } from '../itemManagement/itemLimit.ts';
import { getAccessibleImport, listPreviewRows } from './importPreview.ts';
import { itemImportJob } from './itemImportJob.ts';
import { type ImportOptions, toItemImportRecord } from './itemImportRecord.ts';
import { readCatalogue } from './reading/catalogueReading.ts';
import { analyzeRows } from './rows/rowAnalysis.ts';
import { applyCorrection } from './rows/sourceRows.ts';
import type { Confirmation, Correction, Settings, Upload } from './schemas.ts';

/** Bounds the files that one store keeps in the database. */
const MAX_UNCONFIRMED_IMPORT_COUNT = 5;

function serializeOptions(options: ImportOptions): string {
  return JSON.stringify(options);
}

async function deleteOldestPreviews(database: Database, storeId: string): Promise<void> {
  const oldestImports = database
    .selectFrom('imports')
    .select('id')
    .where('storeId', '=', storeId)
    .where('confirmedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .offset(MAX_UNCONFIRMED_IMPORT_COUNT - 1);
  await database.deleteFrom('imports').where('id', 'in', oldestImports).where('confirmedAt', 'is', null).execute();
}

/** Stores the parsed catalogue in place of `file`, which can hold cost prices. Returns the import's id. */
export async function createItemImport(
  { database, actor, user, now }: MemberContext,
  storeId: string,
  { file, currency, encoding }: Upload,
): Promise<string> {
  await getStoreForAction(database, storeId, actor, 'manageItems');
  const catalogue = await readCatalogue({ file: await readFile(file.path), encoding });
  const { mapping, priceCandidates, costColumns, decimalSeparators } = catalogue;

  return runInTransaction(database, async transaction => {
    await deleteOldestPreviews(transaction, storeId);
    return createImport(transaction, itemImportJob, {
      kind: 'items',
      userId: user.id,
      storeId,
      fileName: file.name,
      createdAt: now,
      file: serialize(catalogue),
      content: catalogue,
      mapping,
      options: serializeOptions({
        currency: currency ?? null,
        corrections: [],
        priceCandidates,
        costColumns,
        decimalSeparators,
      }),
    });
  });
}

async function editImport(
  context: MemberContext,
  importId: string,
  applyEdit: (transaction: DatabaseTransaction, lockedRecord: ImportRecord) => Promise<void>,
): Promise<void> {
  await getAccessibleImport(context, importId);
  await runInTransaction(context.database, async transaction =>
    applyEdit(transaction, await lockImport(transaction, 'items', importId)),
  );
}

export function changeSettings(context: MemberContext, importId: string, settings: Settings): Promise<void> {
  return editImport(context, importId, async (transaction, lockedRecord) => {
    const { columns, options, mapping: currentMapping } = toItemImportRecord(lockedRecord);
    const { mapping = currentMapping, currency = options.currency } = settings;
    for (const [field, index] of Object.entries(mapping)) {
      if (index >= columns.length || options.costColumns.includes(index)) {
        throw createFieldError(`mapping.${field}`, 'invalid', `Column ${index} does not exist or is a cost column`);
      }
    }
    await restartAnalysis(transaction, itemImportJob, lockedRecord, {
      content: deserialize(await getImportFile(transaction, importId)),
      mapping,
      options: serializeOptions({ ...options, currency }),
    });
  });
}

/** Saves `correction` only if it leaves the row without a problem. It also applies after a change of settings. */
export function correctRow(context: MemberContext, importId: string, correction: Correction): Promise<void> {
  return editImport(context, importId, async (transaction, lockedRecord) => {
    assertReady(lockedRecord);
    const record = toItemImportRecord(lockedRecord);
    const { rowNumber } = correction;
    const page = await listPreviewRows(transaction, record, { cursor: rowNumber - 1, limit: 1 });
    const storedRow = page.data.find(row => row.rowNumber === rowNumber);
    if (!storedRow) {
      throw createNotFoundError('Row', String(rowNumber));
    }

    const analyses = await analyzeRows(transaction, record, [applyCorrection(storedRow.fields.values, correction)]);
    const rows = analyses.map(({ row }) => row);
    const fieldErrors = rows.flatMap(row => row.problems);
    if (fieldErrors.length > 0) {
      throw new ApiError('validation_failed', `Row ${rowNumber} still has a problem`, { fieldErrors });
    }

    const earlierCorrection = record.options.corrections.find(entry => entry.rowNumber === rowNumber);
    const otherCorrections = record.options.corrections.filter(entry => entry !== earlierCorrection);
    const corrections = [...otherCorrections, { ...earlierCorrection, ...correction }];
    await upsertRows(transaction, importId, rows);
    await updateImport(transaction, importId, { options: serializeOptions({ ...record.options, corrections }) });
  });
}

export function confirmItemImport(context: MemberContext, importId: string, confirmation: Confirmation): Promise<void> {
  return editImport(context, importId, async (transaction, lockedRecord) => {
    const { storeId, columns, mapping, options, confirmedAt } = toItemImportRecord(lockedRecord);
    if (confirmedAt !== null) {
      return;
    }
    const unmappedField = (['title', 'price'] as const).find(field => mapping[field] === undefined);
    if (unmappedField) {
      throw createFieldError(`mapping.${unmappedField}`, 'required', `No column is chosen for ${unmappedField}`);
    }
    const { counts } = await countRows(transaction, importId);
    await assertWithinItemLimit(transaction, storeId, counts.new);

    await confirmImport(transaction, itemImportJob, lockedRecord, {
      userId: context.user.id,
      confirmedAt: context.now,
    });
    await updateImport(transaction, importId, {
      options: serializeOptions({ ...options, ...confirmation }),
      // The sample of a column without a title can be a cost price.
      columns: JSON.stringify(columns.map(({ title }) => ({ title, sampleValue: '' }))),
    });
  });
}

export async function discardItemImport(context: MemberContext, importId: string): Promise<void> {
  await getAccessibleImport(context, importId);
  await context.database.deleteFrom('imports').where('id', '=', importId).where('confirmedAt', 'is', null).execute();
}
