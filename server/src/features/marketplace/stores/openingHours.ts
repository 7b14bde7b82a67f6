import { z } from 'zod';

import { createFieldError } from '../../../http/apiError.ts';
import { cleanText, convertToWesternDigits } from '../../../input/text.ts';
import { MINUTES_PER_DAY } from '../../../localTime.ts';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

const MAX_PERIODS_PER_DAY = 4;
const PERIOD_PATTERN = /^([01]\d|2[0-3]):[0-5]\d-(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

/** Minutes since a midnight in the store's time zone; `end` is exclusive. */
export interface MinuteRange {
  start: number;
  end: number;
}

/** Rewrites typed forms such as `٩:٠٠ – 18.30` as `09:00-18:30`. */
function normalizeDayHours(dayHours: string): string {
  return convertToWesternDigits(cleanText(dayHours))
    .replaceAll(/\s/g, '')
    .replaceAll(/\p{Dash}/gu, '-')
    .replaceAll('،', ',')
    .replaceAll(/(\d+)[:.]/g, (_match, hour: string) => `${hour.padStart(2, '0')}:`);
}

function isValidDayHours(dayHours: string): boolean {
  const periods = dayHours.split(',');
  return (
    periods.length <= MAX_PERIODS_PER_DAY &&
    periods.every(period => {
      const [startTime, endTime] = period.split('-');
      return PERIOD_PATTERN.test(period) && startTime !== endTime;
    })
  );
}

export const weekdaySchema = z.enum(WEEKDAYS).meta({ id: 'Weekday' });

export const dayHoursSchema = z
  .string()
  .max(100, { abort: true })
  .overwrite(normalizeDayHours)
  .refine(isValidDayHours, { error: 'hours_invalid', abort: true });

export const openingHoursSchema = z
  .strictObject({
    mon: dayHoursSchema.optional(),
    tue: dayHoursSchema.optional(),
    wed: dayHoursSchema.optional(),
    thu: dayHoursSchema.optional(),
    fri: dayHoursSchema.optional(),
    sat: dayHoursSchema.optional(),
    sun: dayHoursSchema.optional(),
  })
  .meta({
    description:
      'Each day is `HH:MM-HH:MM`, or several periods joined by commas. An end before its start is on the next day. A missing day is closed; an empty object means that the hours are unknown.',
  });

export type Weekday = z.infer<typeof weekdaySchema>;
export type OpeningHours = z.infer<typeof openingHoursSchema>;

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The `end` of an overnight period exceeds MINUTES_PER_DAY. */
export function parseDayHours(dayHours: string): MinuteRange[] {
  return dayHours.split(',').map(period => {
    const [start = 0, end = 0] = period.split('-').map(parseMinuteOfDay);
    return { start, end: end < start ? end + MINUTES_PER_DAY : end };
  });
}

export function hasOverlappingPeriods(dayHours: string): boolean {
  const periods = parseDayHours(dayHours);
  return periods.some((period, index) =>
    periods.slice(index + 1).some(({ start, end }) => start < period.end && period.start < end),
  );
}

/** Returns `ranges` in ascending order, with adjacent and overlapping ones merged. */
export function mergeRanges(ranges: MinuteRange[]): MinuteRange[] {
  const mergedRanges: MinuteRange[] = [];
  for (const { start, end } of ranges.toSorted((first, second) => first.start - second.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, end);
    } else {
      mergedRanges.push({ start, end });
    }
  }
  return mergedRanges;
}

/** A day that equals its value in `storedHours` passes, since version 0.1.0 accepted overlapping periods. */
export function assertNoNewOverlap(hours: OpeningHours, storedHours: OpeningHours = {}): void {
  for (const weekday of WEEKDAYS) {
    const dayHours = hours[weekday];
    if (dayHours && dayHours !== storedHours[weekday] && hasOverlappingPeriods(dayHours)) {
      throw createFieldError(`hours.${weekday}`, 'hours_overlap', `The periods ${dayHours} overlap`);
    }
  }
}
