import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import type { Redemption } from './redeemCode';
import { RedeemForm } from './RedeemForm';
import { RedemptionResult } from './RedemptionResult';

export function RedeemScreen({ route }: StackScreenProps<'Redeem'>): ReactElement {
  const { t } = useTranslation();
  const invalidateQueries = useInvalidateQueries('claim');
  const [redemption, setRedemption] = useState<Redemption>();

  function showResult(result: Redemption): void {
    invalidateQueries();
    setRedemption(result);
    AccessibilityInfo.announceForAccessibility(t(`offerManagement.outcomeTitles.${result.outcome}`));
  }

  if (redemption) {
    return <RedemptionResult redemption={redemption} onContinue={() => setRedemption(undefined)} />;
  }
  return <RedeemForm storeId={route.params.storeId} onResult={showResult} />;
}
