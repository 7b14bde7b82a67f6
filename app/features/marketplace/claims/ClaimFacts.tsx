import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { Divider } from '../../../ui/Divider';
import { KeyValueRow } from '../../../ui/KeyValueRow';
import { getClaimDate } from './claimDate';
import { useClaimStatus } from './useClaimStatus';

/** The rows that both the holder and the store see: when the claim ends or was used, its item and its holder. */
export function ClaimFacts({ claim }: { claim: Schemas['Claim'] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const status = useClaimStatus(claim);
  const { offer, holderName } = claim;
  const { date, time } = getClaimDate(claim, status);
  const statusDate = time ? t('offers.dateAtTime', { date: formatDate(date), time }) : formatDate(date);

  return (
    <>
      <KeyValueRow label={t(`claims.dateLabels.${status}`)} value={statusDate} />
      {offer.item && offer.item.title !== offer.title && (
        <>
          <Divider />
          <KeyValueRow label={t('offers.appliesTo')} value={offer.item.title} />
        </>
      )}
      {holderName !== null && (
        <>
          <Divider />
          <KeyValueRow label={t('claims.holder')} value={holderName} />
        </>
      )}
    </>
  );
}
