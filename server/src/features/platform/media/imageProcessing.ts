import pLimit from 'p-limit';
import sharp, { type ResizeOptions } from 'sharp';

import { ApiError } from '../../../http/apiError.ts';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXEL_COUNT = 64_000_000;
const PHOTO_MAX_EDGE = 1600;
const THUMBNAIL_MAX_EDGE = 480;
const MAX_THUMBNAIL_BYTES = 30_000;
const THUMBNAIL_SHRINK_RATIO = 0.85;
/** The app uploads at most 2048×2048 pixels, so its photos never wait in largeImageQueue. */
const LARGE_PIXEL_COUNT = 2048 * 2048;

/** A decoder holds a progressive JPEG or an interlaced PNG whole, which takes up to 512 MB at MAX_PIXEL_COUNT. */
const largeImageQueue = pLimit(1);

/** The bytes of an image, or the path of its file. */
export type ImageSource = Buffer | string;

export interface ImageVariants {
  photo: Buffer;
  thumbnail: Buffer;
}

// Each upload is decoded once, so libvips's operation cache would only retain memory.
sharp.cache(false);

function rejectUndecodableImage(cause: unknown): never {
  throw new ApiError('image_invalid', 'file is not a complete JPEG, PNG or WebP image', { cause });
}

function getResizeOptions(maxEdge: number): ResizeOptions {
  return { width: maxEdge, height: maxEdge, fit: 'inside', withoutEnlargement: true };
}

function createPhoto(upload: ImageSource): Promise<Buffer> {
  // Phone cameras write JPEGs that decode whole but raise warnings, which sharp rejects by default.
  return sharp(upload, { failOn: 'error' })
    .autoOrient()
    .resize(getResizeOptions(PHOTO_MAX_EDGE))
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(rejectUndecodableImage);
}

/** Shrinks the thumbnail of a detailed or noisy photo until it has at most MAX_THUMBNAIL_BYTES. */
async function createThumbnail(photo: Buffer, maxEdge: number): Promise<Buffer> {
  const thumbnail = await sharp(photo).resize(getResizeOptions(maxEdge)).webp({ quality: 72 }).toBuffer();
  return thumbnail.length <= MAX_THUMBNAIL_BYTES
    ? thumbnail
    : createThumbnail(photo, Math.round(maxEdge * THUMBNAIL_SHRINK_RATIO));
}

/** Re-encodes an upload upright. sharp writes no metadata by default, which removes EXIF and its GPS position. */
export async function createImageVariants(upload: ImageSource): Promise<ImageVariants> {
  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(rejectUndecodableImage);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError('image_invalid', `file has format ${format}; expected one of ${ACCEPTED_FORMATS.join(', ')}`);
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError('image_too_large', `file is ${width}x${height}; the limit is ${MAX_PIXEL_COUNT} pixels`);
  }

  const photo = await (width * height > LARGE_PIXEL_COUNT ? largeImageQueue(createPhoto, upload) : createPhoto(upload));
  return { photo, thumbnail: await createThumbnail(photo, THUMBNAIL_MAX_EDGE) };
}
