import { z } from 'zod';

import { newestFirstQuerySchema } from '../../../../http/pagination.ts';
import { createTextSchema } from '../../../../input/text.ts';
import { timestampSchema } from '../../../../input/timestamps.ts';
import { ratingSchema, replyStatusSchema } from '../../../marketplace/ratings/schemas.ts';
import { storeSchema } from '../../../marketplace/stores/schemas.ts';
import { AUTOMATIC_REASONS } from '../../../platform/moderation/automaticReports.ts';
import { appealSchema } from '../../appeals/schemas.ts';
import { reportInputSchema } from '../../reports/schemas.ts';
import { searchQuerySchema } from '../listSearch.ts';

export const hidingInputSchema = z.object({
  reason: createTextSchema({ minLength: 2, maxLength: 300, isMultiline: true }),
});

export const approvalInputSchema = z.object({
  text: z.string().meta({ description: 'The text as it was read. The approval is refused if it has changed.' }),
});

export const adminStoreQuerySchema = searchQuerySchema.extend({ status: storeSchema.shape.status.optional() });
export const adminRatingQuerySchema = searchQuerySchema.extend({ status: ratingSchema.shape.status.optional() });
export const adminAppealQuerySchema = newestFirstQuerySchema.extend({
  status: z.enum(['open', 'closed']).default('open'),
});
export const adminReportQuerySchema = newestFirstQuerySchema.extend({
  status: z.enum(['open', 'closed', 'all']).default('open'),
  authorId: z.uuid().optional(),
  reporterId: z.uuid().optional(),
});

export const adminStoreSchema = storeSchema
  .pick({
    id: true,
    name: true,
    description: true,
    address: true,
    thumbnailUrl: true,
    ratingAvg: true,
    ratingCount: true,
    status: true,
    createdAt: true,
  })
  .extend({
    hiddenReason: z.string().nullable(),
    ownerId: z.uuid().nullable(),
    ownerName: z.string().nullable(),
    ownerEmail: z.string().nullable(),
    wasUnclaimed: z.boolean(),
    closedAt: timestampSchema.nullable(),
    mergedIntoId: z.uuid().nullable(),
  })
  .meta({ id: 'AdminStore' });

export const adminRatingSchema = ratingSchema
  .pick({ id: true, authorName: true, stars: true, text: true, status: true, hiddenReason: true, createdAt: true })
  .extend({
    authorId: z.uuid(),
    authorEmail: z.string(),
    storeName: z.string(),
    itemTitle: z.string().nullable(),
    replyStatus: replyStatusSchema,
    replyHiddenReason: z.string().nullable(),
    replyText: z.string().nullable(),
  })
  .meta({ id: 'AdminRating' });

const reportTargetSchema = z.object({
  title: z.string().nullable().meta({ description: "The name of the target, or of a rating's author, as reported." }),
  text: z.string().nullable(),
  stars: z.int().nullable(),
  replyText: z.string().nullable(),
  reviewText: z.string().nullable().meta({ description: 'The review that a reported reply answers.' }),
  currentTitle: z.string().nullable(),
  currentText: z.string().nullable(),
  authorId: z.uuid().nullable(),
  authorEmail: z.string().nullable(),
  editingManagers: z.array(z.object({ id: z.uuid().nullable(), displayName: z.string().nullable() })).meta({
    description:
      "The store's managers who had saved the target when it was reported. A deleted account has null values.",
  }),
  thumbnailUrl: z.string().nullable(),
  photos: z.array(z.string()).meta({ description: "The target's present photos." }),
  storeId: z.uuid().nullable().meta({ description: 'The store that the target is or belongs to.' }),
  storeName: z.string().nullable(),
  isHidden: z.boolean(),
  isDeleted: z.boolean(),
});

export const adminReportSchema = reportInputSchema
  .pick({ targetType: true, targetId: true })
  .extend({
    id: z.uuid(),
    reason: z.enum([...reportInputSchema.shape.reason.options, ...AUTOMATIC_REASONS]),
    note: z.string(),
    isAutomatic: z.boolean(),
    notifierName: z.string().nullable(),
    notifierEmail: z.string().nullable(),
    target: reportTargetSchema,
    reporterName: z.string().nullable(),
    resolution: z.enum(['actioned', 'dismissed']).nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AdminReport' });

export const adminAppealSchema = appealSchema
  .extend({ userId: z.uuid(), senderName: z.string(), senderEmail: z.string(), subjectPhotos: z.array(z.string()) })
  .meta({ id: 'AdminAppeal' });

export const appealAnswerSchema = z.object({
  answer: createTextSchema({ minLength: 2, maxLength: 1000, isMultiline: true }),
});

export type AdminAppeal = z.infer<typeof adminAppealSchema>;
export type ModerationDecision = { action: 'hide'; reason: string } | { action: 'restore'; reason: null };
export type AdminStoreQuery = z.infer<typeof adminStoreQuerySchema>;
export type AdminRatingQuery = z.infer<typeof adminRatingQuerySchema>;
export type AdminAppealQuery = z.infer<typeof adminAppealQuerySchema>;
export type AdminReportQuery = z.infer<typeof adminReportQuerySchema>;
export type AdminStore = z.infer<typeof adminStoreSchema>;
export type AdminRating = z.infer<typeof adminRatingSchema>;
export type AdminReport = z.infer<typeof adminReportSchema>;
