import path from 'node:path';

import pLimit from 'p-limit';
import sharp from 'sharp';

import { runChildProcess } from '../../../childProcess.ts';
import { ApiError } from '../../../http/apiError.ts';
import { encodePhoto, getResizeOptions, type ImageSource } from './photoEncoding.ts';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXEL_COUNT = 64_000_000;
const THUMBNAIL_MAX_EDGE = 480;
const MAX_THUMBNAIL_BYTES = 30_000;
const THUMBNAIL_SHRINK_RATIO = 0.85;
/** The app uploads at most 2048×2048 pixels, so its photos never wait in largeImageQueue. */
const LARGE_PIXEL_COUNT = 2048 * 2048;

/** A decoder holds a progressive JPEG or an interlaced PNG whole, which takes up to 512 MB at MAX_PIXEL_COUNT. */
const largeImageQueue = pLimit(1);

export interface ImageVariants {
  photo: Buffer;
  thumbnail: Buffer;
}

// Each upload is decoded once, so libvips's operation cache would only retain memory.
sharp.cache(false);

function rejectUndecodableImage(cause: unknown): never {
  throw new ApiError('image_invalid', 'file is not a complete JPEG, PNG or WebP image', { cause });
}

function createPhoto(upload: ImageSource): Promise<Buffer> {
  return encodePhoto(upload).catch(rejectUndecodableImage);
}

/** The allocator retains hundreds of MB after several large images, which only the end of a process releases. */
async function createPhotoInChildProcess(upload: ImageSource): Promise<Buffer> {
  const reply = await runChildProcess(path.join(import.meta.dirname, 'photoProcess'), { upload }, 'image_too_large');
  return Buffer.isBuffer(reply) ? reply : rejectUndecodableImage(reply);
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

  const isLarge = width * height > LARGE_PIXEL_COUNT;
  const photo = await (isLarge ? largeImageQueue(createPhotoInChildProcess, upload) : createPhoto(upload));
  return { photo, thumbnail: await createThumbnail(photo, THUMBNAIL_MAX_EDGE) };
}
