import type { StoreRequestKind } from '../../../../database/tables.js';
import { ApiError, createNotFoundError } from '../../../../http/apiError.ts';
import type { MemberContext } from '../../../../http/context.ts';
import { approveDuplicateReview, grantOwnership, rejectRequest } from '../../../owner/storeRequests/requestOutcomes.ts';
import { recordAction } from '../auditLog.ts';
import { lockUnmergedStore } from '../stores/storeDecisions.ts';

type RequestDecision = { action: 'approve' } | { action: 'reject'; reason: string };

/** A repeated decision succeeds and changes nothing. The opposite one is refused. */
export function decideRequest(
  context: MemberContext,
  requestKey: { id: string; kind: StoreRequestKind },
  decision: RequestDecision,
): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const requestQuery = transaction.selectFrom('storeRequests').where(eb => eb.and(requestKey));
    const createError = (): Error => createNotFoundError('StoreRequest', requestKey.id);
    const { storeId } = await requestQuery.select('storeId').executeTakeFirstOrThrow(createError);
    const store = await lockUnmergedStore(transaction, context, storeId);
    // The status is read under the store's lock, so that concurrent decisions see each other.
    const request = await requestQuery.selectAll().executeTakeFirstOrThrow(createError);
    if (request.status === (decision.action === 'approve' ? 'approved' : 'rejected')) {
      return;
    }
    if (request.status !== 'open') {
      throw new ApiError('request_decided', `StoreRequest ${request.id} has the status ${request.status}`);
    }

    if (decision.action === 'reject') {
      await rejectRequest(transaction, request, decision.reason);
    } else if (request.kind === 'ownership') {
      await grantOwnership(transaction, context, store, request.userId);
    } else {
      await approveDuplicateReview(transaction, context, store, request);
    }
    const targetType = request.kind === 'ownership' ? 'ownership_request' : 'duplicate_review';
    await recordAction(transaction, context, { ...decision, targetType, targetId: storeId });
  });
}
