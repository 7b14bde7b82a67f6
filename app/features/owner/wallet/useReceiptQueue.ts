import { noop, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { i18n } from '../../../i18n/i18n';
import { type ApiClient, useApi } from '../../../services/api/apiClient';
import { hasErrorCode } from '../../../services/api/apiError';
import { invalidateEntity } from '../../../services/api/invalidation';
import type { Billing } from '../../../services/device/billing/billing';
import { useServices } from '../../../services/services';
import { useAppStore } from '../../../state/hooks';
import { showErrorToast, showToast } from '../../../ui/toast';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import { listReceipts, type QueuedReceipt, removeReceipt, saveReceipt } from './receiptStorage';

const QUEUE_QUERY_KEY = ['hasQueuedReceipts'];

/** Each flush waits for the previous one, so that two triggers never send the same receipt together. */
let latestFlush = Promise.resolve();

/**
 * Finishing a purchase cannot be undone. `receipt_invalid` alone is not final, because a misconfigured server gives it
 * for a genuine payment.
 */
function isFinalRefusal(error: unknown, { isRefunded = false }: QueuedReceipt): boolean {
  return hasErrorCode(error, 'receipt_buyer_deleted') || (isRefunded && hasErrorCode(error, 'receipt_invalid'));
}

/** Resolves to whether the receipt has left the queue, which only a credit, a final refusal and `receipt_invalid` cause. */
async function sendReceipt(api: ApiClient, billing: Billing, queuedReceipt: QueuedReceipt): Promise<boolean> {
  const { receipt, orderId, transactionId } = queuedReceipt;
  // The store reports a purchase again if finishing it fails.
  const finishPurchase = (): Promise<void> => billing.finishPurchase(transactionId).catch(noop);

  try {
    const { status, coins } = await api.post('/wallet/purchases', {
      body: { platform: billing.platform, receipt, orderId },
    });
    if (status !== 'completed') {
      return false;
    }
    await finishPurchase();
    showToast(i18n.t('wallet.credited', { coins: i18n.t('wallet.coinCount', { count: coins }) }));
  } catch (error) {
    if (isFinalRefusal(error, queuedReceipt)) {
      await finishPurchase();
    } else if (!hasErrorCode(error, 'receipt_invalid')) {
      return false;
    }
    // The store reports an unfinished purchase at every launch, without an order, and the user is told only once.
    if (orderId) {
      showErrorToast(error);
    }
  }
  await removeReceipt(queuedReceipt);
  return true;
}

/**
 * Returns the function that queues the store's unfinished purchases and sends the receipts.
 * It never rejects: whatever fails stays in the queue or in the store for the next flush.
 */
export function useFlushReceiptQueue(): () => Promise<void> {
  const api = useApi();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const { billing } = useServices();

  return useCallback(() => {
    async function flushQueue(): Promise<void> {
      const buyer = store.getState().currentUser;
      if (!billing || !buyer?.emailVerified) {
        return;
      }

      const unfinishedPurchases = await billing.listUnfinishedPurchases().catch(() => []);
      await Promise.allSettled(unfinishedPurchases.filter(({ buyerId }) => buyerId !== null).map(saveReceipt));

      // Only the server knows whether another buyer still exists, and whose purchase is one without `buyerId`.
      const otherPurchases = unfinishedPurchases.filter(({ buyerId }) => buyerId !== buyer.id);

      for (const queuedReceipt of [...(await listReceipts(buyer.id)), ...otherPurchases]) {
        const isBuyerSignedIn = store.getState().currentUser?.id === buyer.id;
        if (isBuyerSignedIn && (await sendReceipt(api, billing, queuedReceipt))) {
          invalidateEntity(queryClient, 'wallet');
        }
      }
      await queryClient.invalidateQueries({ queryKey: QUEUE_QUERY_KEY });
    }

    latestFlush = latestFlush.then(flushQueue).catch(noop);
    return latestFlush;
  }, [api, billing, queryClient, store]);
}

export function useHasQueuedReceipts(): boolean {
  const buyerId = useCurrentUser()?.id;
  const { data: hasQueuedReceipts = false } = useQuery({
    queryKey: [...QUEUE_QUERY_KEY, buyerId],
    queryFn: buyerId ? async () => (await listReceipts(buyerId)).length > 0 : skipToken,
  });

  return hasQueuedReceipts;
}
