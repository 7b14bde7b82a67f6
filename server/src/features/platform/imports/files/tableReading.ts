import path from 'node:path';

import type { FileContent } from './fileContent.ts';
import { readInChildProcess, type ReadRequest } from './readerProcess.ts';

/** Reads a CSV or XLSX file into batches of TableRow, or throws the ApiError that names the file's problem. */
export function readTable(request: ReadRequest): Promise<FileContent> {
  return readInChildProcess(path.join(import.meta.dirname, 'tableProcess'), request);
}
