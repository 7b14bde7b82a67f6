import { z } from 'zod';

import { cleanText, convertToWesternDigits } from '../../../input/text.ts';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = WEEKDAYS.length * MINUTES_PER_DAY;

const MAX_PERIODS_PER_DAY = 4;
const PERIOD_PATTERN = /^([01]\d|2[0-3]):[0-5]\d-(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

/** Minutes since Monday 00:00 in the store's time zone; `end` is exclusive. */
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

const dayHoursSchema = z
  .string()
  .max(100, { abort: true })
  .overwrite(normalizeDayHours)
  .refine(isValidDayHours, 'hours_invalid')
  .optional();

export const openingHoursSchema = z
  .strictObject({
    mon: dayHoursSchema,
    tue: dayHoursSchema,
    wed: dayHoursSchema,
    thu: dayHoursSchema,
    fri: dayHoursSchema,
    sat: dayHoursSchema,
    sun: dayHoursSchema,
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

function parsePeriod(period: string, dayIndex: number): MinuteRange {
  const [startMinute = 0, endMinute = 0] = period.split('-').map(parseMinuteOfDay);
  const endDayIndex = endMinute < startMinute ? dayIndex + 1 : dayIndex;
  return { start: dayIndex * MINUTES_PER_DAY + startMinute, end: endDayIndex * MINUTES_PER_DAY + endMinute };
}

/** A period that starts on Sunday and ends on Monday continues at the start of the week. */
function wrapAroundWeek({ start, end }: MinuteRange): MinuteRange[] {
  if (end <= MINUTES_PER_WEEK) {
    return [{ start, end }];
  }
  return [
    { start, end: MINUTES_PER_WEEK },
    { start: 0, end: end - MINUTES_PER_WEEK },
  ];
}

/** Returns the week's open ranges in ascending order, with adjacent and overlapping ones merged. */
export function computeOpenRanges(hours: OpeningHours): MinuteRange[] {
  const ranges = WEEKDAYS.flatMap(
    (weekday, dayIndex) => hours[weekday]?.split(',').map(period => parsePeriod(period, dayIndex)) ?? [],
  )
    .flatMap(wrapAroundWeek)
    .toSorted((first, second) => first.start - second.start);

  const mergedRanges: MinuteRange[] = [];
  for (const range of ranges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/** Returns the int4multirange literal for `stores.open_minutes`. */
export function formatOpenMinutes(hours: OpeningHours): string {
  return `{${computeOpenRanges(hours)
    .map(({ start, end }) => `[${start},${end})`)
    .join(',')}}`;
}
