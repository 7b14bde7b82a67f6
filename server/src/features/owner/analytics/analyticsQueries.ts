import type { Actor } from '../../../actor.ts';
import type { Database } from '../../../database/connection.ts';
import type { MemberContext } from '../../../http/context.ts';
import { addDays, formatLocalDate } from '../../../localTime.ts';
import { formatLocalPeriod } from '../../marketplace/offers/storeLocalTime.ts';
import { buildActionCondition } from '../../marketplace/stores/storeAccess.ts';
import { getStoreForAction } from '../../marketplace/stores/storeRows.ts';
import { getLocalDay, listConsecutiveDates } from './localDays.ts';
import { type Analytics, COUNT_NAMES, type Counts, type TodayCounts } from './schemas.ts';

interface AnalyticsRequest {
  storeId: string;
  actor: Actor;
  dayCount: number;
  now: Date;
}

function sumCounts(rows: Counts[]): Counts {
  const totals = { views: 0, mapTaps: 0, calls: 0, whatsappTaps: 0, directions: 0, claims: 0, redemptions: 0 };
  for (const row of rows) {
    for (const countName of COUNT_NAMES) {
      totals[countName] += row[countName];
    }
  }
  return totals;
}

export async function getAnalytics(
  database: Database,
  { storeId, actor, dayCount, now }: AnalyticsRequest,
): Promise<Analytics> {
  const { timeZone, ratingAvg, ratingCount } = await getStoreForAction(database, storeId, actor, 'readAnalytics');
  const firstDay = getLocalDay(now, timeZone, 1 - dayCount);
  const firstPreviousDay = getLocalDay(now, timeZone, 1 - 2 * dayCount);

  const [rows, promotions] = await Promise.all([
    database
      .selectFrom('dailyCounts')
      .selectAll()
      .where('storeId', '=', storeId)
      .where('date', '>=', firstPreviousDay.date)
      .execute(),
    database
      .selectFrom('promotions')
      .select(['startsAt', 'endsAt'])
      .where('storeId', '=', storeId)
      .where('endsAt', '>', firstDay.startsAt)
      .execute(),
  ]);

  const promotedPeriods = promotions.map(promotion => formatLocalPeriod(promotion, timeZone));
  const days = listConsecutiveDates(firstDay.date, dayCount).map(date => ({
    date,
    ...sumCounts(rows.filter(row => row.date === date)),
    isPromoted: promotedPeriods.some(({ startDate, endDate }) => startDate <= date && date <= endDate),
  }));
  return {
    days,
    totals: { ...sumCounts(days), ratingAvg, ratingCount },
    previousTotals: sumCounts(rows.filter(row => row.date < firstDay.date)),
  };
}

export async function listTodayCounts({ database, user, now }: MemberContext): Promise<TodayCounts[]> {
  const utcDate = formatLocalDate(now, 'UTC');
  const rows = await database
    .selectFrom('stores')
    .innerJoin('dailyCounts', 'dailyCounts.storeId', 'stores.id')
    .selectAll('dailyCounts')
    .select('timeZone')
    .where(buildActionCondition(user.id, 'readAnalytics'))
    .where('date', '>=', addDays(utcDate, -1))
    .execute();
  return rows.filter(row => row.date === formatLocalDate(now, row.timeZone));
}
