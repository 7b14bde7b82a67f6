import type { DatabaseTransaction } from '../../../database/connection.ts';
import { createNotFoundError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { enqueueNotification } from '../../notifications/events.ts';
import { changeRatings } from '../../ratings/ratingTotals.ts';
import { listMissingFields } from '../../stores/publishRequirements.ts';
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
    const store = await transaction
      .selectFrom('stores')
      .select(['status', 'statusBeforeHiding', 'hiddenReason', 'category', 'lat', 'photoIds'])
      .where('id', '=', storeId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('Store', storeId));
    if (isInEffect(decision, store)) {
      return;
    }

    const ownerStatus = store.statusBeforeHiding ?? store.status;
    // The owner can edit a hidden store, so it may no longer have what publishing requires.
    const isPublishable = ownerStatus === 'published' && listMissingFields(store).length === 0;
    const restoredStatus = isPublishable ? 'published' : 'draft';
    await transaction
      .updateTable('stores')
      .set(
        decision.action === 'hide'
          ? { status: 'hidden', statusBeforeHiding: ownerStatus, hiddenReason: decision.reason }
          : { status: restoredStatus, statusBeforeHiding: null, hiddenReason: null },
      )
      .where('id', '=', storeId)
      .execute();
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
