import { DateTime } from 'luxon';
import { z } from 'zod';

import { timestampInputSchema } from '../../../input/timestamps.ts';

const localDateSchema = z.iso
  .date()
  .refine(date => date >= '1970' && date < '2999', 'Expected a year from 1970 to 2998');

export const periodBoundSchema = z.union([timestampInputSchema, localDateSchema]);

/** An instant, or a YYYY-MM-DD date in the store's time zone. */
type PeriodBound = z.infer<typeof periodBoundSchema>;

export function resolveStart(bound: PeriodBound, timeZone: string): Date {
  return bound instanceof Date ? bound : DateTime.fromISO(bound, { zone: timeZone }).toJSDate();
}

/** A date is included in the period, which therefore ends when the following day starts. */
export function resolveEnd(bound: PeriodBound, timeZone: string): Date {
  return bound instanceof Date
    ? bound
    : DateTime.fromISO(bound, { zone: timeZone }).plus({ days: 1 }).startOf('day').toJSDate();
}

/** `pattern` is a Luxon format. */
export function formatLocalTime(instant: Date, timeZone: string, pattern: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat(pattern, { locale: 'en' });
}

export function formatLocalPeriod(
  { startsAt, endsAt }: { startsAt: Date; endsAt: Date },
  timeZone: string,
): { startDate: string; endDate: string; endTime: string | null } {
  const lastInstant = new Date(endsAt.getTime() - 1);
  const endDate = formatLocalTime(lastInstant, timeZone, 'yyyy-MM-dd');
  const includesWholeDay = formatLocalTime(endsAt, timeZone, 'yyyy-MM-dd') !== endDate;
  return {
    startDate: formatLocalTime(startsAt, timeZone, 'yyyy-MM-dd'),
    endDate,
    endTime: includesWholeDay ? null : formatLocalTime(endsAt, timeZone, 'HH:mm'),
  };
}
