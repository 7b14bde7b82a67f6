import type { Schemas } from '../../../services/api/apiTypes';

export const WEEKDAYS: Schemas['Weekday'][] = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

export const ALL_DAY_HOURS = '00:00-24:00';

/** Returns the date-fns pattern of a YYYY-MM-DD `date`, which omits the year if `referenceDate` has the same. */
export function getDatePattern(date: string, referenceDate: string): string {
  return date.slice(0, 4) === referenceDate.slice(0, 4) ? 'd MMMM' : 'd MMMM yyyy';
}
