import OpeningHoursParser from 'opening_hours';

import { convertToWesternDigits } from '../../../input/text.ts';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../../../localTime.ts';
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
const MAX_CACHE_SIZE = 5000;

const PERIOD_PATTERN = /\d\d:\d\d-\d\d:\d\d/g;
/** Anything else, such as a month, an open end, sunset or a comment, has no form in weekly hours. */
const WEEKLY_RULES_PATTERN = /^(?:Mo|Tu|We|Th|Fr|Sa|Su|PH|\d\d:\d\d-\d\d:\d\d|24\/7|open|off|closed|[-,; ])+$/;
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

/** A conversion takes about 2 ms, and many stores share their hours. */
const hoursByValue = new Map<string, OpeningHours | null>();

function translateArabic(value: string): string {
  return convertToWesternDigits(value)
    .replaceAll('،', ',')
    .replaceAll(/[؛\n]/g, ';')
    .replaceAll(/[\p{Script=Arabic}\p{M}]+/gu, word => KEYWORDS_BY_ARABIC_WORD.get(normalizeText(word)) ?? word)
    .replaceAll(/\s+/g, ' ');
}

/** Returns `value` in the standard syntax of OpenStreetMap, if it has only weekly rules. */
function normalizeRules(value: string): string | null {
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
  const parser = new OpeningHoursParser(indexedRules, LOCATION);

  return WEEKDAYS.map((_, dayIndex) => {
    const midnight = new Date(2027, 0, 18 + dayIndex);
    const getMinute = (time: Date): number =>
      minutes[(time.getTime() - midnight.getTime()) / MS_PER_MINUTE] ?? MINUTES_PER_DAY;
    const intervals = parser.getOpenIntervals(midnight, new Date(2027, 0, 19 + dayIndex));
    return intervals.map(([start, end]) => ({ start: getMinute(start), end: getMinute(end) }));
  });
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

/** Returns the hours of a week without holidays, or null if `value` says anything that weekly hours cannot. */
export function convertHours(value: string): OpeningHours | null {
  if (hoursByValue.size >= MAX_CACHE_SIZE) {
    hoursByValue.clear();
  }
  if (value.length <= MAX_VALUE_LENGTH && !hoursByValue.has(value)) {
    hoursByValue.set(value, computeHours(value));
  }
  return hoursByValue.get(value) ?? null;
}
