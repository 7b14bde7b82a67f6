import type { TFunction } from 'i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { ALL_DAY_HOURS } from '../stores/openingHours';

/** `dayHours` is one day's value of `Store.hours`, which is absent on a closed day. */
export function describePeriods(t: TFunction, dayHours: string | undefined): string[] {
  if (dayHours === undefined) {
    return [t('stores.closed')];
  }
  if (dayHours === ALL_DAY_HOURS) {
    return [t('stores.allDay')];
  }
  return dayHours.split(',').map(period => {
    const [startTime, endTime] = period.split('-');
    return t('storeDetail.hours.period', { startTime, endTime });
  });
}

/** `today` is absent when the store's current weekday is unknown. */
export function describeToday(t: TFunction, hours: Schemas['Store']['hours'], today?: Schemas['Weekday']): string {
  if (!today) {
    return t('storeDetail.hours.title');
  }
  if (hours[today] === undefined) {
    return t('storeDetail.hours.closedToday');
  }
  const periods = describePeriods(t, hours[today]);
  return t('storeDetail.hours.today', { hours: periods.join(t('storeDetail.hours.periodSeparator')) });
}
