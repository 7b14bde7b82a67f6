import chardet from 'chardet';
import iconv from 'iconv-lite';

import { ApiError } from '../../../../http/apiError.ts';

/** chardet takes about a second for each megabyte. */
const SAMPLE_RADIUS_BYTES = 100_000;

function detectEncoding(file: Buffer): string {
  const firstNonAsciiIndex = file.findIndex(byte => byte > 0x7f);
  const sampleStart = Math.max(firstNonAsciiIndex - SAMPLE_RADIUS_BYTES, 0);
  return chardet.detect(file.subarray(sampleStart, firstNonAsciiIndex + SAMPLE_RADIUS_BYTES)) ?? 'UTF-8';
}

export function decodeText(file: Buffer, chosenEncoding?: string | null): { text: string; encoding: string } {
  const encoding = chosenEncoding ?? detectEncoding(file);
  const text = iconv.decode(file, encoding);
  if (text.includes('\0')) {
    throw new ApiError('file_unreadable', `file is neither XLSX nor text in the encoding ${encoding}`);
  }
  return { text, encoding };
}
