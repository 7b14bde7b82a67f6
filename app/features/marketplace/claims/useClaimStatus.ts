import type { Schemas } from '../../../services/api/apiTypes';
import { useHasElapsed } from '../../../ui/useHasElapsed';

export type DisplayedClaimStatus = Schemas['ClaimStatus'] | 'scheduled' | 'storeUnavailable';

/** Refines an active claim's status by the current time, which a cached claim lacks, and by its store. */
export function useClaimStatus(claim: Schemas['Claim']): DisplayedClaimStatus {
  const hasStarted = useHasElapsed(claim.offer.startsAt);
  const hasEnded = useHasElapsed(claim.offer.endsAt);

  if (claim.status !== 'active') {
    return claim.status;
  }
  if (hasEnded) {
    return 'expired';
  }
  if (!claim.isStoreAvailable) {
    return 'storeUnavailable';
  }
  // The server's state is required too, so that a slow device clock cannot hide a valid code.
  return claim.offer.state === 'scheduled' && !hasStarted ? 'scheduled' : 'active';
}
