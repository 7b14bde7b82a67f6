import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { finished } from 'node:stream';
import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer from 'multer';

import { ApiError } from '../../../http/apiError.ts';
import type { ErrorCode } from '../../../http/errorCodes.ts';

export const MAX_FILE_BYTES = 15 * 1024 * 1024;

/** A temporary file takes no memory while the upload waits to be decoded. */
function saveMultipartFile(
  request: Request,
  response: Response,
  filePath: string,
  maxFieldCount: number,
): Promise<void> {
  const storage = multer.diskStorage({
    destination: (_request, _file, callback) => callback(null, path.dirname(filePath)),
    filename: (_request, _file, callback) => callback(null, path.basename(filePath)),
  });
  const limits = { fileSize: MAX_FILE_BYTES, files: 1, fields: maxFieldCount };
  const parseBody = multer({ storage, limits, defParamCharset: 'utf8' }).single('file');
  return promisify(parseBody)(request, response);
}

function removeFileAfterResponse(request: Request, response: Response, filePath: string): void {
  finished(response, () => {
    rm(filePath, { force: true }).catch(error =>
      request.log.error({ err: error }, 'Failed to remove the temporary file of an upload'),
    );
  });
}

/** Saves the part named `file` to a temporary file, which exists until the response has ended. */
export async function receiveMultipartFile(
  request: Request,
  response: Response,
  { maxFieldCount, tooLargeCode }: { maxFieldCount: number; tooLargeCode: ErrorCode },
): Promise<Request['file']> {
  // multer neither removes nor names the partial file of a failed write, so the path is chosen here.
  const filePath = path.join(tmpdir(), `qareeb-upload-${randomUUID()}`);
  try {
    await saveMultipartFile(request, response, filePath, maxFieldCount);
  } catch (cause) {
    if (cause instanceof multer.MulterError && cause.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError(tooLargeCode, `file exceeds ${MAX_FILE_BYTES} bytes`, { cause });
    }
    if (cause instanceof Error && 'syscall' in cause) {
      throw new ApiError('service_unavailable', 'Failed to write file to the temporary directory', { cause });
    }
    throw new ApiError('malformed_request', 'Expected multipart/form-data with a single part named file', { cause });
  } finally {
    removeFileAfterResponse(request, response, filePath);
  }
  return request.file;
}

/** `file` is the path of the uploaded photo. */
export async function readUploadedFile(request: Request, response: Response): Promise<{ file?: string }> {
  const file = await receiveMultipartFile(request, response, { maxFieldCount: 0, tooLargeCode: 'image_too_large' });
  if (file?.size === 0) {
    throw new ApiError('image_invalid', 'file is empty');
  }
  return { file: file?.path };
}
