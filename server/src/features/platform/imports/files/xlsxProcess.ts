import writeXlsxFile from 'write-excel-file/node';

import type { XlsxContent } from './tableWriting.ts';

const TEXT_FORMAT = '@';
const COLUMN_WIDTH = 24;

function buildXlsx({ titles, rows, isRightToLeft }: XlsxContent): Promise<Buffer> {
  const header = titles.map(value => ({ value, fontWeight: 'bold' as const }));
  const body = rows.map(cells =>
    cells.map(value => (typeof value === 'string' ? { value, type: String, format: TEXT_FORMAT } : value)),
  );
  const columns = titles.map(() => ({ width: COLUMN_WIDTH }));
  return writeXlsxFile([header, ...body], { columns, stickyRowsCount: 1, rightToLeft: isRightToLeft }).toBuffer();
}

process.once('message', async content => process.send?.(await buildXlsx(content as XlsxContent)));
