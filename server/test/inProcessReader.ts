// Replaces readerProcess.ts in the tests that read many files, since each child process takes about a second to start.
import { parseOsmExport } from '../src/features/operations/storeImport/osm/osmParsing.ts';
import { parseTable } from '../src/features/platform/imports/files/tableParsing.ts';

export async function readInChildProcess(entryPath, request) {
  return entryPath.endsWith('osmProcess') ? parseOsmExport(request) : parseTable(request);
}
