import { type Updateable, sql } from 'kysely';

import type { Reports } from '../../../database/tables.js';
import { createFieldError, createNotFoundError } from '../../../http/apiError.ts';
import type { RequestContext } from '../../../http/context.ts';
import { createEntityOnce, VISITOR_SCOPE_ID } from '../../../http/idempotency.ts';
import { consumeRateLimit, type RateLimit } from '../../../http/rateLimits.ts';
import { getOffer } from '../../marketplace/offers/offerQueries.ts';
import { getVisibleListing } from '../../marketplace/ratings/ratedListings.ts';
import { getRating } from '../../marketplace/ratings/ratingQueries.ts';
import { readEvidence } from '../../platform/moderation/reportEvidence.ts';
import type { ReportInput } from './schemas.ts';

const VISITOR_REPORT_LIMIT: RateLimit = { name: 'visitorReports', maxCount: 20, windowSeconds: 60 * 60 };

/** What article 16 of the Digital Services Act requires of a notice of illegal content. */
const NOTICE_FIELDS = ['note', 'notifierName', 'notifierEmail', 'isInGoodFaith'] as const;

/** As in reports_open_per_reporter_index. */
const OPEN_REPORT_KEY = sql`target_id, target_type, reporter_id, md5(coalesce(target_title, '') || coalesce(target_text, ''))`;

/** A banner or a member only has to exist, which readEvidence checks. */
async function assertTargetVisible(context: RequestContext, { targetType, targetId }: ReportInput): Promise<void> {
  if (targetType === 'rating' || targetType === 'reply') {
    const { reply } = await getRating(context, targetId);
    if (targetType === 'reply' && !reply) {
      throw createNotFoundError('The reply to rating', targetId);
    }
  } else if (targetType === 'offer') {
    await getOffer(context, targetId);
  } else if (targetType === 'store' || targetType === 'item') {
    await getVisibleListing(context.database, { targetType, targetId }, context.actor);
  }
}

function getNotifierColumns(input: ReportInput): Pick<Updateable<Reports>, 'notifierName' | 'notifierEmail'> {
  if (input.reason !== 'illegal') {
    return { notifierName: null, notifierEmail: null };
  }

  const missingField = NOTICE_FIELDS.find(field => !input[field]);
  if (missingField) {
    throw createFieldError(missingField, 'required', `${missingField} is required when reason is illegal`);
  }
  return { notifierName: input.notifierName, notifierEmail: input.notifierEmail };
}

/** A member has one open report for each text. A repeated report replaces its reason, and its note unless empty. */
async function insertReport(context: RequestContext, id: string, input: ReportInput): Promise<void> {
  const { database, user, now } = context;
  const columns = { reason: input.reason, note: input.note || undefined, ...getNotifierColumns(input) };

  await assertTargetVisible(context, input);
  await database
    .insertInto('reports')
    .values({ ...(await readEvidence(database, input)), ...columns, id, reporterId: user?.id, createdAt: now })
    .onConflict(conflict => conflict.expression(OPEN_REPORT_KEY).where('resolvedAt', 'is', null).doUpdateSet(columns))
    .execute();
}

async function updateOpenReport({ database }: RequestContext, id: string, input: ReportInput): Promise<void> {
  await database
    .updateTable('reports')
    .set({ reason: input.reason, note: input.note, ...getNotifierColumns(input) })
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
