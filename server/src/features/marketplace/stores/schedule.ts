// Days and minutes here are wall-clock values since 1970-01-01 00:00, so this module needs no time zone.
import { MINUTES_PER_DAY, parseEpochDay } from '../../../localTime.ts';
import { memoizeByText } from '../../../memoization.ts';
import {
  mergeRanges,
  type MinuteRange,
  type OpeningHours,
  parseDayHours,
  type Weekday,
  WEEKDAYS,
} from './openingHours.ts';
import { sortByStartDate, type SpecialHours } from './specialHours.ts';

const EPOCH_WEEKDAY_INDEX = WEEKDAYS.indexOf('thu');

const parsePeriods = memoizeByText(parseDayHours);

export interface Schedule {
  weeklyHours: OpeningHours;
  /** In date order. */
  specialRanges: { firstDay: number; lastDay: number; hours: string | null }[];
}

export function createSchedule(weeklyHours: OpeningHours, specialHours: SpecialHours[]): Schedule {
  const specialRanges = sortByStartDate(specialHours).map(({ startDate, endDate, hours }) => ({
    firstDay: parseEpochDay(startDate),
    lastDay: parseEpochDay(endDate),
    hours,
  }));
  return { weeklyHours, specialRanges };
}

export function getDayOfMinute(minute: number): number {
  return Math.floor(minute / MINUTES_PER_DAY);
}

export function getWeekday(day: number): Weekday {
  return WEEKDAYS[(day + EPOCH_WEEKDAY_INDEX) % WEEKDAYS.length] as Weekday;
}

function listPeriodsOfDay({ weeklyHours, specialRanges }: Schedule, day: number): MinuteRange[] {
  const specialRange = specialRanges.find(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);
  const dayHours = specialRange ? specialRange.hours : weeklyHours[getWeekday(day)];
  return dayHours ? parsePeriods(dayHours) : [];
}

/** Returns the open minutes between the two midnights of `day`. A period belongs to the day on which it starts. */
export function listOpenRanges(schedule: Schedule, day: number): MinuteRange[] {
  const overnightRanges = listPeriodsOfDay(schedule, day - 1)
    .filter(({ end }) => end > MINUTES_PER_DAY)
    .map(({ end }) => ({ start: 0, end: end - MINUTES_PER_DAY }));
  const sameDayRanges = listPeriodsOfDay(schedule, day).map(({ start, end }) => ({
    start,
    end: Math.min(end, MINUTES_PER_DAY),
  }));
  return mergeRanges([...overnightRanges, ...sameDayRanges]);
}

function includesMinute(ranges: MinuteRange[], minuteOfDay: number): boolean {
  return ranges.some(({ start, end }) => start <= minuteOfDay && minuteOfDay < end);
}

export function isOpenAt(schedule: Schedule, minute: number): boolean {
  return includesMinute(listOpenRanges(schedule, getDayOfMinute(minute)), minute % MINUTES_PER_DAY);
}

function listDayAndFollowingWeek(day: number): number[] {
  return [day, ...WEEKDAYS.map((_, index) => day + index + 1)];
}

/** Every other day from `fromDay` on repeats the open ranges of an earlier one of these. */
function listDistinctDays({ specialRanges }: Schedule, fromDay: number): number[] {
  const boundaryDays = specialRanges
    .flatMap(({ firstDay, lastDay }) => [firstDay, firstDay + 1, ...listDayAndFollowingWeek(lastDay + 1)])
    .filter(day => day > fromDay);
  return [...listDayAndFollowingWeek(fromDay), ...boundaryDays].toSorted((first, second) => first - second);
}

/** Returns the first minute from `fromMinute` on for which `isOpenAt` equals `isOpen`. */
export function findFirstMinute(schedule: Schedule, fromMinute: number, isOpen: boolean): number | undefined {
  for (const day of listDistinctDays(schedule, getDayOfMinute(fromMinute))) {
    const ranges = listOpenRanges(schedule, day);
    const minMinuteOfDay = Math.max(fromMinute - day * MINUTES_PER_DAY, 0);
    const minuteOfDay = [minMinuteOfDay, ...ranges.map(({ start, end }) => (isOpen ? start : end))].find(
      minute => minute >= minMinuteOfDay && minute < MINUTES_PER_DAY && includesMinute(ranges, minute) === isOpen,
    );
    if (minuteOfDay !== undefined) {
      return day * MINUTES_PER_DAY + minuteOfDay;
    }
  }
  return undefined;
}

/** Returns the first day from `fromDay` on that has no special hours. */
export function findFirstRegularDay({ specialRanges }: Schedule, fromDay: number): number {
  return specialRanges.reduce(
    (day, { firstDay, lastDay }) => (firstDay <= day && day <= lastDay ? lastDay + 1 : day),
    fromDay,
  );
}
