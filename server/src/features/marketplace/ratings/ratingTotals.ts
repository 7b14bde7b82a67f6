import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import { MAX_STARS, type RatingTarget } from './schemas.ts';

const STAR_COUNTS = Array.from(
  { length: MAX_STARS },
  (_, index) => sql`count(*) FILTER (WHERE stars = ${sql.lit(index + 1)})`,
);

interface TargetRows {
  tableName: 'stores' | 'items';
  ids: string[];
}

export function toRatingTarget({ itemId, targetId }: { itemId: string | null; targetId: string }): RatingTarget {
  return { targetType: itemId ? 'item' : 'store', targetId };
}

/** Stores come before items, which is the order in which a cascading delete locks them. */
function groupByTable(targets: RatingTarget[]): TargetRows[] {
  const listIds = (targetType: RatingTarget['targetType']): string[] =>
    targets.filter(target => target.targetType === targetType).map(target => target.targetId);
  const groups: TargetRows[] = [
    { tableName: 'stores', ids: listIds('store') },
    { tableName: 'items', ids: listIds('item') },
  ];
  return groups.filter(({ ids }) => ids.length > 0);
}

async function lockTargets(transaction: DatabaseTransaction, { tableName, ids }: TargetRows): Promise<void> {
  await transaction.selectFrom(tableName).select('id').where('id', 'in', ids).orderBy('id').forNoKeyUpdate().execute();
}

async function recomputeTotals(transaction: DatabaseTransaction, { tableName, ids }: TargetRows): Promise<void> {
  await sql`
    UPDATE ${sql.table(tableName)} AS target
    SET (rating_avg, rating_count, star_counts) = (
      SELECT coalesce(avg(stars::double precision), 0), count(*), ARRAY[${sql.join(STAR_COUNTS)}]
      FROM ratings WHERE ratings.target_id = target.id AND ratings.status = 'visible'
    )
    WHERE target.id = ANY(${ids})`.execute(transaction);
}

/**
 * Locks the targets, runs `writeRatings`, and recomputes each target's average, count and histogram.
 * Every write that adds, deletes, hides, restores or changes the stars of a rating goes through it.
 * A transaction that changes several targets passes them in one call, so that two cannot deadlock.
 */
export async function changeRatings<Result>(
  transaction: DatabaseTransaction,
  targets: RatingTarget | RatingTarget[],
  writeRatings: () => Promise<Result>,
): Promise<Result> {
  const groups = groupByTable([targets].flat());
  // A target is locked before its ratings, as it is by a cascading delete.
  for (const targetRows of groups) {
    await lockTargets(transaction, targetRows);
  }
  const result = await writeRatings();

  for (const targetRows of groups) {
    await recomputeTotals(transaction, targetRows);
  }
  return result;
}
