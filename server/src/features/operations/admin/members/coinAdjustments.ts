import { runInTransaction } from '../../../../database/transactions.ts';
import { ApiError } from '../../../../http/apiError.ts';
import type { MemberContext } from '../../../../http/context.ts';
import { createEntityOnce } from '../../../../http/idempotency.ts';
import { enqueueNotification } from '../../../../jobs/notificationEvents.ts';
import { getTransaction } from '../../../owner/wallet/history.ts';
import { recordAdjustment } from '../../../owner/wallet/ledger.ts';
import type { CoinTransaction } from '../../../owner/wallet/schemas.ts';
import { recordAction } from '../auditLog.ts';
import { lockMember } from './memberQueries.ts';
import type { AdjustmentInput } from './schemas.ts';

function applyAdjustment(
  context: MemberContext,
  adjustment: AdjustmentInput & { id: string; userId: string },
): Promise<void> {
  const { userId, coins, reason } = adjustment;
  return runInTransaction(context.database, async transaction => {
    await lockMember(transaction, userId);
    await recordAdjustment(transaction, { ...adjustment, createdAt: context.now });
    await recordAction(transaction, context, {
      action: 'adjust_coins',
      targetType: 'member',
      targetId: userId,
      coins,
      reason,
    });
    await enqueueNotification(transaction, { type: 'accountNoticeIssued', kind: 'coins_adjusted', userId, reason });
  });
}

export function adjustCoins(
  context: MemberContext,
  userId: string,
  input: AdjustmentInput,
  idempotencyKey: string | undefined,
): Promise<CoinTransaction> {
  return createEntityOnce(context, {
    tableName: 'coinTransactions',
    scopeId: userId,
    idempotencyKey,
    async createEntity(transactionContext, id) {
      await applyAdjustment(transactionContext, { ...input, id, userId });
      return getTransaction(transactionContext.database, userId, id);
    },
    // A ledger entry never changes, so a retry can only return it.
    async updateEntity({ database }, id) {
      const adjustment = await getTransaction(database, userId, id);
      if (adjustment.coins !== input.coins) {
        throw new ApiError('idempotency_key_reused', `Idempotency-Key was used for ${adjustment.coins} coins`);
      }
      return adjustment;
    },
  });
}
