import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';

export const CSV_MEDIA_TYPE = 'text/csv';
export const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const TEXT_FORMAT = '@';
const COLUMN_WIDTH = 24;
/** Papa Parse's own pattern misses a formula that has a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export type Cell = string | number | null;

/** A string stays text in a spreadsheet, also if it looks like a formula, a date or a number. */
export function writeXlsx(titles: string[], rows: Cell[][], { isRightToLeft = false } = {}): Promise<Buffer> {
  const header = titles.map(value => ({ value, fontWeight: 'bold' as const }));
  const body = rows.map(cells =>
    cells.map(value => (typeof value === 'string' ? { value, type: String, format: TEXT_FORMAT } : value)),
  );
  const columns = titles.map(() => ({ width: COLUMN_WIDTH }));
  return writeXlsxFile([header, ...body], { columns, stickyRowsCount: 1, rightToLeft: isRightToLeft }).toBuffer();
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
