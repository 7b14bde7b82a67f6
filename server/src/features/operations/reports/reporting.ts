import { createNotFoundError } from '../../../http/apiError.ts';
import type { RequestContext } from '../../../http/context.ts';
import { createEntityOnce, VISITOR_SCOPE_ID } from '../../../http/idempotency.ts';
import { consumeRateLimit, type RateLimit } from '../../../http/rateLimits.ts';
import { getVisibleListing } from '../../marketplace/ratings/ratedListings.ts';
import { getRating } from '../../marketplace/ratings/ratingQueries.ts';
import type { ReportInput } from './schemas.ts';

const VISITOR_REPORT_LIMIT: RateLimit = { name: 'visitorReports', maxCount: 20, windowSeconds: 60 * 60 };

const TARGET_COLUMNS = { store: 'storeId', item: 'itemId', rating: 'ratingId', banner: 'bannerId' } as const;

async function assertTargetVisible(context: RequestContext, { targetType, targetId }: ReportInput): Promise<void> {
  if (targetType === 'rating') {
    await getRating(context, targetId);
  } else if (targetType === 'banner') {
    await context.database
      .selectFrom('banners')
      .select('id')
      .where('id', '=', targetId)
      .executeTakeFirstOrThrow(() => createNotFoundError('Banner', targetId));
  } else {
    await getVisibleListing(context.database, { targetType, targetId }, context.actor);
  }
}

/** A member has one open report for each target. A repeated report replaces its reason, and its note unless empty. */
async function insertReport(context: RequestContext, id: string, input: ReportInput): Promise<void> {
  const { database, user, now } = context;
  const { targetType, targetId, reason, note } = input;

  await assertTargetVisible(context, input);
  await database
    .insertInto('reports')
    .values({
      id,
      targetType,
      [TARGET_COLUMNS[targetType]]: targetId,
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
}

async function updateOpenReport(
  { database }: RequestContext,
  id: string,
  { reason, note }: ReportInput,
): Promise<void> {
  await database
    .updateTable('reports')
    .set({ reason, note })
    .where('id', '=', id)
    .where('resolvedAt', 'is', null)
    .execute();
}

export async function submitReport(
  context: RequestContext,
  input: ReportInput,
  idempotencyKey: string | undefined,
): Promise<void> {
  const { user, clientIp } = context;
  if (!user) {
    await consumeRateLimit(context, VISITOR_REPORT_LIMIT, clientIp);
  }

  await createEntityOnce(context, {
    tableName: 'reports',
    scopeId: `${user?.id ?? VISITOR_SCOPE_ID} ${input.targetId}`,
    idempotencyKey,
    createEntity: (transactionContext, id) => insertReport(transactionContext, id, input),
    updateEntity: (transactionContext, id) => updateOpenReport(transactionContext, id, input),
  });
}
