import { z } from 'zod';

import { emailSchema } from '../../../../input/emails.ts';
import { categorySchema, storeInputSchema, storeSchema } from '../../../marketplace/stores/schemas.ts';
import { landmarkInputSchema } from '../content/schemas.ts';

export const adminStoreInputSchema = storeInputSchema.omit({ lat: true, lng: true }).extend({
  category: categorySchema,
  coordinates: landmarkInputSchema.shape.coordinates,
  isDistinct: z.boolean().optional().meta({ description: 'Saves the store even if the duplicate rule matches it.' }),
});

export const adminStoreDetailsSchema = storeSchema
  .extend({ coordinates: z.string().nullable(), version: z.string() })
  .meta({ id: 'AdminStoreDetails' });

export const transferInputSchema = z.object({ email: emailSchema });

export const mergeInputSchema = z.object({
  targetId: z.uuid().meta({ description: 'The published store that remains.' }),
});

export type AdminStoreInput = z.infer<typeof adminStoreInputSchema>;
export type AdminStoreDetails = z.infer<typeof adminStoreDetailsSchema>;
