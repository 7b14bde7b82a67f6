import { z } from 'zod';

import { timestampSchema } from '../../../input/timestamps.ts';
import { feedbackTopicSchema } from '../feedback/schemas.ts';

export const overviewSchema = z
  .object({
    openReportCount: z.int(),
    pendingRatingCount: z.int(),
    openAppealCount: z.int(),
    openOwnershipRequestCount: z.int(),
    openDuplicateReviewCount: z.int(),
    newStoreCount: z.int(),
    newMemberCount: z.int(),
    unplacedStoreCount: z.int(),
    openSuggestionCount: z.int().meta({ description: 'Those that await an administrator.' }),
    countLimit: z.int().meta({ description: 'Counting stops at this value.' }),
  })
  .meta({ id: 'AdminOverview' });

const dailyValuesSchema = z.array(z.int());

export const dailyStatisticsSchema = z
  .object({
    dates: z
      .array(z.iso.date())
      .meta({ description: 'UTC days, oldest first. Each other array has a value for each.' }),
    members: dailyValuesSchema,
    stores: dailyValuesSchema,
    claims: dailyValuesSchema,
    coinsSold: dailyValuesSchema,
    coinsSpent: dailyValuesSchema,
  })
  .meta({ id: 'AdminDailyStatistics' });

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
      'suspend',
      'adjust_coins',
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
      'member',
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
    coins: z.int().nullable().meta({ description: 'The signed amount of a coin adjustment.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AdminAction' });

export const adminFeedbackSchema = z
  .object({
    id: z.uuid(),
    topic: feedbackTopicSchema,
    message: z.string(),
    senderId: z.uuid().nullable(),
    senderName: z.string().nullable().meta({ description: 'Null for a visitor.' }),
    senderEmail: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AdminFeedback' });

export type Overview = z.infer<typeof overviewSchema>;
export type DailyStatistics = z.infer<typeof dailyStatisticsSchema>;
export type AdminAction = z.infer<typeof adminActionSchema>;
export type AdminFeedback = z.infer<typeof adminFeedbackSchema>;
