import { serveReadRequest } from '../../../platform/imports/files/readerProcess.ts';
import { parseCatalogue } from './catalogueParsing.ts';

serveReadRequest(parseCatalogue);
