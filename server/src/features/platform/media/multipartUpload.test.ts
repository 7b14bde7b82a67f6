import fs from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createUser } from '../../../../test/factories/users.ts';
import { MAX_FILE_BYTES } from './multipartUpload.ts';

const JPEG = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'coral' } })
  .jpeg()
  .toBuffer();

async function stubTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'qareeb-uploads-'));
  vi.stubEnv('TMPDIR', directory);
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    await rm(directory, { recursive: true, force: true });
  });
  return directory;
}

describe('the temporary file of POST /media', () => {
  it.each([
    ['a photo', JPEG],
    ['an empty file', Buffer.alloc(0)],
    ['a file over the size limit', Buffer.alloc(MAX_FILE_BYTES + 1)],
  ])('is removed after the upload of %s', async (_description, bytes) => {
    const member = await createUser();
    const directory = await stubTemporaryDirectory();

    await member.api.post('/media').attach('file', bytes, 'photo.jpg');

    await expect.poll(() => readdir(directory)).toEqual([]);
  });

  it('is removed when the disk becomes full', async () => {
    const member = await createUser();
    const directory = await stubTemporaryDirectory();
    const diskError = Object.assign(new Error('ENOSPC'), { code: 'ENOSPC', syscall: 'write' });
    const writeSpy = vi.spyOn(fs, 'write').mockImplementation((...writeArguments) => writeArguments.at(-1)(diskError));
    onTestFinished(() => writeSpy.mockRestore());

    await member.api.post('/media').attach('file', JPEG, 'photo.jpg').expect(503);

    await expect.poll(() => readdir(directory)).toEqual([]);
  });

  it('causes status 503 when it cannot be written', async () => {
    const member = await createUser();
    await rm(await stubTemporaryDirectory(), { recursive: true });

    const response = await member.api.post('/media').attach('file', JPEG, 'photo.jpg');

    expect(response.status).toBe(503);
  });
});
