import { unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { ApiError } from '../../../../http/apiError.ts';

export const MAX_UNPACKED_BYTES = 80 * 1024 * 1024;

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);
/** A spreadsheet shows this many digits, and stores the binary rounding error beyond them. */
const NUMBER_PRECISION = 15;

export interface Sheet {
  name: string | null;
  rows: string[][];
}

export function isZipArchive(file: Buffer): boolean {
  return file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** The declared sizes are binding: the `universal` reader unpacks each entry into a buffer of that size. */
function assertUnpackedSize(file: Buffer): void {
  let byteCount = 0;
  unzipSync(file, {
    filter: ({ originalSize, size }) => {
      byteCount += Math.max(originalSize, size);
      return false;
    },
  });
  if (byteCount > MAX_UNPACKED_BYTES) {
    throw new ApiError('file_too_large', `file unpacks to ${byteCount} bytes; the limit is ${MAX_UNPACKED_BYTES}`);
  }
}

function formatCell(value: unknown): string {
  if (value instanceof Date) {
    return value.toJSON() ?? '';
  }
  return String(typeof value === 'number' ? Number(value.toPrecision(NUMBER_PRECISION)) : (value ?? ''));
}

export async function parseXlsx(file: Buffer): Promise<Sheet[]> {
  assertUnpackedSize(file);
  const sheets = await readXlsxFile(new Uint8Array(file).buffer);
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map(cells => cells.map(formatCell)) }));
}
