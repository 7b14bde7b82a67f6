import querystring from 'node:querystring';

import type { Request, Response } from 'express';

import { cleanText } from '../../../input/text.ts';
import { receiveMultipartFile } from '../media/multipartUpload.ts';

const MAX_FILE_NAME_LENGTH = 120;
const UPLOAD_OPTIONS = { maxFieldCount: 5, tooLargeCode: 'file_too_large' } as const;

/** React Native percent-encodes the name of an uploaded file. */
function decodeFileName(originalName: string): string {
  return cleanText(querystring.unescape(originalName).slice(0, MAX_FILE_NAME_LENGTH));
}

/** The `readMultipartBody` of an import. `file` matches importFileSchema, and an empty text field counts as absent. */
export async function readImportUpload(request: Request, response: Response): Promise<unknown> {
  const file = await receiveMultipartFile(request, response, UPLOAD_OPTIONS);
  return {
    ...Object.fromEntries(Object.entries(request.body ?? {}).filter(([, value]) => value !== '')),
    file: file && { path: file.path, name: decodeFileName(file.originalname) },
  };
}
