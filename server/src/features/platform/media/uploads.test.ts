import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { dependencies, logLines } from '../../../../test/testServer.ts';

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'coral' } });
}

async function uploadFile(bytes) {
  const member = await createUser();
  return member.api.post('/media').attach('file', bytes, 'photo.jpg');
}

async function downloadMetadata(url) {
  const response = await fetch(url);
  return sharp(await response.arrayBuffer()).metadata();
}

describe('POST /media', () => {
  it('stores a 400×300 JPEG with EXIF orientation 6 as 300×400', async () => {
    const jpeg = await createImage(400, 300).jpeg().withMetadata({ orientation: 6 }).toBuffer();

    const { body: media } = await uploadFile(jpeg);

    expect(await downloadMetadata(media.url)).toMatchObject({ width: 300, height: 400 });
  });

  it('removes EXIF with its GPS position', async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1' };
    const jpeg = await createImage(400, 300).jpeg().withExif({ IFD3: gpsTags }).toBuffer();

    const { body: media } = await uploadFile(jpeg);

    expect(await sharp(jpeg).metadata()).toHaveProperty('exif');
    expect(await downloadMetadata(media.url)).not.toHaveProperty('exif');
  });

  it('stores a large image in a full and a thumbnail size', async () => {
    const { body: media } = await uploadFile(await createImage(3200, 2400).jpeg().toBuffer());

    expect(await downloadMetadata(media.url)).toMatchObject({ width: 1600, height: 1200 });
    expect(await downloadMetadata(media.thumbnailUrl)).toMatchObject({ width: 480, height: 360 });
  });

  it.each(['png', 'webp'])('accepts %s', async format => {
    const response = await uploadFile(await createImage(40, 30).toFormat(format).toBuffer());

    expect(response.status).toBe(201);
  });

  it.each([
    ['text', 'not an image'],
    ['an empty file', ''],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>'],
  ])('rejects %s', async (_description, content) => {
    const response = await uploadFile(Buffer.from(content));

    expect(response.body).toMatchObject({ status: 422, code: 'image_invalid' });
  });

  it('rejects a truncated JPEG', async () => {
    const jpeg = await createImage(800, 600).jpeg().toBuffer();

    const response = await uploadFile(jpeg.subarray(0, jpeg.length / 2));

    expect(response.body.code).toBe('image_invalid');
  });

  it('rejects a file over 15 MB', async () => {
    const response = await uploadFile(Buffer.alloc(15 * 1024 * 1024 + 1));

    expect(response.body).toMatchObject({ status: 413, code: 'image_too_large' });
  });

  it('rejects an image over 64 megapixels', async () => {
    const response = await uploadFile(await createImage(8001, 8000).jpeg().toBuffer());

    expect(response.body.code).toBe('image_too_large');
  });

  it('rejects a request without a file', async () => {
    const member = await createUser();

    const response = await member.api.post('/media').send({});

    expect(response.body.errors).toEqual([{ path: 'file', code: 'required' }]);
  });
});

describe('POST /media on a full disk', () => {
  /** Returns the names of the files that the upload began to write. */
  async function failUpload() {
    const { mediaStorage } = dependencies;
    const writeFile = mediaStorage.put.bind(mediaStorage);
    const putSpy = vi.spyOn(mediaStorage, 'put').mockImplementationOnce(async fileName => {
      await writeFile(fileName, 'partial');
      throw new Error('Cannot write file', { cause: Object.assign(new Error('No space left'), { code: 'ENOSPC' }) });
    });
    onTestFinished(() => putSpy.mockRestore());
    await uploadFile(await createImage(40, 30).jpeg().toBuffer());
    return putSpy.mock.calls.map(([fileName]) => fileName);
  }

  it('leaves neither size behind', async () => {
    const fileNames = await failUpload();

    await expect
      .poll(() => Promise.all(fileNames.map(fileName => dependencies.mediaStorage.exists(fileName))))
      .toEqual([false, false]);
  });

  it('logs the cause', async () => {
    await failUpload();

    expect(JSON.parse(logLines[0]).err.cause.code).toBe('ENOSPC');
  });
});

describe('GET /media/:fileName', () => {
  it('marks a file as immutable', async () => {
    const { body: media } = await uploadFile(await createImage(40, 30).jpeg().toBuffer());

    const response = await fetch(media.url);

    expect(response.headers.get('Cache-Control')).toContain('immutable');
  });

  it.each(['00000000-0000-4000-8000-000000000000.jpg', '..%2Fpackage.json'])(
    'responds with 404 for %s',
    async fileName => {
      const response = await visitorApi.get(`/media/${fileName}`);

      expect(response.status).toBe(404);
    },
  );
});
