import type { Schemas } from '../../../services/api/apiTypes';
import { useHasElapsed } from '../../../ui/useHasElapsed';

/** Unlike `claim.status`, this also turns to expired in a cached claim. */
export function useClaimStatus(claim: Schemas['Claim']): Schemas['ClaimStatus'] {
  const hasOfferEnded = useHasElapsed(claim.offer.endsAt);
  return claim.status === 'active' && hasOfferEnded ? 'expired' : claim.status;
}
