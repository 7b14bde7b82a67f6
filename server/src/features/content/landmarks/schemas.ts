import { z } from 'zod';

import { createCursorSchema, pageLimitSchema } from '../../../http/pagination.ts';
import { searchAreaSchema, storeFiltersSchema } from '../../discovery/storeSearch/schemas.ts';
import { coverUrlsShape } from '../../platform/media/schemas.ts';

export const landmarkSearchSchema = searchAreaSchema.extend({
  radius: searchAreaSchema.shape.radius.unwrap().optional(),
  q: storeFiltersSchema.shape.q.meta({
    description: 'Only the landmarks whose name has these words, in either script.',
  }),
  limit: pageLimitSchema,
  cursor: createCursorSchema(z.object({ chord: z.number().nonnegative(), id: z.uuid() })),
});

export const landmarkSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    guide: z.string().meta({ description: 'Plain text. A blank line separates paragraphs.' }),
    isGuideArabic: z.boolean().meta({ description: 'Whether most words of the guide are in Arabic script.' }),
    photos: z.array(z.string()),
    ...coverUrlsShape,
    lat: z.number(),
    lng: z.number(),
    country: z.string().meta({ description: 'An ISO 3166-1 alpha-2 code.' }),
  })
  .meta({ id: 'Landmark' });

export const nearbyLandmarkSchema = landmarkSchema
  .omit({ guide: true, photos: true, coverUrl: true })
  .extend({ distanceKm: z.number() })
  .meta({ id: 'NearbyLandmark' });

export type LandmarkSearch = z.infer<typeof landmarkSearchSchema>;
export type Landmark = z.infer<typeof landmarkSchema>;
export type NearbyLandmark = z.infer<typeof nearbyLandmarkSchema>;
