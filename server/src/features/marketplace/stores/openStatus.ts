import { z } from 'zod';

import { timestampSchema } from '../../../input/timestamps.ts';
import {
  findNextOffsetChange,
  formatEpochDay,
  formatTimeOfDay,
  getLocalMinute,
  getOffsetMinutes,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  resolveLocalMinute,
} from '../../../localTime.ts';
import { type OpeningHours, WEEKDAYS, weekdaySchema } from './openingHours.ts';
import {
  createSchedule,
  findFirstMinute,
  findFirstRegularDay,
  getDayOfMinute,
  getWeekday,
  isOpenAt,
} from './schedule.ts';
import type { SpecialHours } from './specialHours.ts';

export const openStatusSchema = z
  .object({
    isOpen: z.boolean(),
    today: weekdaySchema,
    date: z.iso.date(),
    dayEndsAt: timestampSchema.meta({ description: 'When `today` and `date` change.' }),
    nextChange: z
      .object({ at: timestampSchema, weekday: weekdaySchema, time: z.string().meta({ example: '18:00' }) })
      .nullable()
      .meta({ description: 'When `isOpen` changes. Null if the store never closes, or its next opening is unknown.' }),
    reopeningDate: z.iso.date().nullable().meta({
      description: 'Set when the store is closed and special hours close it for a whole day before it opens.',
    }),
  })
  .meta({ id: 'OpenStatus', description: "Weekdays, dates and `time` are in the store's time zone." });

type OpenStatus = z.infer<typeof openStatusSchema>;

interface StoreHours {
  hours: OpeningHours;
  specialHours: SpecialHours[];
  timeZone: string;
}

/** Converts the result of `findLocalMinute` to an instant. A clock change skips or repeats minutes, so it restarts there. */
function findFirstInstant(
  from: Date,
  timeZone: string,
  findLocalMinute: (fromMinute: number) => number | undefined,
): Date | undefined {
  const localMinute = findLocalMinute(getLocalMinute(from, timeZone));
  if (localMinute === undefined) {
    return undefined;
  }
  const instant = new Date((localMinute - getOffsetMinutes(from, timeZone)) * MS_PER_MINUTE);
  const offsetChange = findNextOffsetChange(from, timeZone);
  return offsetChange && offsetChange <= instant ? findFirstInstant(offsetChange, timeZone, findLocalMinute) : instant;
}

/** Returns `null` when the hours are unknown: the store has no weekly hours, and no special hours apply. */
export function computeOpenStatus({ hours, specialHours, timeZone }: StoreHours, now: Date): OpenStatus | null {
  const schedule = createSchedule(hours, specialHours);
  const currentMinute = getLocalMinute(now, timeZone);
  const today = getDayOfMinute(currentMinute);
  const isOpen = isOpenAt(schedule, currentMinute);
  const firstUnknownDay = WEEKDAYS.some(weekday => hours[weekday]) ? Infinity : findFirstRegularDay(schedule, today);
  if (!isOpen && firstUnknownDay === today) {
    return null;
  }

  const changesAt = findFirstInstant(now, timeZone, minute => findFirstMinute(schedule, minute, !isOpen));
  const changeDay = changesAt ? getDayOfMinute(getLocalMinute(changesAt, timeZone)) : Infinity;
  const isChangeKnown = changesAt !== undefined && (isOpen || changeDay < firstUnknownDay);
  const reopeningDay = Math.min(changeDay, firstUnknownDay);
  const hasClosedRange = schedule.specialRanges.some(
    range => range.hours === null && range.lastDay >= today && range.firstDay < reopeningDay,
  );

  return {
    isOpen,
    today: getWeekday(today),
    date: formatEpochDay(today),
    dayEndsAt: resolveLocalMinute((today + 1) * MINUTES_PER_DAY, timeZone),
    nextChange: isChangeKnown
      ? { at: changesAt, weekday: getWeekday(changeDay), time: formatTimeOfDay(changesAt, timeZone) }
      : null,
    reopeningDate: !isOpen && hasClosedRange ? formatEpochDay(reopeningDay) : null,
  };
}
