import sharp, { type ResizeOptions } from 'sharp';

const PHOTO_MAX_EDGE = 1600;

/** The bytes of an image, or the path of its file. */
export type ImageSource = Buffer | string;

export function getResizeOptions(maxEdge: number): ResizeOptions {
  return { width: maxEdge, height: maxEdge, fit: 'inside', withoutEnlargement: true };
}

export function encodePhoto(upload: ImageSource): Promise<Buffer> {
  // Phone cameras write JPEGs that decode whole but raise warnings, which sharp rejects by default.
  return sharp(upload, { failOn: 'error' })
    .autoOrient()
    .resize(getResizeOptions(PHOTO_MAX_EDGE))
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}
