import type { DatabaseTransaction } from '../../../database/connection.ts';
import { MAX_STARS, type RatingTarget } from './schemas.ts';

const TARGET_TABLES = { store: 'stores', item: 'items' } as const;

interface RatingTotals {
  ratingAvg: number;
  ratingCount: number;
  starCounts: number[];
}

async function computeTotals(transaction: DatabaseTransaction, targetId: string): Promise<RatingTotals> {
  const groups = await transaction
    .selectFrom('ratings')
    .select(eb => ['stars', eb.fn.countAll<number>().as('count')])
    .where('targetId', '=', targetId)
    .where('status', '=', 'visible')
    .groupBy('stars')
    .execute();

  const ratingCount = groups.reduce((sum, { count }) => sum + count, 0);
  const starSum = groups.reduce((sum, { stars, count }) => sum + stars * count, 0);
  const countsByStars = new Map(groups.map(({ stars, count }) => [stars, count]));
  return {
    ratingAvg: ratingCount === 0 ? 0 : starSum / ratingCount,
    ratingCount,
    starCounts: Array.from({ length: MAX_STARS }, (_, index) => countsByStars.get(index + 1) ?? 0),
  };
}

/**
 * Locks the target, runs `writeRatings`, and recomputes the target's average, count and histogram.
 * Every write that adds, deletes, hides, restores or changes the stars of a rating goes through it.
 * A transaction that changes several targets calls it in ascending `targetId` order, so that two cannot deadlock.
 */
export async function changeRatings<Result>(
  transaction: DatabaseTransaction,
  { targetType, targetId }: RatingTarget,
  writeRatings: () => Promise<Result>,
): Promise<Result> {
  const tableName = TARGET_TABLES[targetType];
  // The target is locked before its ratings, which is the order in which a cascading delete locks them.
  await transaction.selectFrom(tableName).select('id').where('id', '=', targetId).forNoKeyUpdate().execute();
  const result = await writeRatings();

  const totals = await computeTotals(transaction, targetId);
  await transaction.updateTable(tableName).set(totals).where('id', '=', targetId).execute();
  return result;
}
