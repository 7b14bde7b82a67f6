import { z } from 'zod';

import { createTextSchema } from '../../../input/text.ts';
import { timestampSchema } from '../../../input/timestamps.ts';
import { storeChangesSchema } from '../../marketplace/stores/schemas.ts';
import { createPhotoUrlsSchema } from '../../platform/media/schemas.ts';

const noteSchema = createTextSchema({ maxLength: 500, isMultiline: true }).optional();

export const ownershipRequestInputSchema = z.object({
  phone: createTextSchema({ minLength: 1, maxLength: 40 }).meta({
    description: "International, or local to the store's country. Only administrators see it, until they decide.",
  }),
  photos: createPhotoUrlsSchema(3).min(1),
  note: noteSchema,
});

export const refusedChangesSchema = storeChangesSchema.pick({
  name: true,
  address: true,
  lat: true,
  lng: true,
  serviceRadiusKm: true,
});

export const duplicateReviewInputSchema = refusedChangesSchema.extend({ note: noteSchema });

export const storeRequestSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(['ownership', 'duplicate_review']),
    storeId: z.uuid(),
    storeName: z.string(),
    status: z.enum(['open', 'approved', 'rejected']),
    createdAt: timestampSchema,
  })
  .meta({ id: 'StoreRequest' });

export type OwnershipRequestInput = z.infer<typeof ownershipRequestInputSchema>;
export type DuplicateReviewInput = z.infer<typeof duplicateReviewInputSchema>;
export type StoreRequest = z.infer<typeof storeRequestSchema>;
