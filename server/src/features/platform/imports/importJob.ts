import { z } from 'zod';

import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import type { ImportKind } from '../../../database/tables.js';
import type { Dependencies } from '../../../dependencies.ts';
import { enqueueJob } from '../../../jobs/job.ts';
import { type FileContent, ROW_BATCH_SIZE } from './files/fileContent.ts';
import {
  getImport,
  getImportFile,
  type ImportJob,
  type ImportRecord,
  lockImport,
  updateImport,
} from './importRecords.ts';
import { type AnalyzedRow, takePendingRows, upsertRows } from './importRows.ts';

/** A longer import continues in a new job, so that a shutdown and the other jobs need not wait for all of it. */
const MAX_RUN_MS = 8000;
const MAX_FAILURE_COUNT = 4;

export interface BatchContext {
  transaction: DatabaseTransaction;
  record: ImportRecord;
  now: Date;
}

/** What one kind of import does. Each batch commits together with the progress, so a restart repeats no batch. */
interface Importer<SourceRow, Row extends AnalyzedRow> {
  kind: ImportKind;
  jobName: string;
  readContent(file: Buffer, encoding: string | null): Promise<FileContent>;
  /** Returns one row for each of `sourceRows`. The rows of earlier batches are in `import_rows`. */
  analyzeRows(context: BatchContext, sourceRows: SourceRow[]): Promise<Row[]>;
  /** Writes selected rows. Their subjects can have changed since the analysis. */
  applyRows(context: BatchContext, rows: Row[]): Promise<void>;
  /** Runs once, in the transaction that completes the import. */
  finishImport?(context: BatchContext): Promise<void>;
}

type AnyImporter = Importer<unknown, AnalyzedRow>;

/** Returns whether a step remains. */
async function analyzeNextBatch(importer: AnyImporter, context: BatchContext, content: FileContent): Promise<boolean> {
  const { transaction, record } = context;
  const batch = content.rowBatches[Math.ceil(record.processedCount / ROW_BATCH_SIZE)];
  if (batch === undefined) {
    await updateImport(transaction, record.id, { status: 'ready' });
    return false;
  }
  const rows = await importer.analyzeRows(context, JSON.parse(batch));
  await upsertRows(transaction, record.id, rows);
  await updateImport(transaction, record.id, { processedCount: record.processedCount + rows.length, failureCount: 0 });
  return true;
}

/** Returns whether a step remains. */
async function applyNextBatch(importer: AnyImporter, context: BatchContext): Promise<boolean> {
  const { transaction, record } = context;
  const rows = await takePendingRows(transaction, record.id);
  if (rows.length === 0) {
    await importer.finishImport?.(context);
    await updateImport(transaction, record.id, { status: 'completed' });
    return false;
  }
  await importer.applyRows(context, rows);
  await updateImport(transaction, record.id, { processedCount: record.processedCount + rows.length, failureCount: 0 });
  return true;
}

/** Calls `runStep` until it returns false or the job's time is used up. Returns whether a step remains. */
export async function runSteps(runStep: () => Promise<boolean>): Promise<boolean> {
  const deadline = performance.now() + MAX_RUN_MS;
  let hasNextStep = true;
  while (hasNextStep && performance.now() < deadline) {
    hasNextStep = await runStep();
  }
  return hasNextStep;
}

async function advanceImport(importer: AnyImporter, dependencies: Dependencies, importId: string): Promise<boolean> {
  const { database, getCurrentTime } = dependencies;
  const { status, encoding } = await getImport(database, importer.kind, importId);
  if (status !== 'analyzing' && status !== 'importing') {
    return false;
  }
  const content =
    status === 'analyzing' ? await importer.readContent(await getImportFile(database, importId), encoding) : null;

  return runSteps(() =>
    database.transaction().execute(async transaction => {
      const record = await lockImport(transaction, importer.kind, importId);
      const context = { transaction, record, now: getCurrentTime() };
      if (record.status !== status) {
        return false;
      }
      return content ? analyzeNextBatch(importer, context, content) : applyNextBatch(importer, context);
    }),
  );
}

/** Returns whether the job should be retried, which it should not for a deleted import. */
async function recordFailure(database: Database, importId: string): Promise<boolean> {
  const record = await database
    .updateTable('imports')
    .set(eb => ({ failureCount: eb('failureCount', '+', 1) }))
    .where('id', '=', importId)
    .returning('failureCount')
    .executeTakeFirst();
  if (record && record.failureCount >= MAX_FAILURE_COUNT) {
    await updateImport(database, importId, { status: 'failed' });
  }
  return record !== undefined;
}

export function defineImportJob<SourceRow, Row extends AnalyzedRow>(importer: Importer<SourceRow, Row>): ImportJob {
  const job: ImportJob = {
    name: importer.jobName,
    payloadSchema: z.object({ importId: z.uuid() }),
    async runJob(dependencies, { importId }) {
      try {
        if (await advanceImport(importer, dependencies, importId)) {
          await enqueueJob(dependencies.database, job, { importId });
        }
      } catch (error) {
        if (await recordFailure(dependencies.database, importId)) {
          throw error;
        }
      }
    },
  };
  return job;
}
