import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer from 'multer';

import { ApiError } from '../../http/apiError.ts';

export const MAX_FILE_BYTES = 15 * 1024 * 1024;

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 0 } }).single('file'),
);

export async function readUploadedFile(request: Request, response: Response): Promise<{ file?: Buffer }> {
  try {
    await parseMultipartBody(request, response);
  } catch (cause) {
    if (cause instanceof multer.MulterError && cause.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('image_too_large', `file exceeds ${MAX_FILE_BYTES} bytes`, { cause });
    }
    throw new ApiError('malformed_request', 'Expected multipart/form-data with a single part named file', { cause });
  }

  if (request.file?.size === 0) {
    throw new ApiError('image_invalid', 'file is empty');
  }
  return { file: request.file?.buffer };
}
