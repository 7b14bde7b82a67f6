import { DateTime } from 'luxon';

interface LocalDay {
  /** YYYY-MM-DD. */
  date: string;
  startsAt: Date;
  endsAt: Date;
}

const DATE_FORMAT = 'yyyy-MM-dd';

/** Returns the calendar day in `timeZone` that is `dayOffset` days after the one that contains `time`. */
export function getLocalDay(time: Date, timeZone: string, dayOffset = 0): LocalDay {
  const localTime = DateTime.fromJSDate(time, { zone: timeZone }).plus({ days: dayOffset });
  return {
    date: localTime.toFormat(DATE_FORMAT),
    startsAt: localTime.startOf('day').toJSDate(),
    endsAt: localTime.plus({ days: 1 }).startOf('day').toJSDate(),
  };
}

export function listConsecutiveDates(firstDate: string, dayCount: number): string[] {
  const firstDay = DateTime.fromISO(firstDate, { zone: 'UTC' });
  return Array.from({ length: dayCount }, (_, index) => firstDay.plus({ days: index }).toFormat(DATE_FORMAT));
}
