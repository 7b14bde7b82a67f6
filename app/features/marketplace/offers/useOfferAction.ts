import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import type { IconName } from '../../../ui/Icon';
import { useHasElapsed } from '../../../ui/useHasElapsed';
import { useRequireMember } from '../../common/session/useRequireMember';
import { useOpenClaim } from './useOpenClaim';

interface OfferAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Absent for Claim, which has the emphasis that its screen gives it. */
  variant?: 'neutral';
  isLoading?: boolean;
}

function getClaimButton(offer: Schemas['Offer']): {
  labelKey: 'showCode' | 'redeemed' | 'claimInvalid';
  icon: IconName;
} {
  if (offer.isClaimRedeemed) {
    return { labelKey: 'redeemed', icon: 'check-all' };
  }
  return offer.isClaimOpen
    ? { labelKey: 'showCode', icon: 'check' }
    : { labelKey: 'claimInvalid', icon: 'clock-alert-outline' };
}

/** What the viewer can do with `offer`: edit their own, show their claim or claim it. Otherwise `null`. */
export function useOfferAction(offer: Schemas['Offer']): OfferAction | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const api = useApi();
  const requireMember = useRequireMember();
  const invalidateQueries = useInvalidateQueries('claim');
  const openClaim = useOpenClaim();
  const hasEnded = useHasElapsed(offer.endsAt);
  const { id: offerId, storeId, claimId } = offer;

  const claimMutation = useMutation({
    mutationFn: () => api.post('/offers/{id}/claim', { path: { id: offerId } }),
    onSuccess: openClaim,
    // A refusal, too, means that the offer on screen is out of date.
    onSettled: () => {
      invalidateQueries();
    },
  });

  if (offer.store.allowedActions.includes('manageOffers')) {
    return {
      label: t('common.edit'),
      icon: 'pencil-outline',
      variant: 'neutral',
      onPress: () => navigation.navigate('OfferForm', { storeId, offerId }),
    };
  }
  if (claimId !== null) {
    const { labelKey, icon } = getClaimButton(offer);
    return {
      label: t(`offers.${labelKey}`),
      icon,
      variant: 'neutral',
      onPress: () => navigation.navigate('Claim', { claimId }),
    };
  }
  if (offer.state !== 'active' || hasEnded || !offer.store.allowedActions.includes('claim')) {
    return null;
  }
  return {
    label: t('offers.claim'),
    isLoading: claimMutation.isPending,
    onPress: () => requireMember(t('offers.signInReason'), claimMutation.mutate),
  };
}
