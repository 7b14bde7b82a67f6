import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { StackScreenProps } from '../../navigation/routes';
import { useApi } from '../../services/api/apiClient';
import { useInvalidateQueries } from '../../services/api/queries';
import { redeemCode, type Redemption } from './redeemCode';
import { RedeemForm } from './RedeemForm';
import { RedemptionResult } from './RedemptionResult';

export function RedeemScreen({ route }: StackScreenProps<'Redeem'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries();
  const [redemption, setRedemption] = useState<Redemption>();

  async function submitCode(code: string): Promise<void> {
    const result = await redeemCode(api, route.params.storeId, code);
    invalidateQueries();
    setRedemption(result);
    AccessibilityInfo.announceForAccessibility(t(`offerManagement.outcomeTitles.${result.outcome}`));
  }

  if (redemption) {
    return <RedemptionResult redemption={redemption} onContinue={() => setRedemption(undefined)} />;
  }
  return <RedeemForm onSubmit={submitCode} />;
}
