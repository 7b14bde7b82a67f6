import { z } from 'zod';

export const uploadSchema = z.object({
  file: z.string().meta({ format: 'binary', description: 'A JPEG, PNG or WebP image.' }),
});

export const mediaSchema = z.object({ url: z.string(), thumbnailUrl: z.string() }).meta({ id: 'Media' });

export const coverUrlsShape = { coverUrl: z.string().nullable(), thumbnailUrl: z.string().nullable() };

export const photoUrlsShape = {
  photos: z.array(z.string()),
  photoThumbnails: z.array(z.string()).meta({ description: 'The thumbnail of each of `photos`, in the same order.' }),
  ...coverUrlsShape,
};

export function createPhotoUrlsSchema(maxCount: number): z.ZodArray<z.ZodString> {
  return z.array(z.string()).max(maxCount).meta({ description: 'URLs that `POST /media` returned, cover first.' });
}

export type Media = z.infer<typeof mediaSchema>;
