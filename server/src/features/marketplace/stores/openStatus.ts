import { DateTime } from 'luxon';
import { z } from 'zod';

import { timestampSchema } from '../../../input/timestamps.ts';
import {
  computeOpenRanges,
  type MinuteRange,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
  type OpeningHours,
  type Weekday,
  WEEKDAYS,
  weekdaySchema,
} from './openingHours.ts';

export const openStatusSchema = z
  .object({
    isOpen: z.boolean(),
    today: weekdaySchema,
    nextChange: z
      .object({ at: timestampSchema, weekday: weekdaySchema, time: z.string().meta({ example: '18:00' }) })
      .nullable()
      .meta({ description: 'When `isOpen` changes, or null for a store that never closes.' }),
  })
  .meta({ id: 'OpenStatus', description: "Weekdays and `time` are in the store's time zone." });

type OpenStatus = z.infer<typeof openStatusSchema>;

function getWeekday(localTime: DateTime): Weekday {
  return WEEKDAYS[localTime.weekday - 1] as Weekday;
}

function isOpenAt(ranges: MinuteRange[], minute: number): boolean {
  const minuteOfWeek = minute % MINUTES_PER_WEEK;
  return ranges.some(({ start, end }) => start <= minuteOfWeek && minuteOfWeek < end);
}

/** The result exceeds MINUTES_PER_WEEK when the change is in the following week. */
function findNextChangeMinute(ranges: MinuteRange[], currentMinute: number): number | undefined {
  const boundaries = ranges.flatMap(({ start, end }) => [start, end]);
  const nextWeekBoundaries = boundaries.map(minute => minute + MINUTES_PER_WEEK);
  const isOpen = isOpenAt(ranges, currentMinute);
  return [...boundaries, ...nextWeekBoundaries].find(
    minute => minute > currentMinute && isOpenAt(ranges, minute) !== isOpen,
  );
}

/** Returns `null` when `hours` are unknown. */
export function computeOpenStatus(hours: OpeningHours, timeZone: string, now: Date): OpenStatus | null {
  const ranges = computeOpenRanges(hours);
  if (ranges.length === 0) {
    return null;
  }

  const localNow = DateTime.fromJSDate(now, { zone: timeZone });
  const dayIndex = localNow.weekday - 1;
  const currentMinute = dayIndex * MINUTES_PER_DAY + localNow.hour * 60 + localNow.minute;
  const status = { isOpen: isOpenAt(ranges, currentMinute), today: getWeekday(localNow) };

  const changeMinute = findNextChangeMinute(ranges, currentMinute);
  if (changeMinute === undefined) {
    return { ...status, nextChange: null };
  }

  // Calendar days and a wall-clock time, not elapsed minutes, so that a daylight saving transition is accounted for.
  const changeTime = localNow.plus({ days: Math.floor(changeMinute / MINUTES_PER_DAY) - dayIndex }).set({
    hour: Math.floor((changeMinute % MINUTES_PER_DAY) / 60),
    minute: changeMinute % 60,
    second: 0,
    millisecond: 0,
  });
  return {
    ...status,
    nextChange: {
      at: changeTime.toJSDate(),
      weekday: getWeekday(changeTime),
      time: changeTime.toFormat('HH:mm', { locale: 'en' }),
    },
  };
}
