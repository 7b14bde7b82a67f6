import { z } from 'zod';

import { timestampInputSchema } from '../../../input/timestamps.ts';
import { addDays, formatLocalDate, formatTimeOfDay, getStartOfDay } from '../../../localTime.ts';

const localDateSchema = z.iso
  .date()
  .refine(date => date >= '1970' && date < '2999', 'Expected a year from 1970 to 2998');

export const periodBoundSchema = z.union([timestampInputSchema, localDateSchema]);

/** An instant, or a YYYY-MM-DD date in the store's time zone. */
type PeriodBound = z.infer<typeof periodBoundSchema>;

export function resolveStart(bound: PeriodBound, timeZone: string): Date {
  return bound instanceof Date ? bound : getStartOfDay(bound, timeZone);
}

/** A date is included in the period, which therefore ends when the following day starts. */
export function resolveEnd(bound: PeriodBound, timeZone: string): Date {
  return bound instanceof Date ? bound : getStartOfDay(addDays(bound, 1), timeZone);
}

export function formatLocalPeriod(
  { startsAt, endsAt }: { startsAt: Date; endsAt: Date },
  timeZone: string,
): { startDate: string; endDate: string; endTime: string | null } {
  const lastInstant = new Date(endsAt.getTime() - 1);
  const endDate = formatLocalDate(lastInstant, timeZone);
  const includesWholeDay = formatLocalDate(endsAt, timeZone) !== endDate;
  return {
    startDate: formatLocalDate(startsAt, timeZone),
    endDate,
    endTime: includesWholeDay ? null : formatTimeOfDay(endsAt, timeZone),
  };
}
