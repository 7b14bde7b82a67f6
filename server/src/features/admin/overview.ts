import { type Expression, sql } from 'kysely';

import type { RequestContext } from '../../http/context.ts';
import type { Overview } from './schemas.ts';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Bounds the work of each count, which a bulk import or a flood of reports would otherwise make a full scan. */
const COUNT_LIMIT = 10_000;

export async function getOverview({ database, now }: RequestContext): Promise<Overview> {
  async function countRows(rows: Expression<unknown>): Promise<number> {
    const { rowCount } = await database
      .selectNoFrom(sql<number>`(SELECT count(*) FROM ${rows} AS counted_rows)`.as('rowCount'))
      .executeTakeFirstOrThrow();
    return rowCount;
  }

  function countNewRows(tableName: 'stores' | 'users'): Promise<number> {
    const weekStart = new Date(now.getTime() - WEEK_MS);
    return countRows(
      database.selectFrom(tableName).select('createdAt').where('createdAt', '>', weekStart).limit(COUNT_LIMIT),
    );
  }

  const [openReportCount, newStoreCount, newMemberCount] = await Promise.all([
    countRows(database.selectFrom('reports').select('id').where('resolvedAt', 'is', null).limit(COUNT_LIMIT)),
    countNewRows('stores'),
    countNewRows('users'),
  ]);
  return { openReportCount, newStoreCount, newMemberCount, countLimit: COUNT_LIMIT };
}
