// The only source of time zone rules. Node and PostgreSQL each carry their own copy, which is as old as their release.
import moment from 'moment-timezone';

import { memoizeByText } from './memoization.ts';

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 24 * 60;
export const SECONDS_PER_DAY = MINUTES_PER_DAY * 60;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

const TIME_ZONES = moment.tz.names();

const getZoneRules = memoizeByText((timeZone): moment.MomentZone => {
  const rules = moment.tz.zone(timeZone);
  if (!rules) {
    throw new Error(`moment-timezone has no rules for timeZone ${timeZone}`);
  }
  return rules;
});

/** Positive east of Greenwich. */
export function getOffsetMinutes(instant: Date, timeZone: string): number {
  return -getZoneRules(timeZone).utcOffset(instant.getTime());
}

export function getOffsetMinutesByZone(instant: Date): Record<string, number> {
  return Object.fromEntries(TIME_ZONES.map(timeZone => [timeZone, getOffsetMinutes(instant, timeZone)]));
}

export function findNextOffsetChange(instant: Date, timeZone: string): Date | undefined {
  const instantMs = instant.getTime();
  const changeMs = getZoneRules(timeZone).untils.find(untilMs => untilMs > instantMs && untilMs < Infinity);
  return changeMs === undefined ? undefined : new Date(changeMs);
}

/** Returns the wall-clock time in `timeZone` as minutes since 1970-01-01 00:00. */
export function getLocalMinute(instant: Date, timeZone: string): number {
  return Math.floor(instant.getTime() / MS_PER_MINUTE + getOffsetMinutes(instant, timeZone));
}

/** Returns YYYY-MM-DDTHH:MM. */
export function formatLocalDateTime(instant: Date, timeZone: string): string {
  return new Date(getLocalMinute(instant, timeZone) * MS_PER_MINUTE).toISOString().slice(0, 16);
}

/** Returns YYYY-MM-DD. */
export function formatLocalDate(instant: Date, timeZone: string): string {
  return formatLocalDateTime(instant, timeZone).slice(0, 10);
}

/** Returns HH:MM. */
export function formatTimeOfDay(instant: Date, timeZone: string): string {
  return formatLocalDateTime(instant, timeZone).slice(11);
}

/** The inverse of getLocalMinute. A minute that a clock change skips moves forward, and a repeated one is the earlier. */
export function resolveLocalMinute(localMinute: number, timeZone: string): Date {
  return new Date((localMinute + getZoneRules(timeZone).parse(localMinute * MS_PER_MINUTE)) * MS_PER_MINUTE);
}

export function getStartOfDay(date: string, timeZone: string): Date {
  return resolveLocalMinute(parseEpochDay(date) * MINUTES_PER_DAY, timeZone);
}

/** Converts YYYY-MM-DD to days since 1970-01-01. */
export function parseEpochDay(date: string): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function formatEpochDay(epochDay: number): string {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return formatEpochDay(parseEpochDay(date) + dayCount);
}
