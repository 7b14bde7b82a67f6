import { ApiError } from '../../../../http/apiError.ts';
import { cleanText } from '../../../../input/text.ts';
import { suggestMapping } from '../../../platform/imports/files/columnMapping.ts';
import { type FileContent, serializeRows } from '../../../platform/imports/files/fileContent.ts';
import type { ReadRequest } from '../../../platform/imports/files/readerProcess.ts';
import { parseTable, type TableRow } from '../../../platform/imports/files/tableParsing.ts';
import { normalizeText } from '../../../platform/textSearch/analyzer/normalization.ts';
import { MAX_ITEMS_PER_STORE } from '../../itemManagement/itemLimit.ts';
import { type DecimalSeparator, detectDecimalSeparator } from './columnContent.ts';
import { type ColumnDetection, detectColumns } from './columnDetection.ts';
import { COST_TITLE_PATTERN, HEADER_ALIASES, isOwnExport } from './columnTitles.ts';
import { convertHtmlToText } from './htmlText.ts';
import { type CatalogueRow, resolveShopRows } from './shopExports.ts';

/** In UTF-16 code units, which is enough for the longest description. */
const MAX_CELL_LENGTH = 4000;
const MAX_SAMPLE_LENGTH = 80;
const MAX_TOTAL_LENGTH = 25_000_000;
/** What databases and spreadsheets write for no value. */
const PLACEHOLDER_PATTERN = /^(null|nan|#?n\/a|\p{Pd}+|uncategori[sz]ed)$/iu;
/** No field takes a link, and image links can be half of a file. */
const LINK_PATTERN = /^https?:\/\/\S+$/;

/** A file as it is stored until the confirmation. It has no value of a cost column. */
export interface Catalogue extends FileContent, ColumnDetection {
  costColumns: number[];
  decimalSeparators: (DecimalSeparator | null)[];
}

function removeCostCells(row: TableRow, costColumns: number[]): TableRow {
  // In a row with extra cells, the cost can be in any later column.
  const cells = row.hasExtraCells ? row.cells.slice(0, costColumns[0]) : row.cells;
  return { ...row, cells: cells.map((cell, index) => (costColumns.includes(index) ? '' : cell)) };
}

function convertCell(cell: string): string {
  const isEmpty = PLACEHOLDER_PATTERN.test(cell) || LINK_PATTERN.test(cell);
  return isEmpty ? '' : cleanText(convertHtmlToText(cell).slice(0, MAX_CELL_LENGTH));
}

function assertWithinLimits(rows: CatalogueRow[], rowBatches: string[], titleIndex = 0): void {
  const productCount = rows.filter(row => !row.isSkipped && row.cells[titleIndex]).length;
  if (productCount > MAX_ITEMS_PER_STORE) {
    throw new ApiError('item_limit_reached', `file has ${productCount} products; the limit is ${MAX_ITEMS_PER_STORE}`);
  }
  if (rowBatches.reduce((length, batch) => length + batch.length, 0) > MAX_TOTAL_LENGTH) {
    throw new ApiError('file_too_large', `file has over ${MAX_TOTAL_LENGTH} characters of text`);
  }
}

/** The server calls it through readCatalogue. */
export async function parseCatalogue(request: ReadRequest): Promise<Catalogue> {
  const table = await parseTable({ ...request, headerAliases: HEADER_ALIASES });
  const titles = table.columns.map(column => column.title);
  const costColumns = titles.flatMap((title, index) => (COST_TITLE_PATTERN.test(normalizeText(title)) ? [index] : []));
  const isVerbatim = isOwnExport(suggestMapping(titles, HEADER_ALIASES));
  const tableRows = table.rowBatches
    .flatMap((batch): TableRow[] => JSON.parse(batch))
    .map(row => removeCostCells(row, costColumns))
    .map(row => (isVerbatim ? row : { ...row, cells: row.cells.map(cell => cell && convertCell(cell)) }));

  const columns = titles.map((title, index) => ({
    index,
    title,
    values: tableRows.flatMap(row => row.cells[index] || []),
  }));
  const detection = detectColumns(columns, tableRows.length);
  const rows = resolveShopRows(tableRows, titles, detection.mapping);
  const { rowBatches } = serializeRows(rows);
  assertWithinLimits(rows, rowBatches, detection.mapping.title);

  const sampleRow = rows.find(row => !row.isSkipped);
  return {
    ...table,
    ...detection,
    rowBatches,
    costColumns,
    decimalSeparators: columns.map(({ values }) => detectDecimalSeparator(values)),
    columns: columns.map(({ index, title, values: [firstValue = ''] }) => ({
      title,
      sampleValue: cleanText((sampleRow?.cells[index] || firstValue).slice(0, MAX_SAMPLE_LENGTH)),
    })),
  };
}
