import type { Insertable, Selectable, Updateable } from 'kysely';

import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import type { ImportKind, Imports } from '../../../database/tables.js';
import { ApiError, createNotFoundError } from '../../../http/apiError.ts';
import { enqueueJob, type Job } from '../../../jobs/job.ts';
import type { FileContent } from './files/fileContent.ts';
import { countRows } from './importRows.ts';

export type ImportRecord = Selectable<Imports>;
export type ImportJob = Job<{ importId: string }>;

type ImportSettings = Pick<Insertable<Imports>, 'mapping' | 'options'> & { content: FileContent };
type ImportOrigin = Pick<Insertable<Imports>, 'kind' | 'userId' | 'storeId' | 'fileName' | 'createdAt'>;
type ContentColumns = Pick<Insertable<Imports>, 'format' | 'encoding' | 'sheetName' | 'columns' | 'totalCount'>;

export async function getImport(database: Database, kind: ImportKind, importId: string): Promise<ImportRecord> {
  const query = database.selectFrom('imports').selectAll().where('id', '=', importId).where('kind', '=', kind);
  return query.executeTakeFirstOrThrow(() => createNotFoundError('Import', importId));
}

/** Serializes the requests and job steps of one import until `transaction` ends. */
export async function lockImport(
  transaction: DatabaseTransaction,
  kind: ImportKind,
  importId: string,
): Promise<ImportRecord> {
  await transaction.selectFrom('imports').select('id').where('id', '=', importId).forNoKeyUpdate().execute();
  return getImport(transaction, kind, importId);
}

export async function updateImport(database: Database, importId: string, columns: Updateable<Imports>): Promise<void> {
  await database.updateTable('imports').set(columns).where('id', '=', importId).execute();
}

export function assertReady({ id, status }: ImportRecord): void {
  if (status !== 'ready') {
    throw new ApiError('import_status_conflict', `Import ${id} has status ${status}; expected ready`);
  }
}

export async function getImportFile(database: Database, importId: string): Promise<Buffer> {
  const { content } = await database
    .selectFrom('importFiles')
    .select('content')
    .where('importId', '=', importId)
    .executeTakeFirstOrThrow(() => new ApiError('import_status_conflict', `Import ${importId} no longer has its file`));
  return content;
}

function toContentColumns({ format, encoding, sheetName, columns, rowCount }: FileContent): ContentColumns {
  return { format, encoding, sheetName, columns: JSON.stringify(columns), totalCount: rowCount };
}

/** Stores `file`, whose `content` the request has read, and starts its analysis. Returns the import's id. */
export async function createImport(
  transaction: DatabaseTransaction,
  job: ImportJob,
  { file, content, ...columns }: ImportOrigin & ImportSettings & { file: Buffer },
): Promise<string> {
  const { id: importId } = await transaction
    .insertInto('imports')
    .values({ ...columns, ...toContentColumns(content) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction.insertInto('importFiles').values({ importId, content: file }).execute();
  await enqueueJob(transaction, job, { importId });
  return importId;
}

/** Replaces the preview of the locked `record` with one for other settings. */
export async function restartAnalysis(
  transaction: DatabaseTransaction,
  job: ImportJob,
  record: ImportRecord,
  { content, ...settings }: ImportSettings,
): Promise<void> {
  assertReady(record);
  await transaction.deleteFrom('importRows').where('importId', '=', record.id).execute();
  await updateImport(transaction, record.id, {
    ...settings,
    ...toContentColumns(content),
    status: 'analyzing',
    processedCount: 0,
  });
  await enqueueJob(transaction, job, { importId: record.id });
}

/** Starts to write the selected rows of the locked `record`. A repeated confirmation changes nothing. */
export async function confirmImport(
  transaction: DatabaseTransaction,
  job: ImportJob,
  record: ImportRecord,
  confirmation: { userId: string; confirmedAt: Date },
): Promise<void> {
  if (record.confirmedAt !== null) {
    return;
  }
  assertReady(record);
  const { selectedCount } = await countRows(transaction, record.id);
  await updateImport(transaction, record.id, {
    ...confirmation,
    status: 'importing',
    processedCount: 0,
    totalCount: selectedCount,
  });
  await transaction.deleteFrom('importFiles').where('importId', '=', record.id).execute();
  await enqueueJob(transaction, job, { importId: record.id });
}
