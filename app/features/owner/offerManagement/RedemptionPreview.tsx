import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../i18n/errorMessages';
import { useApi } from '../../../services/api/apiClient';
import { isOutcomeUnknown } from '../../../services/api/apiError';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { useIdempotencyHeader } from '../../../services/api/useIdempotencyHeader';
import { Button } from '../../../ui/Button';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { Notice } from '../../../ui/Notice';
import { isAccessDenied, redeemClaim, type Redemption } from './redemption';
import { openAttempt } from './redemptionAttempt';
import { RedemptionCard } from './RedemptionCard';

interface RedemptionPreviewProps {
  userId: string;
  claim: Schemas['Claim'];
  onResult: (redemption: Redemption) => void;
  onAccessDenied: () => void;
  onCancel: () => void;
}

export function RedemptionPreview({
  userId,
  claim,
  onResult,
  onAccessDenied,
  onCancel,
}: RedemptionPreviewProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const newKey = useIdempotencyHeader()['idempotency-key'];
  const invalidateQueries = useInvalidateQueries('claim');
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => redeemClaim(api, claim, await openAttempt(userId, claim.id, newKey)),
    onSuccess: onResult,
    onError(failure) {
      if (isAccessDenied(failure)) {
        onAccessDenied();
      }
    },
    onSettled: () => {
      invalidateQueries();
    },
  });

  const footer = (
    <>
      {error && (
        <Notice
          tone="error"
          message={isOutcomeUnknown(error) ? t('offerManagement.unconfirmed') : getErrorMessage(error)}
        />
      )}
      <Button label={t('offerManagement.redeem')} icon="check" isLoading={isPending} onPress={() => mutate()} />
    </>
  );

  return (
    <FormScreen title={t('offerManagement.redeemTitle')} footer={footer}>
      <RedemptionCard state="valid" claim={claim} />
      <Button label={t('offerManagement.redeemAnother')} variant="text" isDisabled={isPending} onPress={onCancel} />
    </FormScreen>
  );
}
