import { millisecondsInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { listOpenClaimWarnings } from './openClaimWarnings';
import { type ClaimScope, useOpenClaimCount } from './useOpenClaimCount';

/** The sentences, if any, that say what deleting a store or an item costs. It sends no request while `listing` is `null`. */
export function useDeletionWarning(listing: (ClaimScope & { promotedUntil: string | null }) | null): string[] {
  const { t } = useTranslation();
  const openClaimCount = useOpenClaimCount(listing);
  const remainingPromotionMs = listing?.promotedUntil ? Date.parse(listing.promotedUntil) - Date.now() : 0;

  const sentences = listOpenClaimWarnings(t, 'invalidation', openClaimCount);
  if (remainingPromotionMs > 0) {
    sentences.push(t('claims.promotionWarning', { count: Math.ceil(remainingPromotionMs / millisecondsInDay) }));
  }
  return sentences;
}
