import { isDeepStrictEqual } from 'node:util';

import { ApiError } from '../../../../http/apiError.ts';
import { cleanText } from '../../../../input/text.ts';
import { parseCsv } from './csvParsing.ts';
import { type FileColumn, type FileContent, serializeRows } from './fileContent.ts';
import { findHeader } from './headerRow.ts';
import type { ReadRequest } from './readerProcess.ts';
import { decodeText } from './textDecoding.ts';
import { isZipArchive, parseXlsx, type Sheet } from './xlsxParsing.ts';

const MAX_COLUMN_COUNT = 300;
const MAX_PREVIEW_LENGTH = 80;
/** An export puts an apostrophe before text that a spreadsheet would run as a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@])/;
/** `="0123"` keeps a spreadsheet from reading a code as a number. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

export interface TableRow {
  /** As a spreadsheet shows it. */
  rowNumber: number;
  /** Cleaned text, without the empty cells at the end. */
  cells: string[];
  /** The row is wider than the header, as after an unquoted delimiter, so its values can be in the wrong columns. */
  hasExtraCells?: boolean;
}

function cleanCell(cell: string): string {
  return cleanText(cell).normalize().replace(FORMULA_ESCAPE_PATTERN, '').replace(TEXT_FORMULA_PATTERN, '$1');
}

function listNonEmptyRows(sheet: Sheet): TableRow[] {
  return sheet.rows.flatMap((rawCells, rowIndex) => {
    const cells = rawCells.slice(0, MAX_COLUMN_COUNT).map(cell => cell && cleanCell(cell));
    const cellCount = cells.findLastIndex(cell => cell !== '') + 1;
    return cellCount === 0 ? [] : [{ rowNumber: rowIndex + 1, cells: cells.slice(0, cellCount) }];
  });
}

function truncatePreview(text = ''): string {
  return text.slice(0, MAX_PREVIEW_LENGTH).toWellFormed();
}

function listColumns(titles: string[], rows: TableRow[]): FileColumn[] {
  const columnCount = rows.reduce((count, row) => Math.max(count, row.cells.length), titles.length);
  return Array.from({ length: columnCount }, (_, index) => ({
    title: truncatePreview(titles[index]),
    sampleValue: truncatePreview(rows.find(row => row.cells[index])?.cells[index]),
  }));
}

async function parseSheets(
  request: ReadRequest,
): Promise<Pick<FileContent, 'format' | 'encoding'> & { sheets: Sheet[] }> {
  if (isZipArchive(request.file)) {
    return { format: 'xlsx', encoding: null, sheets: await parseXlsx(request.file) };
  }
  const { text, encoding } = decodeText(request.file, request.encoding);
  return { format: 'csv', encoding, sheets: [{ name: null, rows: parseCsv(text, request.headerAliases ?? {}) }] };
}

/** Of several sheets it reads the first whose header names the most fields. The server calls it through readTable. */
export async function parseTable(request: ReadRequest): Promise<FileContent> {
  const { format, encoding, sheets } = await parseSheets(request);
  const [table] = sheets
    .map(sheet => {
      const rows = listNonEmptyRows(sheet);
      const cellRows = rows.map(row => row.cells);
      return { sheet, rows, ...findHeader(cellRows, request.headerAliases ?? {}) };
    })
    .filter(({ rows }) => rows.length > 0)
    .toSorted((first, second) => second.fieldCount - first.fieldCount);
  if (!table) {
    throw new ApiError('file_empty', 'file has no rows');
  }

  const header = table.rows[table.rowIndex];
  const headerWidth = (header && table.sheet.rows[header.rowNumber - 1]?.length) ?? Infinity;
  const rows = table.rows
    .slice(table.rowIndex + 1)
    .filter(row => !isDeepStrictEqual(row.cells, header?.cells))
    .map(row => (row.cells.length > headerWidth ? { ...row, hasExtraCells: true } : row));
  const columns = listColumns(header?.cells ?? [], rows);
  return { format, encoding, sheetName: table.sheet.name, columns, ...serializeRows(rows) };
}
