import { type RawBuilder, sql } from 'kysely';

import type { RequestContext } from '../../../http/context.ts';
import { MS_PER_DAY } from '../../../localTime.ts';
import type { DailyStatistics } from './schemas.ts';

const DAY_COUNT = 30;

/** A refund reduces the day of its purchase, so that no day is negative. */
const COIN_SALES = sql`
  SELECT created_at, coins + (
    SELECT coalesce(sum(refunds.coins), 0) FROM coin_transactions AS refunds
    WHERE refunds.refunded_purchase_id = purchases.id
  ) AS amount
  FROM coin_transactions AS purchases
  WHERE type = 'purchase' AND status = 'completed' AND NOT is_unpaid`;

/** An account whose purchases are all unpaid is a tester's, so its spends are left out too. */
const COIN_SPENDS = sql`
  SELECT created_at, -coins AS amount
  FROM coin_transactions AS spends
  WHERE type = 'spend' AND (
    SELECT bool_and(purchases.is_unpaid) FROM coin_transactions AS purchases
    WHERE purchases.user_id = spends.user_id AND purchases.type = 'purchase' AND purchases.status = 'completed'
  ) IS NOT TRUE`;

/** Returns the last DAY_COUNT days in UTC, oldest first and including today. */
export async function getDailyStatistics({ database, now }: RequestContext): Promise<DailyStatistics> {
  const dates = Array.from({ length: DAY_COUNT }, (_, index) =>
    new Date(now.getTime() - (DAY_COUNT - 1 - index) * MS_PER_DAY).toISOString().slice(0, 10),
  );

  /** `events` selects the columns created_at and amount. */
  async function sumByDay(events: RawBuilder<unknown>): Promise<number[]> {
    const { rows } = await sql<{ date: string; total: number }>`
      SELECT to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD') AS date, sum(amount)::bigint AS total
      FROM (${events}) AS events
      WHERE created_at >= ${`${dates[0]}T00:00:00Z`}
      GROUP BY 1`.execute(database);
    return dates.map(date => rows.find(row => row.date === date)?.total ?? 0);
  }

  return {
    dates,
    members: await sumByDay(sql`SELECT created_at, 1 AS amount FROM users`),
    stores: await sumByDay(sql`SELECT created_at, 1 AS amount FROM stores`),
    claims: await sumByDay(sql`SELECT created_at, 1 AS amount FROM claims`),
    coinsSold: await sumByDay(COIN_SALES),
    coinsSpent: await sumByDay(COIN_SPENDS),
  };
}
