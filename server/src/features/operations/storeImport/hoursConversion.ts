import OpeningHoursParser from 'opening_hours';

import { convertToWesternDigits } from '../../../input/text.ts';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../../../localTime.ts';
import { memoizeByText } from '../../../memoization.ts';
import {
  type MinuteRange,
  type OpeningHours,
  openingHoursSchema,
  parseDayHours,
  WEEKDAYS,
} from '../../marketplace/stores/openingHours.ts';
import { normalizeText } from '../../platform/textSearch/analyzer/normalization.ts';

/** A rule for public holidays needs a country. Any will do, since the week of 18 January 2027 has none in this one. */
const LOCATION = { lat: 52.5, lon: 13.4, address: { country_code: 'de', state: '' } };
const MAX_VALUE_LENGTH = 500;

const PERIOD_PATTERN = /\d\d:\d\d-\d\d:\d\d/g;
/** Anything else, such as a month, an open end, sunset or a comment, has no form in weekly hours. */
const WEEKLY_RULES_PATTERN = /^(?:Mo|Tu|We|Th|Fr|Sa|Su|PH|\d\d:\d\d-\d\d:\d\d|24\/7|open|off|closed|[-,; ])+$/;
const WEEKDAY_SOURCE = '(?:Mo|Tu|We|Th|Fr|Sa|Su)';
const DAY_RANGE_SOURCE = `${WEEKDAY_SOURCE}(?:-${WEEKDAY_SOURCE})?`;
const TIME_SOURCE = '(?:[01][0-9]|2[0-3]):[0-5][0-9]';
/** The most common rule, such as `Mo-Fr 09:00-18:00`. */
const STANDARD_RULE_PATTERN = new RegExp(`^${DAY_RANGE_SOURCE} ${TIME_SOURCE}-(?:${TIME_SOURCE}|24:00)$`);
/** With these warnings the library has guessed, as that 9-5 ends at five in the morning. */
const GUESS_WARNING_PATTERN = /^(?:ambiguous|vague|use_multi)/;

const KEYWORDS_BY_ARABIC_WORD = new Map(
  Object.entries({
    الاثنين: 'Mo',
    الثلاثا: 'Tu',
    الاربعا: 'We',
    الخميس: 'Th',
    الجمعه: 'Fr',
    السبت: 'Sa',
    الاحد: 'Su',
    يوميا: 'Mo-Su',
    مغلق: 'off',
    من: '',
    الي: '-',
    حتي: '-',
    ص: 'am',
    صباحا: 'am',
    م: 'pm',
    مسا: 'pm',
  }),
);

function translateArabic(value: string): string {
  return convertToWesternDigits(value)
    .replaceAll('،', ',')
    .replaceAll(/[؛\n]/g, ';')
    .replaceAll(/[\p{Script=Arabic}\p{M}]+/gu, word => KEYWORDS_BY_ARABIC_WORD.get(normalizeText(word)) ?? word)
    .replaceAll(/\s+/g, ' ');
}

/** Returns `value` in the standard syntax of OpenStreetMap, if it has only weekly rules. */
function normalizeRules(value: string): string | null {
  // The library takes about 1 ms to return such a value unchanged.
  if (value.split('; ').every(rule => STANDARD_RULE_PATTERN.test(rule))) {
    return value;
  }
  try {
    const parser = new OpeningHoursParser(translateArabic(value), LOCATION);
    const rules = parser.prettifyValue();
    const isGuessed = parser.getStructuredWarnings().some(({ type }) => GUESS_WARNING_PATTERN.test(type));
    return !isGuessed && WEEKLY_RULES_PATTERN.test(rules) ? rules : null;
  } catch {
    return null;
  }
}

function formatMinute(minute: number): string {
  return [Math.floor(minute / 60), minute % 60].map(part => String(part).padStart(2, '0')).join(':');
}

function formatPeriods(periods: MinuteRange[]): string {
  return periods
    .map(
      ({ start, end }) => `${formatMinute(start)}-${formatMinute(end > MINUTES_PER_DAY ? end - MINUTES_PER_DAY : end)}`,
    )
    .join(',');
}

/** Returns each weekday's open periods. With indexes in place of times, few distinct values remain. */
const evaluateRules = memoizeByText((rules: string): MinuteRange[][] => {
  const parser = new OpeningHoursParser(rules, LOCATION);
  return WEEKDAYS.map((_, dayIndex) => {
    const midnight = new Date(2027, 0, 18 + dayIndex);
    const getMinute = (time: Date): number => (time.getTime() - midnight.getTime()) / MS_PER_MINUTE;
    const intervals = parser.getOpenIntervals(midnight, new Date(2027, 0, 19 + dayIndex));
    return intervals.map(([start, end]) => ({ start: getMinute(start), end: getMinute(end) }));
  });
});

/**
 * Returns the periods that start on each weekday. The library lets one day's rule cut off the previous night, so it is
 * given each time as its index among the sorted times of `rules`. That keeps their order, and no period passes midnight.
 */
function listWeeklyPeriods(rules: string): MinuteRange[][] {
  const periods = (rules.match(PERIOD_PATTERN) ?? []).flatMap(parseDayHours);
  const minutes = [0, ...periods.flatMap(({ start, end }) => [start, end])].toSorted((first, second) => first - second);
  const indexedRules = rules.replaceAll(PERIOD_PATTERN, period =>
    formatPeriods(
      parseDayHours(period).map(({ start, end }) => ({ start: minutes.indexOf(start), end: minutes.indexOf(end) })),
    ),
  );
  const getMinute = (index: number): number => minutes[index] ?? MINUTES_PER_DAY;
  return evaluateRules(indexedRules).map(dayPeriods =>
    dayPeriods.map(({ start, end }) => ({ start: getMinute(start), end: getMinute(end) })),
  );
}

function isRepresentable({ start, end }: MinuteRange): boolean {
  return start < Math.min(end, MINUTES_PER_DAY) && (end <= MINUTES_PER_DAY || end - start < MINUTES_PER_DAY);
}

function computeHours(value: string): OpeningHours | null {
  const rules = normalizeRules(value)?.replaceAll('00:00-00:00', '00:00-24:00');
  if (!rules || !(rules.match(PERIOD_PATTERN) ?? []).flatMap(parseDayHours).every(isRepresentable)) {
    return null;
  }
  const weeklyPeriods = listWeeklyPeriods(rules);
  const entries = weeklyPeriods.flatMap((periods, dayIndex) =>
    periods.length > 0 ? [[WEEKDAYS[dayIndex], formatPeriods(periods)]] : [],
  );
  const { data: hours } = openingHoursSchema.safeParse(Object.fromEntries(entries));
  return hours && entries.length > 0 && weeklyPeriods.flat().every(isRepresentable) ? hours : null;
}

/** Many stores share their hours. */
const getMemoizedHours = memoizeByText(computeHours);

/** Returns the hours of a week without holidays, or null if `value` says anything that weekly hours cannot. */
export function convertHours(value: string): OpeningHours | null {
  return value.length <= MAX_VALUE_LENGTH ? getMemoizedHours(value) : null;
}
