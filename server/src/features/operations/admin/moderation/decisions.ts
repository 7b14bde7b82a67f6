import type { DatabaseTransaction } from '../../../../database/connection.ts';
import { createNotFoundError } from '../../../../http/apiError.ts';
import type { MemberContext } from '../../../../http/context.ts';
import { enqueueNotification } from '../../../../jobs/notificationEvents.ts';
import { changeRatings } from '../../../marketplace/ratings/ratingTotals.ts';
import { listMissingFields } from '../../../marketplace/stores/publishRequirements.ts';
import { lockStoreForAction } from '../../../marketplace/stores/storeRows.ts';
import { writeStoreColumns } from '../../../owner/storeManagement/storeWrites.ts';
import { recordAction } from '../auditLog.ts';
import { resolveTargetReports } from './reportQueue.ts';
import type { ModerationDecision } from './schemas.ts';

type TargetedDecision = ModerationDecision & { targetType: 'store' | 'rating'; targetId: string };

/** A repeated decision is not recorded again, and sends the author no second notification. */
function isInEffect(decision: ModerationDecision, target: { status: string; hiddenReason: string | null }): boolean {
  const isHidden = target.status === 'hidden';
  return decision.action === 'hide' ? isHidden && target.hiddenReason === decision.reason : !isHidden;
}

async function recordDecision(
  transaction: DatabaseTransaction,
  context: MemberContext,
  decision: TargetedDecision,
): Promise<void> {
  if (decision.action === 'hide') {
    await resolveTargetReports(transaction, context, decision.targetId);
  }
  await recordAction(transaction, context, decision);
  await enqueueNotification(transaction, { type: 'moderationDecided', ...decision });
}

export function moderateStore(context: MemberContext, storeId: string, decision: ModerationDecision): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const store = await lockStoreForAction(transaction, storeId, context.actor, 'moderate');
    if (isInEffect(decision, store)) {
      return;
    }

    const { statusBeforeHiding } = await transaction
      .selectFrom('stores')
      .select('statusBeforeHiding')
      .where('id', '=', storeId)
      .executeTakeFirstOrThrow();
    const ownerStatus = statusBeforeHiding ?? store.status;
    // The owner can edit a hidden store, so it may no longer have what publishing requires.
    const isPublishable = ownerStatus === 'published' && listMissingFields(store).length === 0;
    const restoredStatus = isPublishable ? 'published' : 'draft';
    await writeStoreColumns(
      transaction,
      context,
      store,
      decision.action === 'hide'
        ? { status: 'hidden', statusBeforeHiding: ownerStatus, hiddenReason: decision.reason }
        : { status: restoredStatus, statusBeforeHiding: null, hiddenReason: null },
    );
    await recordDecision(transaction, context, { ...decision, targetType: 'store', targetId: storeId });
  });
}

export function moderateRating(context: MemberContext, ratingId: string, decision: ModerationDecision): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const ratingQuery = transaction.selectFrom('ratings').where('id', '=', ratingId);
    const createError = (): Error => createNotFoundError('Rating', ratingId);
    const { storeId, targetId } = await ratingQuery
      .select(['storeId', 'targetId'])
      .executeTakeFirstOrThrow(createError);

    await changeRatings(transaction, { targetType: storeId ? 'store' : 'item', targetId }, async () => {
      // The status is read under the lock that changeRatings holds, so that concurrent decisions see each other.
      const rating = await ratingQuery.select(['status', 'hiddenReason']).executeTakeFirstOrThrow(createError);
      if (isInEffect(decision, rating)) {
        return;
      }

      await transaction
        .updateTable('ratings')
        .set({ status: decision.action === 'hide' ? 'hidden' : 'visible', hiddenReason: decision.reason })
        .where('id', '=', ratingId)
        .execute();
      await recordDecision(transaction, context, { ...decision, targetType: 'rating', targetId: ratingId });
    });
  });
}
