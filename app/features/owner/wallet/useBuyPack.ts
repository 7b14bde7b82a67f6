import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../../services/api/apiClient';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import type { Billing } from '../../../services/device/billing/billing';
import { showToast } from '../../../ui/toast';
import { saveReceipt } from './receiptStorage';
import { queueCancellation, useFlushCancellations } from './useCancellationQueue';
import type { PricedPack } from './useCoinPacks';
import { useFlushReceiptQueue } from './useReceiptQueue';

type UnpaidOutcome = 'cancelled' | 'declined' | 'unavailable' | 'otherBuyer';

export function useBuyPack(billing: Billing, buyerId: string): UseMutationResult<void, Error, PricedPack> {
  const { t } = useTranslation();
  const api = useApi();
  const flushQueue = useFlushReceiptQueue();
  const flushCancellations = useFlushCancellations();
  const invalidateQueries = useInvalidateQueries('wallet');

  async function cancelOrder(orderId: string, outcome: UnpaidOutcome): Promise<void> {
    showToast(t(`wallet.outcomes.${outcome}`), 'error');
    await queueCancellation(buyerId, { orderId, reason: outcome === 'cancelled' ? 'cancelled' : 'declined' });
    await flushCancellations(buyerId);
  }

  /** The server credits such a purchase only if it follows the order, and the store may have returned an earlier one. */
  async function sendPurchaseWithoutBuyer(transactionId: string): Promise<void> {
    await flushQueue();
    const unfinishedPurchases = await billing.listUnfinishedPurchases();
    if (unfinishedPurchases.some(purchase => purchase.transactionId === transactionId)) {
      showToast(t('wallet.outcomes.interrupted'), 'error');
    }
  }

  async function payForOrder(orderId: string, { packId }: PricedPack): Promise<void> {
    const result = await billing.purchasePack(packId, buyerId);

    if (result.status === 'pending') {
      showToast(t('wallet.outcomes.pending'), 'pending');
    } else if (result.status !== 'paid') {
      await cancelOrder(orderId, result.status);
    } else if (result.buyerId === null && result.isRefunded) {
      await cancelOrder(orderId, 'unavailable');
      await flushQueue();
    } else if (result.buyerId === null) {
      await sendPurchaseWithoutBuyer(result.transactionId);
    } else if (result.buyerId !== buyerId) {
      await cancelOrder(orderId, 'otherBuyer');
      await flushQueue();
    } else {
      const { transactionId, receipt, isRefunded } = result;
      await saveReceipt({ transactionId, receipt, isRefunded, buyerId, orderId });
      await flushQueue();
    }
  }

  async function buyPack(pack: PricedPack): Promise<void> {
    const { packId, amount, currency } = pack;
    // The order comes first, so that nobody pays while the server is unreachable or would refuse the receipt.
    const order = await api.post('/wallet/orders', {
      body: { packId, platform: billing.platform, price: { amount, currency } },
    });
    // The user may have paid, so the order stays pending until the store reports the purchase as unfinished.
    await payForOrder(order.id, pack).catch(() => showToast(t('wallet.outcomes.interrupted'), 'error'));
  }

  return useMutation({
    mutationFn: buyPack,
    onSettled: () => {
      invalidateQueries();
    },
  });
}
