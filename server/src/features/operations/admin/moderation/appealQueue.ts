import { sql } from 'kysely';

import type { ReportTargetType } from '../../../../database/tables.js';
import { createNotFoundError } from '../../../../http/apiError.ts';
import type { MemberContext, RequestContext } from '../../../../http/context.ts';
import { fetchNewestFirstPage, mapPage, type Page } from '../../../../http/pagination.ts';
import { enqueueNotification } from '../../../../jobs/notificationEvents.ts';
import { deleteHiddenListing } from '../../../owner/storeManagement/hiddenListings.ts';
import { buildPhotoUrls } from '../../../platform/media/mediaUrls.ts';
import { findTargetContent, selectTargetContent } from '../../../platform/moderation/targets.ts';
import { getAppealTarget } from '../../appeals/appealing.ts';
import type { Appeal } from '../../appeals/schemas.ts';
import { recordAction } from '../auditLog.ts';
import { restoreMember } from '../members/suspension.ts';
import { moderateContent } from './decisions.ts';
import type { AdminAppeal, AdminAppealQuery } from './schemas.ts';

const STATUSES = { approve: 'approved', reject: 'rejected' } as const;

export async function listAppeals(
  { database, baseUrl }: RequestContext,
  { status, ...pageQuery }: AdminAppealQuery,
): Promise<Page<AdminAppeal>> {
  // 'account' is no target type, and selects no content.
  const subjectType = sql.ref<ReportTargetType>('appeals.subjectType');
  const query = database
    .selectFrom('appeals')
    .innerJoin('users', 'users.id', 'appeals.userId')
    .leftJoinLateral(
      eb => selectTargetContent(subjectType, eb.ref('appeals.subjectId')).as('content'),
      join => join.onTrue(),
    )
    .selectAll('appeals')
    .select(['displayName as senderName', 'email as senderEmail', 'content.photoIds'])
    .where('appeals.status', status === 'open' ? '=' : '<>', 'open');
  return mapPage(await fetchNewestFirstPage(query, 'appeals', pageQuery), row => ({
    ...row,
    subjectPhotos: buildPhotoUrls(baseUrl, row.photoIds ?? []).photos,
  }));
}

/** A subject that was deleted since the appeal has nothing to restore. */
async function restoreSubject(context: MemberContext, appeal: Appeal): Promise<void> {
  const { subjectType, subjectId } = appeal;
  if (subjectType === 'account') {
    await restoreMember(context, subjectId);
  } else if (await findTargetContent(context.database, getAppealTarget(appeal))) {
    await moderateContent(
      context,
      { targetType: subjectType, targetId: subjectId },
      { action: 'restore', reason: null },
    );
  }
}

/** An appeal that another administrator has already answered keeps that answer. */
export function answerAppeal(
  context: MemberContext,
  appealId: string,
  action: 'approve' | 'reject',
  answer: string,
): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const appeal = await transaction
      .selectFrom('appeals')
      .selectAll()
      .where('id', '=', appealId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('Appeal', appealId));
    if (appeal.status !== 'open') {
      return;
    }

    if (action === 'approve') {
      await restoreSubject({ ...context, database: transaction }, appeal);
    }
    if (action === 'approve' && appeal.subjectType === 'store') {
      // The owner may have deleted the store, and can now publish it again.
      await deleteHiddenListing(transaction, appeal.subjectId);
    }
    await transaction
      .updateTable('appeals')
      .set({ status: STATUSES[action], answer })
      .where('id', '=', appealId)
      .execute();
    await recordAction(transaction, context, {
      action,
      targetType: 'appeal',
      targetId: appealId,
      targetTitle: appeal.subjectTitle,
      authorId: appeal.userId,
      reason: answer,
    });
    await enqueueNotification(transaction, { type: 'appealAnswered', appealId });
  });
}
