import type { ExpressionOrFactory, SqlBool } from 'kysely';

import type { DatabaseTransaction } from '../../../../database/connection.ts';
import type { DB, ReportResolution } from '../../../../database/tables.js';
import { createNotFoundError } from '../../../../http/apiError.ts';
import type { MemberContext, RequestContext } from '../../../../http/context.ts';
import { fetchNewestFirstPage, mapPage, type Page } from '../../../../http/pagination.ts';
import { enqueueJob } from '../../../../jobs/job.ts';
import { enqueueNotification } from '../../../../jobs/notificationEvents.ts';
import { buildPhotoUrls, buildThumbnailUrl } from '../../../platform/media/mediaUrls.ts';
import { buildEditingManagerCondition, EDITING_MANAGERS } from '../../../platform/moderation/managerEdits.ts';
import { eraseDecidedEvidence } from '../../../platform/moderation/reportEvidence.ts';
import { type ModerationTarget, selectTargetContent } from '../../../platform/moderation/targets.ts';
import { noticeMailJob } from '../../reports/noticeMailJob.ts';
import { recordAction } from '../auditLog.ts';
import type { AdminReport, AdminReportQuery } from './schemas.ts';

const RESOLUTIONS = { resolve: 'actioned', dismiss: 'dismissed' } as const;

export async function listReports(
  { database, baseUrl }: RequestContext,
  { status, authorId, reporterId, ...pageQuery }: AdminReportQuery,
): Promise<Page<AdminReport>> {
  let query = database
    .selectFrom('reports')
    .leftJoin('users as reporters', 'reporters.id', 'reports.reporterId')
    .leftJoin('users as authors', 'authors.id', 'reports.authorId')
    .leftJoin('stores', 'stores.id', 'reports.storeId')
    .leftJoin('ratings', 'ratings.id', 'reports.targetId')
    .leftJoinLateral(
      eb => selectTargetContent(eb.ref('reports.targetType'), eb.ref('reports.targetId')).as('content'),
      join => join.onTrue(),
    )
    .selectAll('reports')
    .select(['reporters.displayName as reporterName', 'authors.email as authorEmail', 'stores.name as storeName'])
    .select(['ratings.replyText', 'ratings.text as reviewText', 'content.imageId', 'content.hiddenReason'])
    .select(['content.title as currentTitle', 'content.text as currentText', 'content.photoIds'])
    .select(EDITING_MANAGERS.as('editingManagers'));
  if (status !== 'all') {
    query = query.where('reports.resolvedAt', status === 'open' ? 'is' : 'is not', null);
  }
  if (authorId) {
    query = query.where(eb => eb('reports.authorId', '=', authorId).or(buildEditingManagerCondition(authorId)));
  }
  if (reporterId) {
    query = query.where('reports.reporterId', '=', reporterId);
  }

  return mapPage(await fetchNewestFirstPage(query, 'reports', pageQuery), row => ({
    ...row,
    target: {
      ...row,
      title: row.targetTitle,
      text: row.targetText,
      stars: row.targetStars,
      replyText: row.targetType === 'rating' ? row.replyText : null,
      reviewText: row.targetType === 'reply' ? row.reviewText : null,
      thumbnailUrl: row.imageId && buildThumbnailUrl(baseUrl, row.imageId),
      photos: buildPhotoUrls(baseUrl, row.photoIds ?? []).photos,
      isHidden: row.hiddenReason !== null,
      isDeleted: row.currentTitle === null && row.currentText === null,
    },
  }));
}

/** Closes the open reports that meet `condition`, tells their reporters, and returns their number. */
async function decideReports(
  transaction: DatabaseTransaction,
  { user, now }: MemberContext,
  resolution: ReportResolution,
  condition: ExpressionOrFactory<DB, 'reports', SqlBool>,
): Promise<number> {
  const reports = await transaction
    .updateTable('reports')
    .set({ resolution, resolvedBy: user.id, resolvedAt: now })
    .where(condition)
    .where('resolvedAt', 'is', null)
    .returning(['id', 'reporterId', 'notifierEmail'])
    .execute();

  for (const { id: reportId, reporterId, notifierEmail } of reports) {
    if (reporterId) {
      await enqueueNotification(transaction, { type: 'reportDecided', reportId });
    }
    if (notifierEmail) {
      await enqueueJob(transaction, noticeMailJob, { reportId });
    }
  }
  const reportIds = reports.map(report => report.id);
  await eraseDecidedEvidence(transaction, reportIds);
  return reports.length;
}

/** A report that another administrator has already closed keeps that resolution. */
export function closeReport(context: MemberContext, reportId: string, action: 'resolve' | 'dismiss'): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    await transaction
      .selectFrom('reports')
      .select('id')
      .where('id', '=', reportId)
      .executeTakeFirstOrThrow(() => createNotFoundError('Report', reportId));

    const closedCount = await decideReports(transaction, context, RESOLUTIONS[action], eb => eb('id', '=', reportId));
    if (closedCount > 0) {
      await recordAction(transaction, context, { action, targetType: 'report', targetId: reportId });
    }
  });
}

/** Resolves the open reports of a target and, if it is a store, those of its items and offers. */
export async function resolveTargetReports(
  transaction: DatabaseTransaction,
  context: MemberContext,
  { targetType, targetId }: ModerationTarget,
): Promise<void> {
  await decideReports(transaction, context, 'actioned', eb =>
    targetType === 'store'
      ? eb('storeId', '=', targetId).and('targetType', 'in', ['store', 'item', 'offer'])
      : eb.and({ targetType, targetId }),
  );
}
