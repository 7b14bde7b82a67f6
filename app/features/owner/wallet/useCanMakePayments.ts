import { useQuery } from '@tanstack/react-query';

import type { Billing } from '../../../services/device/billing/billing';

/** Read again on each return to the foreground, since the user may have changed it in the phone's settings. */
export function useCanMakePayments(billing: Billing): boolean {
  const { data: canMakePayments = true } = useQuery({
    queryKey: ['canMakePayments'],
    queryFn: () => billing.canMakePayments(),
    staleTime: 0,
  });

  return canMakePayments;
}
