import path from 'node:path';

import type { FileContent } from '../../platform/imports/files/fileContent.ts';
import { readInChildProcess } from '../../platform/imports/files/readerProcess.ts';
import { readTable } from '../../platform/imports/files/tableReading.ts';
import { defineImportJob } from '../../platform/imports/importJob.ts';
import { HEADER_ALIASES } from './list/listColumns.ts';
import { analyzeRows } from './rowAnalysis.ts';
import { applyRows, eraseUnlinkedLocations } from './rowWriting.ts';

/** A line that starts an object or an array. It also matches after a byte order mark, and in UTF-16. */
const JSON_START_PATTERN = /^[^\w"]*(?:\{|\[\s*")/m;

export function readStoreFile(file: Buffer, encoding?: string | null): Promise<FileContent> {
  return JSON_START_PATTERN.test(file.toString('latin1', 0, 100))
    ? readInChildProcess(path.join(import.meta.dirname, 'osm/osmProcess'), { file, encoding })
    : readTable({ file, encoding, headerAliases: HEADER_ALIASES });
}

export const storeImportJob = defineImportJob({
  kind: 'stores',
  jobName: 'importStores',
  readContent: readStoreFile,
  analyzeRows,
  applyRows,
  finishImport: eraseUnlinkedLocations,
});
