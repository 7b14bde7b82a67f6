import path from 'node:path';

import Papa from 'papaparse';
import { runChildProcess } from '../../../../childProcess.ts';

export const CSV_MEDIA_TYPE = 'text/csv';
export const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Papa Parse's own pattern misses a formula that has a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export type Cell = string | number | null;

export interface XlsxContent {
  titles: string[];
  rows: Cell[][];
  isRightToLeft: boolean;
}

/** A string stays text in a spreadsheet, also if it looks like a formula, a date or a number. */
export function writeXlsx(titles: string[], rows: Cell[][], { isRightToLeft = false } = {}): Promise<Buffer> {
  const content: XlsxContent = { titles, rows, isRightToLeft };
  return runChildProcess(path.join(import.meta.dirname, 'xlsxProcess'), content) as Promise<Buffer>;
}

function formatCsvLine(cells: Cell[]): string {
  const quotes = cells.map(cell => typeof cell === 'string');
  return `${Papa.unparse([cells], { quotes, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** For a table too large for memory. A string that a spreadsheet would run gets an apostrophe, which readTable removes. */
export async function* streamCsv(titles: string[], rows: AsyncIterable<Cell[]>): AsyncGenerator<string> {
  // Excel reads UTF-8 only after a byte order mark.
  yield Papa.BYTE_ORDER_MARK + formatCsvLine(titles);
  for await (const cells of rows) {
    yield formatCsvLine(cells);
  }
}
