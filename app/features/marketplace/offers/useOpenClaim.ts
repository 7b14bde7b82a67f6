import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../../services/api/apiTypes';
import { usePrimeQuery } from '../../../services/api/queries';

/** Returns the function that opens `claim`, which then shows at once and without a connection. */
export function useOpenClaim(): (claim: Schemas['Claim']) => void {
  const navigation = useNavigation();
  const primeQuery = usePrimeQuery();

  return function openClaim(claim) {
    primeQuery('/me/claims/{id}', { path: { id: claim.id } }, claim);
    navigation.navigate('Claim', { claimId: claim.id });
  };
}
