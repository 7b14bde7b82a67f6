// The SQL form of a schedule: the columns that is_open_at reads, and the call of that function.
import { type Expression, sql, type SqlBool } from 'kysely';

import {
  getLocalMinute,
  getOffsetMinutesByZone,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  parseEpochDay,
} from '../../../localTime.ts';
import { memoizeByText } from '../../../memoization.ts';
import { type OpeningHours, WEEKDAYS } from './openingHours.ts';
import { createSchedule, listOpenRanges, type Schedule } from './schedule.ts';
import type { SpecialHours } from './specialHours.ts';

const FIRST_MONDAY = parseEpochDay('1970-01-05');
/** The offsets of one minute are about 15 KB. */
const MAX_CACHED_MINUTE_COUNT = 50;

/** Each string is a PostgreSQL literal. */
export interface HoursColumns {
  hours: OpeningHours;
  specialHours: string;
  openMinutes: string;
  specialDays: string;
  specialOpenBoxes: string;
}

function formatOpenMinutes(hours: OpeningHours): string {
  const schedule = createSchedule(hours, []);
  const ranges = WEEKDAYS.flatMap((_, dayIndex) =>
    listOpenRanges(schedule, FIRST_MONDAY + dayIndex).map(
      ({ start, end }) => `[${dayIndex * MINUTES_PER_DAY + start},${dayIndex * MINUTES_PER_DAY + end})`,
    ),
  );
  return `{${ranges.join(',')}}`;
}

/** The day after a range is included, because its morning belongs to the last night of the range. */
function formatSpecialDays({ specialRanges }: Schedule): string {
  return `{${specialRanges.map(({ firstDay, lastDay }) => `[${firstDay},${lastDay + 1}]`).join(',')}}`;
}

function formatSpecialOpenBoxes(schedule: Schedule): string {
  // All days of a span have the same open ranges, since they have the same hours and follow the same hours.
  const spans = schedule.specialRanges.flatMap(({ firstDay, lastDay }) => [
    { fromDay: firstDay, toDay: firstDay },
    { fromDay: firstDay + 1, toDay: lastDay },
    { fromDay: lastDay + 1, toDay: lastDay + 1 },
  ]);
  const boxes = spans
    .filter(({ fromDay, toDay }) => fromDay <= toDay)
    .flatMap(({ fromDay, toDay }) =>
      listOpenRanges(schedule, fromDay).map(({ start, end }) => `(${fromDay},${start}),(${toDay},${end - 1})`),
    );
  return `{${boxes.join(';')}}`;
}

export function computeHoursColumns(hours: OpeningHours, specialHours: SpecialHours[] = []): HoursColumns {
  const schedule = createSchedule(hours, specialHours);
  return {
    hours,
    specialHours: JSON.stringify(specialHours),
    openMinutes: formatOpenMinutes(hours),
    specialDays: formatSpecialDays(schedule),
    specialOpenBoxes: formatSpecialOpenBoxes(schedule),
  };
}

/** Computing the offsets takes about 1 ms, and one request builds the condition several times. */
const serializeOffsets = memoizeByText(
  utcMinute => JSON.stringify(getOffsetMinutesByZone(new Date(Number(utcMinute) * MS_PER_MINUTE))),
  MAX_CACHED_MINUTE_COUNT,
);

export function buildOpenCondition(time: Date): Expression<SqlBool> {
  const utcMinute = getLocalMinute(time, 'UTC');
  // As a literal, the offsets are parsed once for a prepared statement.
  const offsets = sql.lit(serializeOffsets(String(utcMinute)));
  const localMinute = sql`${utcMinute}::integer + (${offsets}::jsonb -> stores.time_zone)::integer`;
  return sql`is_open_at(stores.open_minutes, stores.special_days, stores.special_open_boxes, ${localMinute})`;
}
