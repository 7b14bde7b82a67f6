import { z } from 'zod';

import { newestFirstQuerySchema } from '../../../http/pagination.ts';
import { timestampSchema } from '../../../input/timestamps.ts';
import { viewerPositionSchema } from '../targeting/targetArea.ts';

export const bannerPlacementSchema = z.enum(['home', 'search', 'map']).meta({ id: 'BannerPlacement' });

export const bannerQuerySchema = newestFirstQuerySchema.extend({
  placement: bannerPlacementSchema,
  ...viewerPositionSchema.shape,
});

export const bannerEventSchema = z.object({
  deviceId: z.string().min(1).max(200),
  kind: z.enum(['view', 'tap']).meta({ id: 'BannerEventKind' }),
});

export const bannerSchema = z
  .object({
    id: z.uuid(),
    imageUrl: z.string(),
    targetUrl: z.string(),
    title: z.string().nullable().meta({ description: 'The app draws it and `subtitle` over the image.' }),
    subtitle: z.string().nullable(),
    advertiser: z.string().nullable(),
    placement: bannerPlacementSchema,
    startsAt: timestampSchema,
    endsAt: timestampSchema,
  })
  .meta({ id: 'Banner' });

export type BannerQuery = z.infer<typeof bannerQuerySchema>;
export type BannerEvent = z.infer<typeof bannerEventSchema>;
export type Banner = z.infer<typeof bannerSchema>;
