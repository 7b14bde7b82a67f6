import { addDays } from 'date-fns/addDays';

import type { Schemas } from '../../../../services/api/apiTypes';
import { toCalendarDate } from '../../../../services/device/datePicker/datePicker';
import { joinPeriods, type Period, splitPeriods } from './formHours';

type ApiSpecialHours = Schemas['Store']['specialHours'];

/** One day for the last night of a range, and one for a phone that is east of the store. */
const RETENTION_DAY_COUNT = 2;

/** A range without `hours` is closed. */
export interface FormSpecialRange {
  label: string;
  startDate: string;
  endDate: string;
  hours: Period[];
}

export function getDateFromToday(dayCount: number): string {
  return toCalendarDate(addDays(new Date(), dayCount));
}

/** Omits the ranges that have ended, so that the next change removes them. */
export function toFormSpecialHours(specialHours: ApiSpecialHours): FormSpecialRange[] {
  return specialHours
    .filter(({ endDate }) => endDate >= getDateFromToday(-RETENTION_DAY_COUNT))
    .map(({ label, hours, ...dates }) => ({ ...dates, label: label ?? '', hours: splitPeriods(hours ?? undefined) }));
}

export function toApiSpecialHours(ranges: FormSpecialRange[]): ApiSpecialHours {
  return ranges.map(({ startDate, endDate, label, hours }) => ({
    startDate,
    endDate,
    label: label || undefined,
    hours: hours.length > 0 ? joinPeriods(hours) : null,
  }));
}
