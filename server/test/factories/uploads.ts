import sharp from 'sharp';

import { mediaPruningJob } from '../../src/features/platform/media/mediaPruning.ts';
import { MS_PER_DAY } from '../../src/localTime.ts';
import { dependencies, runQueuedJobs, setCurrentTime } from '../testServer.ts';

export function createJpeg() {
  return sharp({ create: { width: 8, height: 8, channels: 3, background: 'coral' } })
    .jpeg()
    .toBuffer();
}

export async function uploadPhoto(member) {
  const jpeg = await createJpeg();
  const { body: media } = await member.api.post('/media').attach('file', jpeg, 'photo.jpg').expect(201);
  return media;
}

/** Returns the HTTP statuses of both sizes of an upload. */
export function fetchStatuses({ url, thumbnailUrl }) {
  return Promise.all([url, thumbnailUrl].map(async fileUrl => (await fetch(fileUrl)).status));
}

export async function pruneAfterDays(dayCount) {
  setCurrentTime(Date.now() + dayCount * MS_PER_DAY);
  await mediaPruningJob.runJob(dependencies);
  await runQueuedJobs();
}
