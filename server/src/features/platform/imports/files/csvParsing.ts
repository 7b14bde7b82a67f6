import Papa from 'papaparse';

import { ApiError } from '../../../../http/apiError.ts';
import type { HeaderAliases } from './columnMapping.ts';
import { assertWithinRowLimit } from './fileContent.ts';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './headerRow.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 200_000;

/** Title rows mislead Papa Parse's guess, so a delimiter that reveals more of the header is preferred to it. */
function chooseDelimiter(text: string, headerAliases: HeaderAliases): string {
  const candidates = [undefined, ...DELIMITERS].map(delimiter => {
    const options = { delimiter, preview: 2 * HEADER_SEARCH_ROW_COUNT, skipEmptyLines: 'greedy' } as const;
    const { data, meta } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), options);
    return { delimiter: meta.delimiter, ...findHeader(data, headerAliases) };
  });
  return candidates.reduce((best, candidate) => (candidate.fieldCount > best.fieldCount ? candidate : best)).delimiter;
}

/** Papa Parse reads a quote that follows a space as part of the value. */
function removeSpacesAroundQuotedCells(text: string, delimiter: string): string {
  const quotedCellPattern = new RegExp(`(?<=^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=$|[${delimiter}])`, 'gm');
  return text.replaceAll(quotedCellPattern, '$1');
}

/** Returns every row, the empty ones too, so that an index gives the row's number. */
export function parseCsv(fileText: string, headerAliases: HeaderAliases): string[][] {
  const text = fileText.replaceAll(/\r+\n|\r/g, '\n');
  const delimiter = chooseDelimiter(text, headerAliases);
  const rows: string[][] = [];
  let nonEmptyRowCount = 0;

  Papa.parse<string[]>(removeSpacesAroundQuotedCells(text, delimiter), {
    delimiter,
    step({ data: cells, errors }) {
      const rowNumber = rows.push(cells);
      // After an unbalanced quote, the following rows would be read as one cell.
      if (errors.length > 0) {
        throw new ApiError('file_quote_invalid', `Row ${rowNumber} of file has an unbalanced quote`, { rowNumber });
      }
      nonEmptyRowCount += cells.some(cell => cell.trim() !== '') ? 1 : 0;
      // Stops before millions of short rows fill the heap.
      assertWithinRowLimit(nonEmptyRowCount - HEADER_SEARCH_ROW_COUNT);
    },
  });
  return rows;
}
