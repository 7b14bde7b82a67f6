import { serveReadRequest } from './readerProcess.ts';
import { parseTable } from './tableParsing.ts';

serveReadRequest(parseTable);
