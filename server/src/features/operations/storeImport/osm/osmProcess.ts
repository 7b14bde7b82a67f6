import { serveReadRequest } from '../../../platform/imports/files/readerProcess.ts';
import { parseOsmExport } from './osmParsing.ts';

serveReadRequest(parseOsmExport);
