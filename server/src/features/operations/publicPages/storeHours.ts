import { addDays, MS_PER_DAY, parseEpochDay } from '../../../localTime.ts';
import { WEEKDAYS } from '../../marketplace/stores/openingHours.ts';
import { getWeekday } from '../../marketplace/stores/schedule.ts';
import type { Store } from '../../marketplace/stores/schemas.ts';
import type { SpecialHours } from '../../marketplace/stores/specialHours.ts';
import { formatDate } from './pageFormatters.ts';
import type { PageContext } from './pageHandler.ts';
import type { PageLocale, PageStrings } from './pageLocale.ts';

type OpenStatus = NonNullable<Store['openStatus']>;

interface HoursText {
  isOpen: boolean;
  nextChange: string | undefined;
  today: string;
  /** Today and the six following days. Empty for a store that has only special hours. */
  week: { weekday: string; periods: string[] }[];
}

/** `dayHours` is null or undefined on a closed day. */
function listPeriodTexts(dayHours: string | null | undefined, strings: PageStrings): string[] {
  if (!dayHours) {
    return [strings.closed];
  }
  if (dayHours === '00:00-24:00') {
    return [strings.allDay];
  }
  return dayHours.split(',').map(period => strings.range(period.slice(0, 5), period.slice(6)));
}

function getHoursOfDate({ hours, specialHours }: Store, date: string): string | null | undefined {
  const range = specialHours.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
  return range ? range.hours : hours[getWeekday(parseEpochDay(date))];
}

function describeNextChange(openStatus: OpenStatus, context: PageContext): string | undefined {
  const { isOpen, nextChange, reopeningDate, dayEndsAt } = openStatus;
  const { strings, now } = context;
  if (isOpen) {
    const closesWithinDay = nextChange && nextChange.at.getTime() - now.getTime() < MS_PER_DAY;
    return closesWithinDay ? strings.until(nextChange.time) : strings.allDay;
  }
  if (reopeningDate) {
    return strings.opens(formatDate(reopeningDate, context));
  }
  if (!nextChange) {
    return undefined;
  }
  const { at, weekday, time } = nextChange;
  return strings.opens(at < dayEndsAt ? time : `${strings.weekdays[weekday]} ${time}`);
}

function describeToday(
  store: Store,
  { isOpen, date, nextChange, dayEndsAt }: OpenStatus,
  strings: PageStrings,
): string {
  const dayHours = getHoursOfDate(store, date);
  const periods = dayHours ? listPeriodTexts(dayHours, strings) : [];
  // A store that closes before any of today's periods starts is open from last night.
  const startTimes = dayHours?.split(',').map(period => period.slice(0, 5)) ?? [];
  if (isOpen && nextChange && nextChange.at < dayEndsAt && startTimes.every(time => time > nextChange.time)) {
    periods.unshift(strings.until(nextChange.time));
  }
  return periods.length > 0 ? `${strings.today} ${periods.join(strings.listSeparator)}` : strings.closedToday;
}

/** In the store's time zone, with special hours in place of weekly ones. Returns `null` when the hours are unknown. */
export function describeHours(store: Store, context: PageContext): HoursText | null {
  const { openStatus } = store;
  if (!openStatus) {
    return null;
  }
  const { strings } = context;
  const hasWeeklyHours = WEEKDAYS.some(weekday => store.hours[weekday]);
  const dates = hasWeeklyHours ? WEEKDAYS.map((_, dayOffset) => addDays(openStatus.date, dayOffset)) : [];

  return {
    isOpen: openStatus.isOpen,
    nextChange: describeNextChange(openStatus, context),
    today: describeToday(store, openStatus, strings),
    week: dates.map(date => ({
      weekday: strings.weekdays[getWeekday(parseEpochDay(date))],
      periods: listPeriodTexts(getHoursOfDate(store, date), strings),
    })),
  };
}

export function describeSpecialHours(
  { label, startDate, endDate, hours }: SpecialHours,
  locale: PageLocale,
): { label: string; dates: string; periods: string } {
  const { strings } = locale;
  const startText = formatDate(startDate, locale);
  return {
    label: label || strings.specialHours,
    dates: startDate === endDate ? startText : strings.range(startText, formatDate(endDate, locale)),
    periods: listPeriodTexts(hours, strings).join(strings.listSeparator),
  };
}
