import type { Schemas } from '../../../../services/api/apiTypes';
import { WEEKDAYS } from '../../../marketplace/stores/openingHours';
import { parseTime } from './parseTime';

export type Weekday = Schemas['Weekday'];
type ApiHours = Schemas['Store']['hours'];

export interface Period {
  start: string;
  end: string;
}

/** The times are as typed. A day without periods is closed. */
export type FormHours = Record<Weekday, Period[]>;

export const EMPTY_PERIOD: Period = { start: '', end: '' };
export const ALL_DAY_PERIOD: Period = { start: '00:00', end: '24:00' };

/** Returns the period with both times as HH:MM, or `null` unless they are two different times. */
export function parsePeriod(period: Period): Period | null {
  const start = parseTime(period.start)?.replace('24:00', '00:00');
  const end = parseTime(period.end);
  return start && end && start !== end ? { start, end } : null;
}

/** Returns `null` for a period that is invalid or covers part of one day. */
export function classifyPeriod(typedPeriod: Period): 'allDay' | 'overnight' | null {
  const period = parsePeriod(typedPeriod);
  if (period?.start === ALL_DAY_PERIOD.start && period.end === ALL_DAY_PERIOD.end) {
    return 'allDay';
  }
  return period && period.end < period.start && period.end !== '00:00' ? 'overnight' : null;
}

export function splitPeriods(dayHours: string | undefined): Period[] {
  return (dayHours?.split(',') ?? []).map(period => {
    const [start = '', end = ''] = period.split('-');
    return { start, end };
  });
}

export function joinPeriods(periods: Period[]): string {
  return periods
    .flatMap(period => parsePeriod(period) ?? [])
    .map(({ start, end }) => `${start}-${end}`)
    .join(',');
}

export function toFormHours(hours: ApiHours): FormHours {
  return Object.fromEntries(WEEKDAYS.map(weekday => [weekday, splitPeriods(hours[weekday])])) as FormHours;
}

export function toApiHours(hours: FormHours): ApiHours {
  const openWeekdays = WEEKDAYS.filter(weekday => hours[weekday].length > 0);
  return Object.fromEntries(openWeekdays.map(weekday => [weekday, joinPeriods(hours[weekday])]));
}
