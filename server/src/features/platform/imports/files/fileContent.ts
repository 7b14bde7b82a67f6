import { splitIntoBatches } from '../../../../batches.ts';
import type { ImportFormat } from '../../../../database/tables.js';
import { ApiError } from '../../../../http/apiError.ts';

export const MAX_ROW_COUNT = 50_000;
export const ROW_BATCH_SIZE = 250;

export interface FileColumn {
  /** Empty in a file without a header. */
  title: string;
  sampleValue: string;
}

export interface FileContent {
  format: ImportFormat;
  encoding: string | null;
  sheetName: string | null;
  columns: FileColumn[];
  rowCount: number;
  /** JSON arrays of ROW_BATCH_SIZE rows. As text they take little memory, and no single parse blocks the event loop. */
  rowBatches: string[];
}

export function assertWithinRowLimit(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ApiError('file_too_many_rows', `file has more than ${MAX_ROW_COUNT} rows`);
  }
}

/** Throws unless the number of `rows` is within the limits. */
export function serializeRows(rows: unknown[]): Pick<FileContent, 'rowCount' | 'rowBatches'> {
  if (rows.length === 0) {
    throw new ApiError('file_empty', 'file has no data rows');
  }
  assertWithinRowLimit(rows.length);
  const rowBatches = splitIntoBatches(rows, ROW_BATCH_SIZE).map(batch => JSON.stringify(batch));
  return { rowCount: rows.length, rowBatches };
}
