import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/Button';
import { FormScreen } from '../../../ui/forms/FormScreen';
import type { Redemption } from './redemption';
import { closeAttempt } from './redemptionAttempt';
import { RedemptionCard } from './RedemptionCard';

interface RedemptionResultProps {
  userId: string;
  redemption: Redemption;
  onContinue: () => void;
}

export function RedemptionResult({ userId, redemption, onContinue }: RedemptionResultProps): ReactElement {
  const { t } = useTranslation();
  const claimId = redemption.claim.id;

  useEffect(() => {
    closeAttempt(userId, claimId);
  }, [userId, claimId]);

  return (
    <FormScreen
      title={t('offerManagement.redeemTitle')}
      footer={<Button label={t('offerManagement.redeemAnother')} variant="tonal" onPress={onContinue} />}
    >
      <RedemptionCard {...redemption} />
    </FormScreen>
  );
}
