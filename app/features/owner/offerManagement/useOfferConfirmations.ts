import { useTranslation } from 'react-i18next';

import { isolateText } from '../../../i18n/bidi';
import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import type { Confirmation } from '../../../ui/sheets/ConfirmationPrompt';
import { showToast } from '../../../ui/toast';
import { listOpenClaimWarnings } from '../../marketplace/claims/openClaimWarnings';

/** The confirmations for ending and for deleting `offer`, which `openClaimCount` claims still depend on. */
export function useOfferConfirmations(
  offer: Schemas['Offer'],
  openClaimCount: number | null,
): { endConfirmation: Confirmation; deleteConfirmation: Confirmation } {
  const { t } = useTranslation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('offer');
  const path = { id: offer.id };

  function reportSuccess(message: string): void {
    invalidateQueries();
    showToast(message);
  }

  const claimWarnings =
    openClaimCount === 0
      ? []
      : [...listOpenClaimWarnings(t, 'invalidation', openClaimCount), t('offerManagement.keepClaimsHint')];
  const endConfirmation: Confirmation = {
    title: t('offerManagement.endTitle'),
    message: [t('offerManagement.endMessage'), ...claimWarnings].join(' '),
    confirmLabel: t('offerManagement.end'),
    isDestructive: true,
    onConfirm: () => api.post('/offers/{id}/end', { path }).then(() => reportSuccess(t('offerManagement.ended'))),
  };

  // While the count is unknown, the server's refusal protects the open claims.
  if (openClaimCount !== null && openClaimCount > 0) {
    return {
      endConfirmation,
      deleteConfirmation: { ...endConfirmation, title: t('offerManagement.deleteRefusedTitle') },
    };
  }
  return {
    endConfirmation,
    deleteConfirmation: {
      title: t('offerManagement.deleteTitle'),
      message: t('offerManagement.deleteMessage', { title: isolateText(offer.title) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => api.delete('/offers/{id}', { path }).then(() => reportSuccess(t('offerManagement.deleted'))),
    },
  };
}
