import type { Dependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { createImageVariants, type ImageSource } from './imageProcessing.ts';
import { buildPhotoUrl, buildThumbnailUrl, getMediaFileNames } from './mediaUrls.ts';
import type { Media } from './schemas.ts';

/** Stores both sizes of `image` and returns the id of its `media` row. */
export async function saveImage(dependencies: Dependencies, uploaderId: string, image: ImageSource): Promise<string> {
  const { database, mediaStorage, getCurrentTime } = dependencies;
  const { photo, thumbnail } = await createImageVariants(image);

  // The row is written first, so that a failure never leaves a file that no row identifies.
  const { id: mediaId } = await database
    .insertInto('media')
    .values({ uploaderId, createdAt: getCurrentTime() })
    .returning('id')
    .executeTakeFirstOrThrow();

  const fileNames = getMediaFileNames(mediaId);
  try {
    await Promise.all([mediaStorage.put(fileNames.photo, photo), mediaStorage.put(fileNames.thumbnail, thumbnail)]);
  } catch (cause) {
    throw new ApiError('service_unavailable', `Media storage failed to write media ${mediaId}`, { cause });
  }
  return mediaId;
}

export async function uploadPhoto(context: MemberContext, image: ImageSource): Promise<Media> {
  const mediaId = await saveImage(context, context.user.id, image);
  return { url: buildPhotoUrl(context.baseUrl, mediaId), thumbnailUrl: buildThumbnailUrl(context.baseUrl, mediaId) };
}
