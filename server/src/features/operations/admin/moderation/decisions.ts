import { runInTransaction } from '../../../../database/transactions.ts';
import type { MemberContext } from '../../../../http/context.ts';
import { enqueueNotification } from '../../../../jobs/notificationEvents.ts';
import { getTargetContent } from '../../../platform/moderation/targets.ts';
import { assertMemberNotSuspended } from '../../../platform/users/suspension.ts';
import { recordAction } from '../auditLog.ts';
import { resolveTargetReports } from './reportQueue.ts';
import type { ModerationDecision } from './schemas.ts';
import { type HideableType, VISIBILITY_WRITERS } from './visibilityWrites.ts';

/** A repeated decision is not recorded again, and sends the author no second notification. */
export function moderateContent(
  context: MemberContext,
  target: { targetType: HideableType; targetId: string },
  decision: ModerationDecision,
): Promise<void> {
  const { targetType, targetId } = target;

  return runInTransaction(context.database, async transaction => {
    const content = await getTargetContent(transaction, target);
    if (decision.action === 'restore') {
      await assertMemberNotSuspended(transaction, content.authorId);
    }
    const hasChanged = await VISIBILITY_WRITERS[targetType]({ ...decision, transaction, context, targetId });
    if (!hasChanged) {
      return;
    }

    const firstReport = await transaction
      .selectFrom('reports')
      .select(['targetTitle as title', 'targetText as text', 'authorId'])
      .where(eb => eb.and({ targetType, targetId, isAuthorDeleted: false }))
      .where('resolvedAt', 'is', null)
      .orderBy('createdAt')
      .executeTakeFirst();
    const { title, text, authorId } = firstReport ?? content;
    const targetTitle = targetType === 'rating' || targetType === 'reply' ? text : title;
    const targetDescription = targetType === 'item' ? text : null;

    if (decision.action === 'hide') {
      await resolveTargetReports(transaction, context, target);
    }
    await recordAction(transaction, context, { ...target, ...decision, targetTitle, targetDescription, authorId });
    await enqueueNotification(transaction, { type: 'moderationDecided', ...target, ...decision });
  });
}
