import { type RawBuilder, sql } from 'kysely';

import type { RequestContext } from '../../../http/context.ts';
import { MS_PER_DAY } from '../../../localTime.ts';
import type { DailyStatistics } from './schemas.ts';

const DAY_COUNT = 30;

const PAID_PURCHASES = sql`
  SELECT * FROM coin_transactions WHERE type = 'purchase' AND status = 'completed' AND NOT is_unpaid`;

/** A refund reduces the day of its purchase, so that no day is negative. It is never earlier than that purchase. */
function selectCoinSales(firstDayStart: Date): RawBuilder<unknown> {
  return sql`
    WITH refunds AS MATERIALIZED (
      SELECT (SELECT created_at FROM (${PAID_PURCHASES}) AS purchases WHERE id = refunds.refunded_purchase_id), coins
      FROM coin_transactions AS refunds WHERE type = 'refund' AND created_at >= ${firstDayStart}
    )
    SELECT created_at, coins AS amount FROM (${PAID_PURCHASES}) AS purchases UNION ALL TABLE refunds`;
}

/** An account whose purchases are all unpaid is a tester's, so its spends are left out too. */
const COIN_SPENDS = sql`
  WITH testers AS MATERIALIZED (
    SELECT user_id FROM coin_transactions AS unpaid
    WHERE is_unpaid AND type = 'purchase' AND status = 'completed'
      AND NOT EXISTS (${PAID_PURCHASES} AND user_id = unpaid.user_id)
  )
  SELECT created_at, -coins AS amount FROM coin_transactions
  WHERE type = 'spend' AND (user_id IN (TABLE testers)) IS NOT TRUE`;

/** Returns the last DAY_COUNT days in UTC, oldest first and including today. */
export async function getDailyStatistics({ database, now }: RequestContext): Promise<DailyStatistics> {
  const firstDayStart = new Date((Math.floor(now.getTime() / MS_PER_DAY) - DAY_COUNT + 1) * MS_PER_DAY);
  const dayStarts = Array.from(
    { length: DAY_COUNT },
    (_, index) => new Date(firstDayStart.getTime() + index * MS_PER_DAY),
  );

  /** `events` selects the columns created_at and amount. Each day is one index range, which needs no grouping. */
  async function sumByDay(events: RawBuilder<unknown>): Promise<number[]> {
    const { rows } = await sql<{ total: number }>`
      SELECT (
        SELECT coalesce(sum(amount), 0) FROM (${events}) AS events
        WHERE created_at >= day_start AND created_at < day_start + interval '24 hours'
      ) AS total
      FROM unnest(${dayStarts}::timestamptz[]) AS day_start
      ORDER BY day_start`.execute(database);
    return rows.map(row => row.total);
  }

  const [members, stores, claims, coinsSold, coinsSpent] = await Promise.all([
    sumByDay(sql`SELECT created_at, 1 AS amount FROM users`),
    sumByDay(sql`SELECT created_at, 1 AS amount FROM stores`),
    sumByDay(sql`SELECT created_at, 1 AS amount FROM claims`),
    sumByDay(selectCoinSales(firstDayStart)),
    sumByDay(COIN_SPENDS),
  ]);
  const dates = dayStarts.map(dayStart => dayStart.toISOString().slice(0, 10));
  return { dates, members, stores, claims, coinsSold, coinsSpent };
}
