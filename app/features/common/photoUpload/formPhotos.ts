import { nanoid } from '@reduxjs/toolkit';

import type { Schemas } from '../../../services/api/apiTypes';
import type { PickedFile } from '../../../services/device/filePicker/filePicker';

/** Parallel uploads share the connection, and one that makes no progress times out. */
const MAX_CONCURRENT_UPLOADS = 2;

export type FormPhoto = { id: string; previewUrl: string } & (
  | { status: 'queued' | 'uploading'; image: PickedFile }
  | { status: 'failed'; image: PickedFile; errorMessage: string }
  | { status: 'uploaded'; url: string }
);

type ListingPhotos = Partial<Pick<Schemas['Store'], 'photos' | 'photoThumbnails'>>;

export function toFormPhotos({ photos = [], photoThumbnails = [] }: ListingPhotos = {}): FormPhoto[] {
  return photos.map((url, index) => ({ id: url, previewUrl: photoThumbnails[index] ?? url, status: 'uploaded', url }));
}

export function toPhotoUrls(photos: FormPhoto[]): string[] {
  return photos.flatMap(photo => (photo.status === 'uploaded' ? [photo.url] : []));
}

export function createQueuedPhoto(image: PickedFile): FormPhoto {
  return { id: nanoid(), previewUrl: image.uri, status: 'queued', image };
}

/** Marks the first queued photos as uploading, up to MAX_CONCURRENT_UPLOADS in total. */
export function advanceUploadQueue(photos: FormPhoto[]): FormPhoto[] {
  const uploadingCount = photos.filter(photo => photo.status === 'uploading').length;
  const nextPhotos = photos
    .filter(photo => photo.status === 'queued')
    .slice(0, MAX_CONCURRENT_UPLOADS - uploadingCount);

  return photos.map(photo =>
    photo.status === 'queued' && nextPhotos.includes(photo) ? { ...photo, status: 'uploading' } : photo,
  );
}
