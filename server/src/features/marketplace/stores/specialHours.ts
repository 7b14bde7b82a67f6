import { z } from 'zod';

import { createTextSchema } from '../../../input/text.ts';
import { addDays } from '../../../localTime.ts';
import { dayHoursSchema, hasOverlappingPeriods } from './openingHours.ts';

export const MAX_SPECIAL_RANGE_COUNT = 20;
const NOTICE_DAY_COUNT = 14;

const rangeDateSchema = z.iso
  .date({ abort: true })
  .refine(date => date >= '2000' && date < '2101', 'Expected a year from 2000 to 2100');

export const specialHoursSchema = z
  .object({
    startDate: rangeDateSchema,
    endDate: rangeDateSchema,
    label: createTextSchema({ maxLength: 40 }).nullish(),
    hours: dayHoursSchema
      .refine(dayHours => !hasOverlappingPeriods(dayHours), 'hours_overlap')
      .nullable()
      .meta({ description: 'The hours of each day, in the format of one weekday, or null for closed.' }),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, { path: ['endDate'], error: 'last_day_before_first' })
  .meta({ description: "The dates are inclusive, and in the store's time zone." });

export type SpecialHours = z.infer<typeof specialHoursSchema>;
export type DateRange = Pick<SpecialHours, 'startDate' | 'endDate'>;

function haveCommonDate(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

export const specialHoursListSchema = z
  .array(specialHoursSchema)
  .max(MAX_SPECIAL_RANGE_COUNT, { abort: true })
  .superRefine((ranges, context) => {
    for (const [index, range] of ranges.entries()) {
      if (ranges.slice(0, index).some(previousRange => haveCommonDate(previousRange, range))) {
        context.addIssue({ code: 'custom', path: [index, 'startDate'], message: 'dates_overlap' });
      }
    }
  });

export function sortByStartDate<Range extends DateRange>(ranges: Range[]): Range[] {
  return ranges.toSorted((first, second) => (first.startDate < second.startDate ? -1 : 1));
}

/** Returns the ranges that apply on `date` or start within two weeks of it, in date order. */
export function listUpcomingSpecialHours(specialHours: SpecialHours[], date: string): SpecialHours[] {
  const noticeRange = { startDate: date, endDate: addDays(date, NOTICE_DAY_COUNT) };
  return sortByStartDate(specialHours.filter(range => haveCommonDate(range, noticeRange)));
}
