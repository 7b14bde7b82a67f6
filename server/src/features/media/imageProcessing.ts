import sharp, { type ResizeOptions } from 'sharp';

import { ApiError } from '../../http/apiError.ts';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXEL_COUNT = 64_000_000;
const PHOTO_MAX_EDGE = 1600;
const THUMBNAIL_MAX_EDGE = 480;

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

/** Re-encodes an upload upright. sharp writes no metadata by default, which removes EXIF and its GPS position. */
export async function createImageVariants(upload: Buffer): Promise<ImageVariants> {
  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(rejectUndecodableImage);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError('image_invalid', `file has format ${format}; expected one of ${ACCEPTED_FORMATS.join(', ')}`);
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError('image_too_large', `file is ${width}x${height}; the limit is ${MAX_PIXEL_COUNT} pixels`);
  }

  // Phone cameras write JPEGs that decode whole but raise warnings, which sharp rejects by default.
  const photo = await sharp(upload, { failOn: 'error' })
    .autoOrient()
    .resize(getResizeOptions(PHOTO_MAX_EDGE))
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(rejectUndecodableImage);
  const thumbnail = await sharp(photo).resize(getResizeOptions(THUMBNAIL_MAX_EDGE)).webp({ quality: 72 }).toBuffer();
  return { photo, thumbnail };
}
