import { addDays, formatLocalDate, getStartOfDay } from '../../../localTime.ts';

interface LocalDay {
  /** YYYY-MM-DD. */
  date: string;
  startsAt: Date;
  endsAt: Date;
}

/** Returns the calendar day in `timeZone` that is `dayOffset` days after the one that contains `time`. */
export function getLocalDay(time: Date, timeZone: string, dayOffset = 0): LocalDay {
  const date = addDays(formatLocalDate(time, timeZone), dayOffset);
  return { date, startsAt: getStartOfDay(date, timeZone), endsAt: getStartOfDay(addDays(date, 1), timeZone) };
}

export function listConsecutiveDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}
