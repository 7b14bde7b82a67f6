import { useCallback, useEffect } from 'react';

import { useApi } from '../../../services/api/apiClient';
import { ignoreErrorCode } from '../../../services/api/apiError';
import { subscribeToFlushTriggers } from '../../../services/api/connectivity';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { useAppStore } from '../../../state/hooks';
import { listMemberValues, removeMemberValue, writeMemberValue } from '../../common/session/memberStorage';
import { useCurrentUser } from '../../common/session/useCurrentUser';

const NAME_PREFIX = 'cancellation.';

interface Cancellation {
  orderId: string;
  reason: 'cancelled' | 'declined';
}

export function queueCancellation(buyerId: string, cancellation: Cancellation): Promise<void> {
  return writeMemberValue(buyerId, NAME_PREFIX + cancellation.orderId, cancellation);
}

/** Returns the function that sends the queued cancellations of `buyerId`. One that fails stays queued. */
export function useFlushCancellations(): (buyerId: string) => Promise<void> {
  const api = useApi();
  const store = useAppStore();
  const invalidateQueries = useInvalidateQueries('wallet');

  return useCallback(
    async buyerId => {
      async function sendCancellation({ orderId, reason }: Cancellation): Promise<void> {
        const request = api.post('/wallet/orders/{id}/cancel', { path: { id: orderId }, body: { reason } });
        await ignoreErrorCode(request, 'not_found');
        await removeMemberValue(buyerId, NAME_PREFIX + orderId);
        invalidateQueries();
      }

      const cancellations = await listMemberValues<Cancellation>(buyerId, NAME_PREFIX);
      if (store.getState().currentUser?.id === buyerId) {
        await Promise.allSettled(cancellations.map(sendCancellation));
      }
    },
    [api, invalidateQueries, store],
  );
}

export function useCancellationQueueSync(): void {
  const flushCancellations = useFlushCancellations();
  const userId = useCurrentUser()?.id;

  useEffect(() => {
    if (userId === undefined) {
      return;
    }
    return subscribeToFlushTriggers(() => flushCancellations(userId));
  }, [flushCancellations, userId]);
}
