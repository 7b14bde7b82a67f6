import { text as readText } from 'node:stream/consumers';

import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { suggestMapping } from './columnMapping.ts';
import { MAX_ROW_COUNT } from './fileContent.ts';
import { parseTable } from './tableParsing.ts';
import { readTable } from './tableReading.ts';
import { streamCsv, writeXlsx } from './tableWriting.ts';
import { MAX_UNPACKED_BYTES } from './xlsxParsing.ts';

const headerAliases = { name: 'name, اسم, * name, اسم *', address: 'address, عنوان, street name' };

async function parseRows(content, encoding) {
  const { rowBatches } = await parseTable({ file: Buffer.from(content), headerAliases, encoding });
  return rowBatches.flatMap(batch => JSON.parse(batch));
}

describe('parseTable', () => {
  it.each([
    ['commas', 'name,address\nالشام,"1, Main St"'],
    ['a space before a quote', 'Name; Address\n"الشام"; "1, Main St"'],
    ['a title and a separator line', 'sep=;\nStores, 2027\n\nName;Address\nالشام;1, Main St'],
    ['mixed line endings', 'name\taddress\r\nالشام\t1, Main St\n\t\r'],
    ['a repeated header', 'name|address\nname|address\nالشام|1, Main St'],
    ['UTF-16', iconv.encode('name,address\nالشام,"1, Main St"', 'utf-16')],
    ['no header', 'الشام,"1, Main St"'],
  ])('reads a CSV file with %s', async (_description, content) => {
    expect(await parseRows(content)).toMatchObject([{ cells: ['الشام', '1, Main St'] }]);
  });

  it('decodes with the chosen encoding', async () => {
    const rows = await parseRows(iconv.encode('الاسم\nرز', 'windows-1256'), 'windows-1256');

    expect(rows).toMatchObject([{ cells: ['رز'] }]);
  });

  it('counts empty rows in the row numbers', async () => {
    expect(await parseRows('\nname,address\n,\nCedar,Main St')).toMatchObject([{ rowNumber: 4 }]);
  });

  it('marks a row that is wider than the header', async () => {
    expect(await parseRows('name,address\nCedar,1, Main St')).toMatchObject([{ hasExtraCells: true }]);
  });

  it.each([
    ['file_empty', () => 'name,address\n'],
    ['file_unreadable', () => Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0, 0, 0, 0])],
    ['file_too_many_rows', () => `name\n${'Cedar\n'.repeat(MAX_ROW_COUNT + 1)}`],
    ['file_too_large', () => zipSync({ 'sheet.xml': new Uint8Array(MAX_UNPACKED_BYTES + 1) }, { level: 0 })],
  ])('refuses a file with %s', async (code, createContent) => {
    await expect(parseRows(createContent())).rejects.toMatchObject({ code });
  });
});

describe('readTable', () => {
  it('passes on the row of an unbalanced quote from the reader process', async () => {
    const file = Buffer.from('name,address\nCedar,Main St\n"Olive,Side St\nPalm,High St');

    await expect(readTable({ file, headerAliases })).rejects.toMatchObject({
      code: 'file_quote_invalid',
      rowNumber: 3,
    });
  });
});

describe('suggestMapping', () => {
  it('prefers a whole title to a partial match', () => {
    expect(suggestMapping(['Street name', 'اسم المسجد', 'اسم الإمام'], headerAliases)).toEqual({ address: 0, name: 1 });
  });
});

describe('an exported table', () => {
  const cells = ['=1+1\nx', '+4930123456', '0012'];
  const titles = ['name', 'address', 'code'];

  it('has no formula in CSV', async () => {
    expect(await readText(streamCsv(titles, [[...cells, -1.5]]))).toContain(`"'=1+1\nx","'+4930123456","0012",-1.5`);
  });

  it.each([
    ['CSV', () => readText(streamCsv(titles, [cells]))],
    ['XLSX', () => writeXlsx(titles, [cells])],
  ])('is read back unchanged from %s', async (_format, writeFile) => {
    expect(await parseRows(await writeFile())).toEqual([{ rowNumber: 2, cells }]);
  });
});

describe('writeXlsx', () => {
  it('leaves the event loop mostly idle while it writes 10,000 rows', async () => {
    const rows = Array.from({ length: 10_000 }, (_, index) => [`Item ${index}`, index]);
    const initialUtilization = performance.eventLoopUtilization();

    await writeXlsx(['Name', 'Price'], rows);

    expect(performance.eventLoopUtilization(initialUtilization).utilization).toBeLessThan(0.5);
  });
});
