import { z } from 'zod';

import { languageSchema } from '../../../platform/users/schemas.ts';

const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
const countsSchema = z.object({ views: z.int(), taps: z.int() }).meta({ id: 'BannerCounts' });

export const statisticsQuerySchema = z.object({
  month: monthSchema
    .optional()
    .meta({ description: 'YYYY-MM. The default is the last month in which the banner ran.' }),
});

export const statisticsExportQuerySchema = statisticsQuerySchema.extend({ language: languageSchema.default('en') });

export const bannerStatisticsSchema = z
  .object({
    title: z.string().nullable(),
    advertiser: z.string().nullable(),
    months: z.array(monthSchema).meta({ description: 'The months in which the banner ran, newest first.' }),
    month: monthSchema.nullable().meta({ description: 'Null until the banner starts.' }),
    days: z.array(countsSchema.extend({ date: z.iso.date() })).meta({ description: 'UTC days, oldest first.' }),
    totals: countsSchema,
  })
  .meta({ id: 'BannerStatistics' });

export type StatisticsExportQuery = z.infer<typeof statisticsExportQuerySchema>;
export type BannerStatistics = z.infer<typeof bannerStatisticsSchema>;
