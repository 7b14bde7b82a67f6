import path from 'node:path';

import { readInChildProcess, type ReadRequest } from '../../../platform/imports/files/readerProcess.ts';
import type { Catalogue } from './catalogueParsing.ts';

/** Reads a CSV or XLSX file, or throws the ApiError that names its problem. */
export function readCatalogue(request: ReadRequest): Promise<Catalogue> {
  return readInChildProcess(path.join(import.meta.dirname, 'catalogueProcess'), request) as Promise<Catalogue>;
}
