import { type HeaderAliases, suggestMapping } from './columnMapping.ts';

/** The header is among this many first non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 15;

export interface HeaderMatch {
  /** -1 for a table without a header. */
  rowIndex: number;
  fieldCount: number;
}

/** The header is the first of the non-empty `rows` that names the most fields. Titles and notes can precede it. */
export function findHeader(rows: string[][], headerAliases: HeaderAliases): HeaderMatch {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const fieldCounts = firstRows.map(cells => Object.keys(suggestMapping(cells, headerAliases)).length);
  const fieldCount = Math.max(0, ...fieldCounts);
  const rowIndex = fieldCounts.indexOf(fieldCount);

  // A single match below other data is a value that equals a title, such as a store named Halal.
  const followsData = firstRows.slice(0, rowIndex).some(cells => cells.filter(cell => cell !== '').length > 1);
  return fieldCount > (followsData ? 1 : 0) ? { rowIndex, fieldCount } : { rowIndex: -1, fieldCount: 0 };
}
