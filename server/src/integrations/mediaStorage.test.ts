import { describe, expect, it } from 'vitest';

import { startMiddlewareServer } from '../../test/middlewareServer.ts';
import { createS3Storage } from './mediaStorage.ts';

describe('the storage on an S3-compatible server', () => {
  it('sends no checksum header', async () => {
    let headerNames;
    const endpoint = await startMiddlewareServer((request, response) => {
      headerNames = Object.keys(request.headers);
      response.end();
    });
    const credentials = { accessKeyId: 'dummy', secretAccessKey: 'dummy' };
    const storage = await createS3Storage({ bucket: 'media', region: 'eu-central-1', endpoint, ...credentials });

    await storage.put('photo.jpg', Buffer.from('photo'));

    expect(headerNames.filter(name => name.includes('checksum'))).toEqual([]);
  });
});
