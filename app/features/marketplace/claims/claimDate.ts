import type { Schemas } from '../../../services/api/apiTypes';
import type { DisplayedClaimStatus } from './useClaimStatus';

/** The date that `claims.dateLabels` names for `status`, with its time where that matters. */
export function getClaimDate(
  { offer, localRedeemedAt, cancelledAt }: Schemas['Claim'],
  status: DisplayedClaimStatus,
): { date: string; time: string | null } {
  if (localRedeemedAt !== null) {
    return { date: localRedeemedAt, time: localRedeemedAt.slice(-'HH:mm'.length) };
  }
  if (cancelledAt !== null) {
    return { date: cancelledAt, time: null };
  }
  return status === 'scheduled' ? { date: offer.startDate, time: null } : { date: offer.endDate, time: offer.endTime };
}
