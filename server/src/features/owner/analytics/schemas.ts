import { z } from 'zod';

import { createQueryNumberSchema } from '../../../input/queryParameters.ts';

export const visitSchema = z.object({
  deviceId: z.string().min(1).max(200),
  kind: z.enum(['view', 'mapTap', 'call', 'whatsapp', 'directions']).meta({ id: 'VisitKind' }).default('view'),
});

export const analyticsQuerySchema = z.object({ days: createQueryNumberSchema(z.literal([7, 30])).default(7) });

const countsSchema = z
  .object({
    views: z.int(),
    mapTaps: z.int(),
    calls: z.int(),
    whatsappTaps: z.int(),
    directions: z.int(),
    claims: z.int(),
    redemptions: z.int(),
  })
  .meta({ id: 'AnalyticsCounts' });

export const COUNT_NAMES = countsSchema.keyof().options;

const analyticsDaySchema = countsSchema
  .extend({
    date: z.iso.date().meta({ description: "In the store's time zone." }),
    isPromoted: z.boolean().meta({ description: 'The store or one of its items was promoted during the day.' }),
  })
  .meta({ id: 'AnalyticsDay' });

export const analyticsSchema = z
  .object({
    days: z.array(analyticsDaySchema).meta({ description: 'Oldest first, and ending with today.' }),
    totals: countsSchema.extend({ ratingAvg: z.number(), ratingCount: z.int() }),
    previousTotals: countsSchema,
  })
  .meta({ id: 'Analytics' });

export const todayCountsSchema = countsSchema.extend({ storeId: z.uuid() }).meta({ id: 'TodayCounts' });

export type Visit = z.infer<typeof visitSchema>;
export type Counts = z.infer<typeof countsSchema>;
export type Analytics = z.infer<typeof analyticsSchema>;
export type TodayCounts = z.infer<typeof todayCountsSchema>;
