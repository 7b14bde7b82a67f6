import { sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import { createFieldError } from '../../../http/apiError.ts';
import { parseMediaId } from './mediaUrls.ts';

/** The uploads that a write may refer to. */
interface PhotoScope {
  uploaderId: string | null;
  /** The row's present photos, which stay valid whoever uploaded them. */
  currentIds?: (string | null)[];
}

/** Converts the URL in the request's field `fieldPath` to the media id that a row stores. */
export async function resolvePhotoId(
  database: Database,
  fieldPath: string,
  photoUrl: string,
  { uploaderId, currentIds = [] }: PhotoScope,
): Promise<string> {
  const { id } = await database
    .selectFrom('media')
    .select('id')
    .where('id', '=', parseMediaId(photoUrl))
    .where(sql<SqlBool>`(uploader_id = ${uploaderId} OR id = ANY (${currentIds}))`)
    // The lock stops mediaPruningJob from deleting an upload before the row that refers to it is saved.
    .forShare()
    .executeTakeFirstOrThrow(() =>
      createFieldError(
        fieldPath,
        'photo_unknown',
        `${fieldPath} holds a URL that is neither the caller's upload nor a current photo`,
      ),
    );
  return id;
}

/** Converts a request's `photos`, without repetitions. */
export async function resolvePhotoIds(database: Database, photoUrls: string[], scope: PhotoScope): Promise<string[]> {
  const photoIds = new Set<string>();
  for (const photoUrl of photoUrls) {
    photoIds.add(await resolvePhotoId(database, 'photos', photoUrl, scope));
  }
  return [...photoIds];
}
