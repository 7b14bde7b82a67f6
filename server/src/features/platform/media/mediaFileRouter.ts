import path from 'node:path';

import { Router } from 'express';
import type { Disk } from 'flydrive';

import type { Dependencies } from '../../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../../http/apiError.ts';
import { MEDIA_FILE_NAME_PATTERN } from './mediaUrls.ts';

async function readMediaFile(mediaStorage: Disk, fileName: string): Promise<Uint8Array | null> {
  try {
    return (await mediaStorage.exists(fileName)) ? await mediaStorage.getBytes(fileName) : null;
  } catch (cause) {
    throw new ApiError('service_unavailable', `Media storage failed to read ${fileName}`, { cause });
  }
}

export function createMediaFileRouter({ mediaStorage }: Dependencies): Router {
  return Router().get('/media/:fileName', async (request, response) => {
    const { fileName } = request.params;
    const bytes = MEDIA_FILE_NAME_PATTERN.test(fileName) ? await readMediaFile(mediaStorage, fileName) : null;
    if (!bytes) {
      throw createNotFoundError('Media file', fileName);
    }

    response
      .type(path.extname(fileName))
      .set({ 'Cache-Control': 'public, max-age=31536000, immutable', 'Cross-Origin-Resource-Policy': 'cross-origin' })
      .end(bytes);
  });
}
