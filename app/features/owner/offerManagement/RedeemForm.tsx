import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../../services/api/apiClient';
import fieldLimits from '../../../services/api/fieldLimits.json';
import { useIdempotencyHeader } from '../../../services/api/useIdempotencyHeader';
import { Button } from '../../../ui/Button';
import { CodeField } from '../../../ui/forms/CodeField';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { Illustration } from '../../../ui/states/Illustration';
import { Text } from '../../../ui/Text';
import { useIsShortWindow } from '../../../ui/useIsShortWindow';
import { useStoreName } from '../../marketplace/stores/useStoreName';
import { redeemCode, type Redemption } from './redeemCode';

const CODE_DIGIT_COUNT = fieldLimits.redeemClaim.code.maxLength;

interface RedeemFormProps {
  storeId: string;
  onResult: (redemption: Redemption) => void;
}

/** After an unknown code or a failed request, the form keeps the code and shows the reason. */
export function RedeemForm({ storeId, onResult }: RedeemFormProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const header = useIdempotencyHeader();
  const storeName = useStoreName(storeId);
  const isShortWindow = useIsShortWindow();
  const form = useForm({ defaultValues: { code: '' } });
  const { field } = useController({ control: form.control, name: 'code' });
  const submitForm = useFormSubmit(form, async body => {
    onResult(await redeemCode(api, { path: { id: storeId }, body, header }));
  });
  const { errors, isSubmitting } = form.formState;

  const submitButton = (
    <Button
      label={t('offerManagement.redeem')}
      isDisabled={field.value.length < CODE_DIGIT_COUNT}
      isLoading={isSubmitting}
      onPress={submitForm}
    />
  );

  return (
    <FormScreen title={t('offerManagement.redeemTitle')} subtitle={storeName} footer={submitButton}>
      {!isShortWindow && <Illustration name="ticket" size={132} />}
      <Text variant="bodyLarge" color="textSecondary" isCentered>
        {t('offerManagement.redeemInstruction')}
      </Text>
      <CodeField
        label={t('claims.code')}
        digitCount={CODE_DIGIT_COUNT}
        value={field.value}
        errorMessage={errors.root?.message}
        autoFocus
        onChange={field.onChange}
      />
    </FormScreen>
  );
}
