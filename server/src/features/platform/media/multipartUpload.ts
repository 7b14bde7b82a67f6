import { rm } from 'node:fs/promises';
import { finished } from 'node:stream';
import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer from 'multer';

import { ApiError } from '../../../http/apiError.ts';

export const MAX_FILE_BYTES = 15 * 1024 * 1024;

// A temporary file takes no memory while the upload waits to be decoded.
const parseMultipartBody = promisify(
  multer({ storage: multer.diskStorage({}), limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 0 } }).single('file'),
);

function removeFileAfterResponse(request: Request, response: Response, filePath: string): void {
  finished(response, () => {
    rm(filePath).catch(error => request.log.error({ err: error }, 'Failed to remove the temporary file of an upload'));
  });
}

/** `file` is the path of a temporary file, which exists until the response has ended. */
export async function readUploadedFile(request: Request, response: Response): Promise<{ file?: string }> {
  try {
    await parseMultipartBody(request, response);
  } catch (cause) {
    if (cause instanceof multer.MulterError && cause.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('image_too_large', `file exceeds ${MAX_FILE_BYTES} bytes`, { cause });
    }
    if (cause instanceof Error && 'syscall' in cause) {
      throw new ApiError('service_unavailable', 'Failed to write file to the temporary directory', { cause });
    }
    throw new ApiError('malformed_request', 'Expected multipart/form-data with a single part named file', { cause });
  }

  if (request.file) {
    removeFileAfterResponse(request, response, request.file.path);
  }
  if (request.file?.size === 0) {
    throw new ApiError('image_invalid', 'file is empty');
  }
  return { file: request.file?.path };
}
