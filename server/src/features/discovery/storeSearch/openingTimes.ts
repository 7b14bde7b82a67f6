import { type Expression, sql, type SqlBool } from 'kysely';

import { MINUTES_PER_DAY } from '../../../localTime.ts';
import { buildOpenCondition } from '../../marketplace/stores/openCondition.ts';
import { toNegatedTerm } from '../../platform/textSearch/analyzer/negation.ts';
import type { Requirement } from '../../platform/textSearch/queryConditions.ts';
import { matchAnyTerm } from '../../platform/textSearch/tsquery.ts';

export type OpeningTime = NonNullable<Requirement['openingTime']>;

const DAY_NAMES = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
/** The hours before it belong to the previous evening. */
const DAY_START_MINUTE = 6 * 60;
const LATE_MINUTE = 22 * 60;

function buildOverlapCondition(dayNames: string[], startMinute: number): Expression<SqlBool> {
  const ranges = dayNames
    .map(dayName => DAY_NAMES.indexOf(dayName) * MINUTES_PER_DAY)
    .map(midnight => `[${midnight + startMinute},${midnight + MINUTES_PER_DAY})`);
  return sql`stores.open_minutes && ${`{${ranges.join(',')}}`}::int4multirange`;
}

function buildWeeklyHoursCondition(name: string): Expression<SqlBool> {
  switch (name) {
    case 'all_hours':
      return sql`stores.open_minutes @> int4range(0, ${DAY_NAMES.length * MINUTES_PER_DAY})`;
    case 'late':
      return buildOverlapCondition(DAY_NAMES, LATE_MINUTE);
    case 'weekend':
      return buildOverlapCondition(['saturday', 'sunday'], DAY_START_MINUTE);
    default:
      return buildOverlapCondition([name], DAY_START_MINUTE);
  }
}

/** A store's text counts too: a locksmith with office hours can state a 24-hour service. */
export function buildOpeningTimeCondition({ name, allowsUnknownHours }: OpeningTime, now: Date): Expression<SqlBool> {
  const hasTerm = (term: string): Expression<SqlBool> => sql`stores.text_terms @@ ${matchAnyTerm([term])}::tsquery`;
  const isOpen =
    name === 'open' ? buildOpenCondition(now) : sql`${buildWeeklyHoursCondition(name)} OR ${hasTerm(`+${name}`)}`;
  return allowsUnknownHours
    ? sql`(${isOpen} OR (isempty(stores.open_minutes) AND isempty(stores.special_days) AND NOT ${hasTerm(toNegatedTerm(`+${name}`))}))`
    : sql`(${isOpen})`;
}
