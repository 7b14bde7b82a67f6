const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const PHOTO_URL_PATTERN = new RegExp(`/media/(${UUID_PATTERN})\\.jpg$`);

export const MEDIA_FILE_NAME_PATTERN = new RegExp(`^${UUID_PATTERN}(\\.jpg|-thumbnail\\.webp)$`);

interface CoverUrls {
  coverUrl: string | null;
  thumbnailUrl: string | null;
}

interface PhotoUrls extends CoverUrls {
  photos: string[];
  photoThumbnails: string[];
}

export function getMediaFileNames(mediaId: string): { photo: string; thumbnail: string } {
  return { photo: `${mediaId}.jpg`, thumbnail: `${mediaId}-thumbnail.webp` };
}

export function buildPhotoUrl(baseUrl: string, mediaId: string): string {
  return `${baseUrl}/media/${getMediaFileNames(mediaId).photo}`;
}

export function buildThumbnailUrl(baseUrl: string, mediaId: string): string {
  return `${baseUrl}/media/${getMediaFileNames(mediaId).thumbnail}`;
}

/** The first photo is the cover. Both URLs are `null` when `photoIds` is empty. */
export function buildCoverUrls(baseUrl: string, photoIds: string[]): CoverUrls {
  const [coverId] = photoIds;
  if (!coverId) {
    return { coverUrl: null, thumbnailUrl: null };
  }
  return { coverUrl: buildPhotoUrl(baseUrl, coverId), thumbnailUrl: buildThumbnailUrl(baseUrl, coverId) };
}

export function buildPhotoUrls(baseUrl: string, photoIds: string[]): PhotoUrls {
  return {
    photos: photoIds.map(photoId => buildPhotoUrl(baseUrl, photoId)),
    photoThumbnails: photoIds.map(photoId => buildThumbnailUrl(baseUrl, photoId)),
    ...buildCoverUrls(baseUrl, photoIds),
  };
}

/** Ignores the origin of `photoUrl`, which differs between the clients of a development server. */
export function parseMediaId(photoUrl: string): string | null {
  return PHOTO_URL_PATTERN.exec(photoUrl)?.[1] ?? null;
}
