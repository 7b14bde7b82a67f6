import { readFile } from 'node:fs/promises';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import { runInTransaction } from '../../../database/transactions.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { enqueueJob } from '../../../jobs/job.ts';
import {
  assertReady,
  confirmImport,
  createImport,
  getImport,
  getImportFile,
  type ImportRecord,
  lockImport,
  restartAnalysis,
  updateImport,
} from '../../platform/imports/importRecords.ts';
import { selectReviewRows } from '../../platform/imports/importRows.ts';
import type { ReviewSelection } from '../../platform/imports/schemas.ts';
import { recordAction } from '../admin/auditLog.ts';
import { getStoreImport } from './importQueries.ts';
import { suggestListMapping } from './list/listColumns.ts';
import type { StoreImport, StoreImportSettings, StoreImportUpload } from './schemas.ts';
import { readStoreFile, storeImportJob } from './storeImportJob.ts';
import { importUndoJob } from './undoJob.ts';

export async function uploadStoreImport(
  { database, user, now }: MemberContext,
  upload: StoreImportUpload,
): Promise<StoreImport> {
  const file = await readFile(upload.file.path);
  const content = await readStoreFile(file);
  return runInTransaction(database, async transaction => {
    const importId = await createImport(transaction, storeImportJob, {
      kind: 'stores',
      userId: user.id,
      fileName: upload.file.name,
      file,
      content,
      mapping: suggestListMapping(content.columns),
      options: { category: upload.category },
      createdAt: now,
    });
    return getStoreImport(transaction, importId);
  });
}

function changeImport(
  { database }: MemberContext,
  importId: string,
  applyChange: (transaction: DatabaseTransaction, record: ImportRecord) => Promise<void>,
): Promise<StoreImport> {
  return runInTransaction(database, async transaction => {
    await applyChange(transaction, await lockImport(transaction, 'stores', importId));
    return getStoreImport(transaction, importId);
  });
}

export async function analyzeStoreImport(
  context: MemberContext,
  importId: string,
  { mapping, encoding, category }: StoreImportSettings,
): Promise<StoreImport> {
  const { encoding: currentEncoding } = await getImport(context.database, 'stores', importId);
  const content = await readStoreFile(await getImportFile(context.database, importId), encoding ?? currentEncoding);
  return changeImport(context, importId, (transaction, record) =>
    restartAnalysis(transaction, storeImportJob, record, {
      content,
      mapping: mapping ?? (encoding ? suggestListMapping(content.columns) : record.mapping),
      options: category === undefined ? record.options : { category },
    }),
  );
}

export function selectStoreImportRows(
  context: MemberContext,
  importId: string,
  selection: ReviewSelection,
): Promise<StoreImport> {
  return changeImport(context, importId, async (transaction, record) => {
    assertReady(record);
    await selectReviewRows(transaction, importId, selection);
  });
}

export function confirmStoreImport(context: MemberContext, importId: string): Promise<StoreImport> {
  return changeImport(context, importId, async (transaction, record) => {
    await confirmImport(transaction, storeImportJob, record, { userId: context.user.id, confirmedAt: context.now });
    if (record.confirmedAt === null) {
      await recordAction(transaction, context, {
        action: 'create',
        targetType: 'import',
        targetId: importId,
        targetTitle: record.fileName,
      });
    }
  });
}

/** A failed import can be undone too, for the batches that it wrote. A repeated request changes nothing. */
export function undoStoreImport(context: MemberContext, importId: string): Promise<StoreImport> {
  return changeImport(context, importId, async (transaction, record) => {
    if (record.confirmedAt === null || record.status === 'importing') {
      throw new ApiError('import_status_conflict', `Import ${importId} with status ${record.status} cannot be undone`);
    }
    if (record.undoStatus !== null) {
      return;
    }
    await updateImport(transaction, importId, {
      undoStatus: 'undoing',
      userId: context.user.id,
      processedCount: 0,
      totalCount: record.processedCount,
    });
    await transaction.deleteFrom('unplacedStores').where('importId', '=', importId).execute();
    await enqueueJob(transaction, importUndoJob, { importId });
    await recordAction(transaction, context, {
      action: 'undo',
      targetType: 'import',
      targetId: importId,
      targetTitle: record.fileName,
    });
  });
}

export function discardStoreImport({ database }: MemberContext, importId: string): Promise<void> {
  return runInTransaction(database, async transaction => {
    const { confirmedAt } = await lockImport(transaction, 'stores', importId);
    if (confirmedAt !== null) {
      throw new ApiError('import_status_conflict', `Import ${importId} is confirmed, and can only be undone`);
    }
    await transaction.deleteFrom('imports').where('id', '=', importId).execute();
  });
}
