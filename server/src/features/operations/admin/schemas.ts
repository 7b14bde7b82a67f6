import { z } from 'zod';

import { timestampSchema } from '../../../input/timestamps.ts';
import { feedbackTopicSchema } from '../feedback/schemas.ts';

export const overviewSchema = z
  .object({
    openReportCount: z.int(),
    openAppealCount: z.int(),
    openOwnershipRequestCount: z.int(),
    openDuplicateReviewCount: z.int(),
    newStoreCount: z.int(),
    newMemberCount: z.int(),
    openSuggestionCount: z.int().meta({ description: 'Those that await an administrator.' }),
    countLimit: z.int().meta({ description: 'Counting stops at this value.' }),
  })
  .meta({ id: 'AdminOverview' });

export const adminActionSchema = z
  .object({
    id: z.uuid(),
    adminEmail: z.string(),
    action: z.enum([
      'create',
      'update',
      'delete',
      'hide',
      'restore',
      'resolve',
      'dismiss',
      'approve',
      'reject',
      'close',
      'reopen',
      'transfer',
      'release',
      'merge',
      'undo',
    ]),
    targetType: z.enum([
      'import',
      'news',
      'landmark',
      'banner',
      'store',
      'item',
      'offer',
      'rating',
      'reply',
      'appeal',
      'report',
      'suggestion',
      'ownership_request',
      'duplicate_review',
    ]),
    targetId: z.uuid(),
    targetTitle: z.string().nullable(),
    reason: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AdminAction' });

export const adminFeedbackSchema = z
  .object({
    id: z.uuid(),
    topic: feedbackTopicSchema,
    message: z.string(),
    senderName: z.string().nullable().meta({ description: 'Null for a visitor.' }),
    senderEmail: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AdminFeedback' });

export type Overview = z.infer<typeof overviewSchema>;
export type AdminAction = z.infer<typeof adminActionSchema>;
export type AdminFeedback = z.infer<typeof adminFeedbackSchema>;
