import { useEffect } from 'react';

import { subscribeToFlushTriggers } from '../../../services/api/connectivity';
import { useServices } from '../../../services/services';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import { useFlushReceiptQueue, useHasQueuedReceipts } from './useReceiptQueue';

const RETRY_INTERVAL_MS = 30_000;

/**
 * Flushes the receipt queue at launch, on sign-in, in the foreground, on reconnection, when the store reports a change,
 * and periodically until empty.
 */
export function useReceiptQueueSync(): void {
  const { billing } = useServices();
  const flushQueue = useFlushReceiptQueue();
  const hasQueuedReceipts = useHasQueuedReceipts();
  const user = useCurrentUser();
  const verifiedUserId = user?.emailVerified ? user.id : null;

  useEffect(() => {
    if (verifiedUserId === null) {
      return;
    }
    return subscribeToFlushTriggers(flushQueue);
  }, [flushQueue, verifiedUserId]);

  useEffect(() => billing?.onPurchaseUpdate(flushQueue), [billing, flushQueue]);

  useEffect(() => {
    if (!hasQueuedReceipts) {
      return;
    }
    const intervalId = setInterval(flushQueue, RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [flushQueue, hasQueuedReceipts]);
}
