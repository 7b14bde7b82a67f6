import type { Dependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { createImageVariants } from './imageProcessing.ts';
import { buildPhotoUrl, buildThumbnailUrl, getMediaFileNames } from './mediaUrls.ts';
import type { ImageSource } from './photoEncoding.ts';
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
  const writes = [mediaStorage.put(fileNames.photo, photo), mediaStorage.put(fileNames.thumbnail, thumbnail)];
  try {
    await Promise.all(writes);
  } catch (cause) {
    await Promise.allSettled(writes);
    // The response does not wait for a storage that may be down. The pruning job deletes any file that remains.
    void Promise.allSettled(Object.values(fileNames).map(fileName => mediaStorage.delete(fileName)));
    throw new ApiError('service_unavailable', `Media storage failed to write media ${mediaId}`, { cause });
  }
  return mediaId;
}

export async function uploadPhoto(context: MemberContext, image: ImageSource): Promise<Media> {
  const mediaId = await saveImage(context, context.user.id, image);
  return { url: buildPhotoUrl(context.baseUrl, mediaId), thumbnailUrl: buildThumbnailUrl(context.baseUrl, mediaId) };
}
