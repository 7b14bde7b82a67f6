import type { Database } from '../../database/connection.ts';
import { createFieldError } from '../../http/apiError.ts';
import { parseMediaId } from './mediaUrls.ts';

/** Converts a request's `photos` to the media ids that a row stores. Each URL must be an upload of `uploaderId`. */
export async function resolvePhotoIds(database: Database, uploaderId: string, photoUrls: string[]): Promise<string[]> {
  const parsedIds = [...new Set(photoUrls.map(parseMediaId))];
  const photoIds = parsedIds.filter(mediaId => mediaId !== null);

  const uploads = await database
    .selectFrom('media')
    .select('id')
    .where(eb => eb('id', '=', eb.fn.any(eb.val(photoIds))))
    .where('uploaderId', '=', uploaderId)
    // The lock stops mediaPruningJob from deleting an upload before the row that refers to it is saved.
    .forShare()
    .execute();

  if (uploads.length < parsedIds.length) {
    throw createFieldError(
      'photos',
      'photo_unknown',
      'photos holds a URL that POST /media did not return to the caller',
    );
  }
  return photoIds;
}
