import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';

import type { Schemas } from '../../../services/api/apiTypes';

/** The store's current date, as midnight on the device. It adds the days that have begun since a cached `localDay`. */
export function getStoreDate(localDay: Schemas['LocalDay']): Date {
  const elapsedDayCount = Math.floor((Date.now() - Date.parse(localDay.endsAt)) / millisecondsInDay) + 1;
  return addDays(parseISO(localDay.date), Math.max(elapsedDayCount, 0));
}
