import { z } from 'zod';

import { createCursorSchema, pageLimitSchema } from '../../../http/pagination.ts';
import { timestampInputSchema, timestampSchema } from '../../../input/timestamps.ts';
import { viewerPositionSchema } from '../targeting/targetArea.ts';

export const newsKindSchema = z.enum(['article', 'video']).meta({ id: 'NewsKind' });

export const newsQuerySchema = z.object({
  kind: newsKindSchema.optional(),
  ...viewerPositionSchema.shape,
  limit: pageLimitSchema,
  cursor: createCursorSchema(z.object({ publishedAt: timestampInputSchema, id: z.uuid() })),
});

export const newsPostSchema = z
  .object({
    id: z.uuid(),
    kind: newsKindSchema,
    title: z.string(),
    advertiser: z.string().nullable().meta({ description: 'Set for a sponsored post.' }),
    body: z.string().nullable().meta({ description: 'Plain text. A blank line separates paragraphs.' }),
    videoId: z.string().nullable().meta({ description: 'The YouTube id of a video.' }),
    imageUrl: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
    publishedAt: timestampSchema,
  })
  .meta({ id: 'NewsPost' });

export const newsPostSummarySchema = newsPostSchema.omit({ body: true }).meta({ id: 'NewsPostSummary' });

export type NewsQuery = z.infer<typeof newsQuerySchema>;
export type NewsPost = z.infer<typeof newsPostSchema>;
export type NewsPostSummary = z.infer<typeof newsPostSummarySchema>;
