import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { useServices } from '../../../services/services';
import { QrCode } from '../../../ui/QrCode';
import { useIsShortWindow } from '../../../ui/useIsShortWindow';
import { buildRedeemUrl } from './redeemLink';

export function ClaimQrCode({ claim }: { claim: Schemas['Claim'] }): ReactElement {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const isShortWindow = useIsShortWindow();
  const url = buildRedeemUrl(apiUrl, { storeId: claim.offer.storeId, code: claim.code });

  return <QrCode text={url} label={t('claims.qrCode')} moduleSize={isShortWindow ? 3 : 4} />;
}
