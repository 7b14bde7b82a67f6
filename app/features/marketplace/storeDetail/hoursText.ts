import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { toCalendarDate } from '../../../services/device/datePicker/datePicker';
import { ALL_DAY_HOURS, WEEKDAYS } from '../stores/openingHours';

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

/** Returns the hours of today and the six following days, with special hours in place of weekly ones. */
export function getComingWeekHours(
  { hours, specialHours }: Schemas['Store'],
  { today, date }: Schemas['OpenStatus'],
): Schemas['Store']['hours'] {
  const entries = WEEKDAYS.map((weekday, weekdayIndex) => {
    const dayOffset = (weekdayIndex - WEEKDAYS.indexOf(today) + WEEKDAYS.length) % WEEKDAYS.length;
    const weekdayDate = toCalendarDate(addDays(parseISO(date), dayOffset));
    const range = specialHours.find(({ startDate, endDate }) => startDate <= weekdayDate && weekdayDate <= endDate);
    return [weekday, range ? (range.hours ?? undefined) : hours[weekday]];
  });
  return Object.fromEntries(entries);
}

/** Returns the closing time if the store is open from last night, that is, it closes before any of `todayHours` start. */
function findOvernightEnd(
  { isOpen, today, nextChange }: Schemas['OpenStatus'],
  todayHours: string | undefined,
): string | undefined {
  if (!isOpen || nextChange?.weekday !== today) {
    return undefined;
  }
  const startTimes = todayHours?.split(',').map(period => period.slice(0, 5)) ?? [];
  return startTimes.every(startTime => startTime > nextChange.time) ? nextChange.time : undefined;
}

export function describeToday(
  t: TFunction,
  hours: Schemas['Store']['hours'],
  openStatus: Schemas['OpenStatus'],
): string {
  const todayHours = hours[openStatus.today];
  const overnightEnd = findOvernightEnd(openStatus, todayHours);
  const periods = [
    ...(overnightEnd ? [t('stores.closesAt', { time: overnightEnd })] : []),
    ...(todayHours ? describePeriods(t, todayHours) : []),
  ];
  return periods.length > 0
    ? t('storeDetail.hours.today', { hours: periods.join(t('storeDetail.hours.periodSeparator')) })
    : t('storeDetail.hours.closedToday');
}

/** Returns the weekday whose hours apply now, which is yesterday until its overnight period ends. */
export function getCurrentWeekday(
  hours: Schemas['Store']['hours'],
  openStatus: Schemas['OpenStatus'],
): Schemas['Weekday'] | undefined {
  const { today } = openStatus;
  return findOvernightEnd(openStatus, hours[today]) ? WEEKDAYS.at(WEEKDAYS.indexOf(today) - 1) : today;
}
