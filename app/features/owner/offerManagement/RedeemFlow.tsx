import { type ReactElement, useState } from 'react';

import { AccessDenied } from './RedeemAccessStates';
import { RedeemForm } from './RedeemForm';
import type { Redemption } from './redemption';
import { RedemptionPreview } from './RedemptionPreview';
import { RedemptionResult } from './RedemptionResult';

type Step = { name: 'form'; initialCode?: string } | { name: 'claim'; redemption: Redemption } | { name: 'denied' };

interface RedeemFlowProps {
  userId: string;
  storeId: string;
  scannedCode?: string;
}

export function RedeemFlow({ userId, storeId, scannedCode }: RedeemFlowProps): ReactElement {
  const [step, setStep] = useState<Step>({ name: 'form', initialCode: scannedCode });
  const showForm = (): void => setStep({ name: 'form' });
  const stepProps = {
    userId,
    onResult: (redemption: Redemption) => setStep({ name: 'claim', redemption }),
    onAccessDenied: () => setStep({ name: 'denied' }),
  };

  if (step.name === 'denied') {
    return <AccessDenied />;
  }
  if (step.name === 'form') {
    return <RedeemForm {...stepProps} storeId={storeId} initialCode={step.initialCode} />;
  }
  if (step.redemption.state === 'valid') {
    return <RedemptionPreview {...stepProps} claim={step.redemption.claim} onCancel={showForm} />;
  }
  return <RedemptionResult userId={userId} redemption={step.redemption} onContinue={showForm} />;
}
