import type { Database } from '../../../database/connection.ts';
import { createFieldError } from '../../../http/apiError.ts';
import { parseMediaId } from '../../media/mediaUrls.ts';

interface ImageReference {
  fieldPath: string;
  imageUrl: string;
  adminId: string;
  /** The entry's present images, which stay valid whoever uploaded them. */
  currentIds: (string | null)[];
}

export async function resolveImageId(
  database: Database,
  { fieldPath, imageUrl, adminId, currentIds }: ImageReference,
): Promise<string> {
  const media = await database
    .selectFrom('media')
    .select(['id', 'uploaderId'])
    .where('id', '=', parseMediaId(imageUrl))
    // The lock stops mediaPruningJob from deleting the upload before the entry is saved.
    .forShare()
    .executeTakeFirst();

  if (!media || (media.uploaderId !== adminId && !currentIds.includes(media.id))) {
    throw createFieldError(
      fieldPath,
      'photo_unknown',
      `${fieldPath} is neither the caller's upload nor an image of the entry`,
    );
  }
  return media.id;
}
