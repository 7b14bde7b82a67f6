import { buildPhotoUrl } from '../../src/features/platform/media/mediaUrls.ts';
import { database, server } from '../testServer.ts';

/** Returns the URL of a `media` row that has no files, for tests that do not load the image. */
export async function createPhotoUrl(uploader) {
  const { id } = await database
    .insertInto('media')
    .values({ uploaderId: uploader.id })
    .returning('id')
    .executeTakeFirstOrThrow();
  return buildPhotoUrl(server.url, id);
}
