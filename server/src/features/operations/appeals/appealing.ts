import { ApiError, createNotFoundError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, type NewestFirstQuery, type Page } from '../../../http/pagination.ts';
import { findTargetContent, type ModerationTarget } from '../../platform/moderation/targets.ts';
import type { Appeal, AppealInput } from './schemas.ts';

export function getAppealTarget({ subjectType, subjectId }: Omit<AppealInput, 'message'>): ModerationTarget {
  return { targetType: subjectType === 'account' ? 'member' : subjectType, targetId: subjectId };
}

/** A member has one open appeal for each subject, which a repeated request replaces. */
export async function submitAppeal({ database, user, now }: MemberContext, input: AppealInput): Promise<void> {
  const { subjectType, subjectId, message } = input;
  const subject = await findTargetContent(database, getAppealTarget(input));
  if (subject?.authorId !== user.id) {
    throw createNotFoundError(`The ${subjectType}`, subjectId);
  }
  if (subject.hiddenReason === null) {
    throw new ApiError('nothing_to_appeal', `No decision is in effect on ${subjectType} ${subjectId}`);
  }

  const columns = {
    message,
    subjectTitle: subject.title ?? '',
    subjectText: subject.text,
    decisionReason: subject.hiddenReason,
  };
  await database
    .insertInto('appeals')
    .values({ ...columns, userId: user.id, subjectType, subjectId, createdAt: now })
    .onConflict(conflict =>
      conflict.columns(['userId', 'subjectType', 'subjectId']).where('answer', 'is', null).doUpdateSet(columns),
    )
    .execute();
}

export function listOwnAppeals({ database, user }: MemberContext, pageQuery: NewestFirstQuery): Promise<Page<Appeal>> {
  const query = database.selectFrom('appeals').selectAll().where('userId', '=', user.id);
  return fetchNewestFirstPage(query, 'appeals', pageQuery);
}
