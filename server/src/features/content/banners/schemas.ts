import { z } from 'zod';

import { newestFirstQuerySchema } from '../../../http/pagination.ts';
import { timestampSchema } from '../../../input/timestamps.ts';

export const bannerPlacementSchema = z.enum(['home', 'search', 'map']).meta({ id: 'BannerPlacement' });

export const bannerQuerySchema = newestFirstQuerySchema.extend({ placement: bannerPlacementSchema });

export const bannerSchema = z
  .object({
    id: z.uuid(),
    imageUrl: z.string(),
    targetUrl: z.string(),
    title: z.string().nullable().meta({ description: 'The app draws it and `subtitle` over the image.' }),
    subtitle: z.string().nullable(),
    placement: bannerPlacementSchema,
    startsAt: timestampSchema,
    endsAt: timestampSchema,
  })
  .meta({ id: 'Banner' });

export type BannerQuery = z.infer<typeof bannerQuerySchema>;
export type Banner = z.infer<typeof bannerSchema>;
