import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useApi } from '../../../services/api/apiClient';
import { hasErrorCode, isOutcomeUnknown } from '../../../services/api/apiError';
import type { RequestBody, Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { showErrorToast } from '../../../ui/toast';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import { closeAttempt, fetchAttemptPromotion, openAttempt } from './promotionAttempt';

type PromotionInput = RequestBody<'createPromotion'>;

export interface PromotionPurchase {
  promotion: Schemas['Promotion'] | undefined;
  /** Present if an earlier attempt bought `promotion`. It returns to the plans. */
  dismissPromotion: (() => void) | undefined;
  isPending: boolean;
  /** Present while the outcome of an attempt is unknown, so that its coins may have been spent. */
  retryAttempt: (() => void) | undefined;
  buyPromotion: () => void;
}

/** Buys a promotion, after resolving an attempt whose response was lost on an earlier visit or launch. */
export function usePromotionPurchase(input: PromotionInput | null): PromotionPurchase {
  const api = useApi();
  const userId = useCurrentUser()?.id ?? '';
  const invalidateQueries = useInvalidateQueries('promotion');
  const [unconfirmedInput, setUnconfirmedInput] = useState<PromotionInput>();

  const attemptQuery = useQuery({
    queryKey: ['promotionAttempt', userId],
    queryFn: () => fetchAttemptPromotion(api, userId),
    // A promotion that was found stays on screen until it is dismissed.
    enabled: query => !query.state.data,
    gcTime: 0,
  });

  function checkAttempt(): void {
    attemptQuery.refetch();
  }

  const purchaseMutation = useMutation({
    async mutationFn(body: PromotionInput) {
      const { idempotencyKey } = await openAttempt(userId);
      return api.post('/promotions', { header: { 'idempotency-key': idempotencyKey }, body });
    },
    onError(error, body) {
      if (isOutcomeUnknown(error)) {
        setUnconfirmedInput(body);
      } else if (hasErrorCode(error, 'idempotency_key_reused')) {
        checkAttempt();
      } else {
        showErrorToast(error);
      }
    },
    onSettled: () => {
      invalidateQueries();
    },
  });

  const promotion = purchaseMutation.data ?? attemptQuery.data ?? undefined;
  useEffect(() => {
    if (promotion) {
      closeAttempt(userId);
    }
  }, [promotion, userId]);

  function buyPromotion(): void {
    if (input) {
      purchaseMutation.mutate(input);
    }
  }

  function dismissPromotion(): void {
    setUnconfirmedInput(undefined);
    checkAttempt();
  }

  function getRetryHandler(): (() => void) | undefined {
    // The server looks for the key before it reads the balance, so this refusal proves that nothing was bought.
    const isRefused = hasErrorCode(purchaseMutation.error, 'insufficient_coins');
    if (shallowEqual(unconfirmedInput, input) && !isRefused) {
      return buyPromotion;
    }
    return attemptQuery.isError ? checkAttempt : undefined;
  }

  return {
    promotion,
    dismissPromotion: purchaseMutation.data ? undefined : dismissPromotion,
    isPending: purchaseMutation.isPending || attemptQuery.isFetching,
    retryAttempt: getRetryHandler(),
    buyPromotion,
  };
}
