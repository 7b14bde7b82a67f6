import type { DatabaseTransaction } from '../../database/connection.ts';
import { createNotFoundError } from '../../http/apiError.ts';
import type { RequestContext } from '../../http/context.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimits.ts';
import { getVisibleListing } from '../ratings/ratedListings.ts';
import { getRating } from '../ratings/ratingQueries.ts';
import type { ReportInput } from './schemas.ts';

const VISITOR_REPORT_LIMIT: RateLimit = { name: 'visitorReports', maxCount: 20, windowSeconds: 60 * 60 };

const TARGETS = {
  store: { tableName: 'stores', foreignKey: 'storeId' },
  item: { tableName: 'items', foreignKey: 'itemId' },
  rating: { tableName: 'ratings', foreignKey: 'ratingId' },
  banner: { tableName: 'banners', foreignKey: 'bannerId' },
} as const;

/** The lock makes a concurrent deletion of the target a 404 rather than a foreign key violation. */
async function lockVisibleTarget(
  transaction: DatabaseTransaction,
  context: RequestContext,
  { targetType, targetId }: ReportInput,
): Promise<void> {
  await transaction
    .selectFrom(TARGETS[targetType].tableName)
    .select('id')
    .where('id', '=', targetId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => createNotFoundError(`The ${targetType}`, targetId));

  if (targetType === 'rating') {
    await getRating({ ...context, database: transaction }, targetId);
  } else if (targetType !== 'banner') {
    await getVisibleListing(transaction, { targetType, targetId }, context.user?.id);
  }
}

/** A member has one open report for each target. A repeated report replaces its reason, and its note unless empty. */
export async function submitReport(context: RequestContext, input: ReportInput): Promise<void> {
  const { database, user, now, clientIp } = context;
  const { targetType, targetId, reason, note } = input;
  if (!user) {
    await consumeRateLimit(context, VISITOR_REPORT_LIMIT, clientIp);
  }

  await database.transaction().execute(async transaction => {
    await lockVisibleTarget(transaction, context, input);
    await transaction
      .insertInto('reports')
      .values({
        targetType,
        [TARGETS[targetType].foreignKey]: targetId,
        reporterId: user?.id,
        reason,
        note,
        createdAt: now,
      })
      .onConflict(conflict =>
        conflict
          .columns(['targetId', 'reporterId'])
          .where('resolvedAt', 'is', null)
          .doUpdateSet(note ? { reason, note } : { reason }),
      )
      .execute();
  });
}
