import { DateTime } from 'luxon';

interface LocalDay {
  /** YYYY-MM-DD. */
  date: string;
  startsAt: Date;
  endsAt: Date;
}

/** Returns the calendar day in `timeZone` that is `dayOffset` days after the one that contains `time`. */
export function getLocalDay(time: Date, timeZone: string, dayOffset = 0): LocalDay {
  const localTime = DateTime.fromJSDate(time, { zone: timeZone }).plus({ days: dayOffset });
  return {
    date: localTime.toFormat('yyyy-MM-dd'),
    startsAt: localTime.startOf('day').toJSDate(),
    endsAt: localTime.plus({ days: 1 }).startOf('day').toJSDate(),
  };
}

/** Returns `dayCount` consecutive days, the last of which contains `time`. */
export function listRecentDays(time: Date, timeZone: string, dayCount: number): LocalDay[] {
  return Array.from({ length: dayCount }, (_, index) => getLocalDay(time, timeZone, index + 1 - dayCount));
}
