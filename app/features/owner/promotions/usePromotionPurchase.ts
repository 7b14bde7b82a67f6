import { nanoid } from '@reduxjs/toolkit';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useApi } from '../../../services/api/apiClient';
import { isConnectionError } from '../../../services/api/apiError';
import type { RequestBody, Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { showErrorToast } from '../../../ui/toast';

type PromotionInput = RequestBody<'createPromotion'>;

export interface PromotionPurchase {
  promotion: Schemas['Promotion'] | undefined;
  isPending: boolean;
  /** The request for the current input got no response, so the coins may have been spent. */
  isUnconfirmed: boolean;
  buyPromotion: () => void;
}

/** Buys one promotion for the lifetime of the component. Every attempt with the same `input` has the same key. */
export function usePromotionPurchase(input: PromotionInput | null): PromotionPurchase {
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('promotion');
  const [keyPrefix] = useState(() => nanoid());

  const { data, error, variables, isPending, mutate } = useMutation({
    mutationFn: (body: PromotionInput) =>
      api.post('/promotions', { header: { 'idempotency-key': `${keyPrefix}:${body.targetId}:${body.plan}` }, body }),
    onError: requestError => {
      if (!isConnectionError(requestError)) {
        showErrorToast(requestError);
      }
    },
    onSettled: () => {
      invalidateQueries();
    },
  });

  return {
    promotion: data,
    isPending,
    isUnconfirmed: isConnectionError(error) && shallowEqual(variables, input),
    buyPromotion: () => input && mutate(input),
  };
}
