import { z } from 'zod';

import { newestFirstQuerySchema } from '../../../../http/pagination.ts';
import { timestampSchema } from '../../../../input/timestamps.ts';
import { storeSchema } from '../../../marketplace/stores/schemas.ts';
import { storeRequestSchema } from '../../../owner/storeRequests/schemas.ts';

export const adminRequestQuerySchema = newestFirstQuerySchema.extend({
  status: storeRequestSchema.shape.status.default('open'),
});

const requestedStoreSchema = storeSchema
  .pick({
    id: true,
    name: true,
    address: true,
    lat: true,
    lng: true,
    status: true,
    coverUrl: true,
    thumbnailUrl: true,
    phone: true,
    formattedPhone: true,
    whatsapp: true,
    website: true,
    instagram: true,
    facebook: true,
  })
  .extend({ ownerEmail: z.string().nullable() })
  .meta({ id: 'AdminRequestedStore' });

export const adminRequestSchema = storeRequestSchema
  .omit({ storeName: true })
  .extend({
    phone: z.string().nullable().meta({ description: 'The decision erases `phone`, `photos` and `note`.' }),
    formattedPhone: z.string().nullable(),
    photos: z.array(z.string()),
    note: z.string(),
    reason: z.string().nullable(),
    requesterName: z.string(),
    requesterEmail: z.string(),
    requesterJoinedAt: timestampSchema,
    rejectedCount: z.int().meta({ description: "The requester's rejected requests for any store." }),
    openCount: z.int().meta({ description: "The store's open requests of this kind." }),
    store: requestedStoreSchema,
    duplicateStore: requestedStoreSchema.nullable(),
  })
  .meta({ id: 'AdminStoreRequest' });

export type RequestedStore = z.infer<typeof requestedStoreSchema>;
export type AdminRequestQuery = z.infer<typeof adminRequestQuerySchema>;
export type AdminRequest = z.infer<typeof adminRequestSchema>;
